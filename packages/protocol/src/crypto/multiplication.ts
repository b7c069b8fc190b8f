/**
 * Scalar multiplication in slices. noble's own `precompute` and `pippenger` cannot be suspended and
 * block Hermes for 0.5 s and more.
 */
import { getItem } from '../arrays';
import type { Sliced } from '../slices';
import { addPoints } from './addition';
import { GENERATOR, IDENTITY, type Point, scalarField } from './group';

const TABLE_WINDOW_BITS = 6;
const TABLE_WINDOW_COUNT = Math.ceil((scalarField.BITS + 1) / TABLE_WINDOW_BITS);
const MAX_BUCKET_WINDOW_BITS = 14;
const ADDITIONS_PER_YIELD = 32;

/** Digits d_i with |d_i| <= 2^(windowBits - 1) and scalar = Σ d_i 2^(i windowBits). */
function toSignedDigits(scalar: bigint, windowBits: number): number[] {
	const radix = 1 << windowBits;
	const bits = scalar.toString(2);
	const digits: number[] = [];
	let carry = 0;
	for (let end = bits.length; end > 0; end -= windowBits) {
		const value = parseInt(bits.slice(Math.max(0, end - windowBits), end), 2) + carry;
		carry = value > radix / 2 ? 1 : 0;
		digits.push(value - carry * radix);
	}
	if (carry) digits.push(carry);
	return digits;
}

/** `table[i][d]` is d 2^(i TABLE_WINDOW_BITS) times the base. */
export type FixedBaseTable = Point[][];

export function* buildFixedBaseTable(base: Point): Sliced<FixedBaseTable> {
	const table: FixedBaseTable = [];
	let windowBase = base;
	while (table.length < TABLE_WINDOW_COUNT) {
		const multiples = [IDENTITY, windowBase];
		let multiple = windowBase;
		while (multiples.length <= 1 << (TABLE_WINDOW_BITS - 1)) {
			multiple = addPoints(multiple, windowBase);
			multiples.push(multiple);
		}
		table.push(multiples);
		windowBase = multiple.double();
		yield;
	}
	return table;
}

let generatorTable: FixedBaseTable | undefined;

export function* getGeneratorTable(): Sliced<FixedBaseTable> {
	generatorTable ??= yield* buildFixedBaseTable(GENERATOR);
	return generatorTable;
}

/** Does the same number of point operations for every `scalar`, which may be secret. */
export function multiplyFixedBase(table: FixedBaseTable, scalar: bigint): Point {
	const digits = toSignedDigits(scalar, TABLE_WINDOW_BITS);
	return table
		.map((multiples, windowIndex) => {
			const digit = digits[windowIndex] ?? 0;
			const multiple = getItem(multiples, Math.abs(digit));
			const negatedMultiple = multiple.negate();
			return digit < 0 ? negatedMultiple : multiple;
		})
		.reduce(addPoints);
}

/** Minimises the additions: one per digit, and about one more per bucket. */
function chooseBucketWindowBits(termCount: number): number {
	const estimateCost = (bits: number): number => (termCount * 0.65 + 2 ** (bits - 1)) / bits;
	let bits = 2;
	while (bits < MAX_BUCKET_WINDOW_BITS && estimateCost(bits + 1) < estimateCost(bits)) bits++;
	return bits;
}

/** Σ d buckets[d], by running sums. */
function* sumBuckets(buckets: (Point | undefined)[]): Sliced<Point> {
	let runningSum = IDENTITY;
	let sum = IDENTITY;
	for (let digit = buckets.length - 1; digit > 0; digit--) {
		const bucket = buckets[digit];
		if (bucket) runningSum = addPoints(runningSum, bucket);
		sum = addPoints(sum, runningSum);
		if (digit % ADDITIONS_PER_YIELD === 1) yield;
	}
	return sum;
}

/**
 * Σ scalar × point by Pippenger's bucket method. Scalars are reduced here, and a short one costs
 * proportionally less. Variable time: for public values only.
 */
export function* multiplyAndSum(terms: ReadonlyMap<Point, bigint>): Sliced<Point> {
	const windowBits = chooseBucketWindowBits(terms.size);
	const recodedTerms: { point: Point; negatedPoint: Point; digits: number[] }[] = [];
	let windowCount = 0;
	for (const [point, scalar] of terms) {
		const digits = toSignedDigits(scalarField.create(scalar), windowBits);
		windowCount = Math.max(windowCount, digits.length);
		recodedTerms.push({ point, negatedPoint: point.negate(), digits });
		if (recodedTerms.length % ADDITIONS_PER_YIELD === 0) yield;
	}

	let sum = IDENTITY;
	let additionCount = 0;
	for (let windowIndex = windowCount - 1; windowIndex >= 0; windowIndex--) {
		const buckets: (Point | undefined)[] = [];
		for (const { point, negatedPoint, digits } of recodedTerms) {
			const digit = digits[windowIndex];
			if (!digit) continue;
			const signedPoint = digit > 0 ? point : negatedPoint;
			const bucketIndex = Math.abs(digit);
			const bucket = buckets[bucketIndex];
			buckets[bucketIndex] = bucket ? addPoints(bucket, signedPoint) : signedPoint;
			if (++additionCount % ADDITIONS_PER_YIELD === 0) yield;
		}
		for (let bit = 0; bit < windowBits; bit++) sum = sum.double();
		sum = addPoints(sum, yield* sumBuckets(buckets));
	}
	return sum;
}
