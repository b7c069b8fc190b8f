/**
 * Σ scalar × point by Pippenger's bucket method. noble's own `pippenger` cannot be suspended.
 * Variable time: for public values only.
 */
import type { Sliced } from '../slices';
import { addPoints } from './addition';
import type { AffinePoint } from './affine-addition';
import { BucketAdder, type Buckets } from './bucket-adder';
import { baseField } from './curve';
import { IDENTITY, Point, scalarField } from './group';
import { toSignedDigits } from './signed-digits';

const MAX_WINDOW_BITS = 14;

/** Minimises the cost: an addition per digit, and about one and a half more per bucket. */
function chooseWindowBits(termCount: number): number {
	const estimateCost = (bits: number): number => (termCount * 0.65 + 1.5 * 2 ** (bits - 1)) / bits;
	let bits = 2;
	while (bits < MAX_WINDOW_BITS && estimateCost(bits + 1) < estimateCost(bits)) bits++;
	return bits;
}

interface RecodedTerm {
	point: AffinePoint;
	negatedPoint: AffinePoint;
	digits: number[];
}

function* recodeTerms(
	terms: ReadonlyMap<Point, bigint>,
	windowBits: number,
): Sliced<RecodedTerm[]> {
	const recodedTerms: RecodedTerm[] = [];
	for (const [projectivePoint, scalar] of terms) {
		if (projectivePoint.is0()) continue;
		const point = projectivePoint.toAffine();
		const negatedPoint = { x: point.x, y: baseField.neg(point.y) };
		const digits = toSignedDigits(scalarField.create(scalar), windowBits);
		recodedTerms.push({ point, negatedPoint, digits });
		yield;
	}
	return recodedTerms;
}

/** Returns each window's sums of points, by the absolute value of their digit. */
function* sumByDigit(terms: readonly RecodedTerm[]): Sliced<Buckets[]> {
	const windowCount = terms.reduce((count, { digits }) => Math.max(count, digits.length), 0);
	const windows = Array.from({ length: windowCount }, (): Buckets => []);
	const adder = new BucketAdder();
	for (const [windowIndex, buckets] of windows.entries()) {
		for (const { point, negatedPoint, digits } of terms) {
			const digit = digits[windowIndex];
			if (digit) adder.addToBucket(buckets, Math.abs(digit), digit > 0 ? point : negatedPoint);
			if (adder.isFull) yield* adder.addPendingPairs();
		}
	}
	yield* adder.finishAdditions();
	return windows;
}

/** Consumes `windows` and returns the points S_i for which the whole sum is Σ 2^i S_i. */
function* sumByBit(windows: Buckets[], windowBits: number): Sliced<Buckets> {
	const bitSums: Buckets = [];
	const adder = new BucketAdder();
	for (let bit = windowBits - 1; bit >= 0; bit--) {
		for (const [windowIndex, buckets] of windows.entries()) {
			// A digit with this top bit is 2^bit + remainder, so its sum goes to both parts.
			for (const [remainder, point] of buckets.splice(1 << bit).entries()) {
				if (!point) continue;
				adder.addToBucket(bitSums, windowIndex * windowBits + bit, point);
				if (remainder > 0) adder.addToBucket(buckets, remainder, point);
				if (adder.isFull) yield* adder.addPendingPairs();
			}
		}
		yield* adder.finishAdditions();
	}
	return bitSums;
}

/** Scalars are reduced here, and a short one costs proportionally less. */
export function* multiplyAndSum(terms: ReadonlyMap<Point, bigint>): Sliced<Point> {
	const windowBits = chooseWindowBits(terms.size);
	const windows = yield* sumByDigit(yield* recodeTerms(terms, windowBits));
	const bitSums = yield* sumByBit(windows, windowBits);
	let sum = IDENTITY;
	for (const bitSum of bitSums.reverse()) {
		sum = sum.double();
		if (bitSum) sum = addPoints(sum, Point.fromAffine(bitSum));
		yield;
	}
	return sum;
}
