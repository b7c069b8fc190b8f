import { Point } from './group';

const THREE_B = 3n * Point.CURVE().b;

/**
 * The complete addition law for a = 0: Renes, Costello and Batina, "Complete addition formulas for
 * prime order elliptic curves", 2016, section 3.3. It holds for every pair of points, the identity
 * and equal points included.
 *
 * `left.add(right)` returns the same point, but reduces about 35 intermediate values where
 * this reduces 3.
 */
export function addPoints(left: Point, right: Point): Point {
	const { X: x1, Y: y1, Z: z1 } = left;
	const { X: x2, Y: y2, Z: z2 } = right;
	const xx = x1 * x2;
	const yy = y1 * y2;
	const zz = z1 * z2;
	const xy = x1 * y2 + x2 * y1;
	const yz = y1 * z2 + y2 * z1;
	const scaledXz = THREE_B * (x1 * z2 + x2 * z1);
	const scaledZz = THREE_B * zz;
	const scaledXx = 3n * xx;
	const sum = yy + scaledZz;
	const difference = yy - scaledZz;
	return new Point(
		Point.Fp.create(xy * difference - yz * scaledXz),
		Point.Fp.create(sum * difference + scaledXx * scaledXz),
		Point.Fp.create(yz * sum + scaledXx * xy),
	);
}
