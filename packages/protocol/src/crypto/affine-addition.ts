/**
 * The chord-and-tangent law for many pairs at once. The pairs share one field inversion (Montgomery's
 * trick), so that a sum takes 6 multiplications. Variable time: for public points only.
 */
import type { AffinePoint as GenericAffinePoint } from '@noble/curves/abstract/curve.js';

import { getItem } from '../arrays';
import { baseField } from './curve';

/** Any point but the identity, with both coordinates in 0..p-1. */
export type AffinePoint = GenericAffinePoint<bigint>;

export interface AffinePair {
	left: AffinePoint;
	right: AffinePoint;
}

/** Returns the sum of each pair, or undefined where it is the identity. */
export function addAffinePairs(pairs: readonly AffinePair[]): (AffinePoint | undefined)[] {
	// No denominator is 0 mod p: the curve has no point with y = 0, because its order is odd.
	const inverseDenominators = baseField.invertBatch(
		pairs.map(({ left, right }) => (left.x === right.x ? 2n * left.y : right.x - left.x)),
	);
	return pairs.map(({ left, right }, index) => {
		const isSameX = left.x === right.x;
		if (isSameX && left.y !== right.y) return undefined;
		const numerator = isSameX ? 3n * left.x * left.x : right.y - left.y;
		const slope = baseField.mul(numerator, getItem(inverseDenominators, index));
		const x = baseField.create(slope * slope - left.x - right.x);
		return { x, y: baseField.create(slope * (left.x - x) - left.y) };
	});
}
