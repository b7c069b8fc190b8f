import fc from 'fast-check';

import { addAffinePairs } from '../affine-addition';
import { multiplyGenerator, scalars } from './values';

/** A cube root of 1 mod n: P and λP have the same y and different x. */
const LAMBDA = 0x5363ad4cc05c30e0a5261c028812645a122e22ea20816678df02967c1b23bd72n;

/** The discrete logarithms of the two points of a pair. */
type ScalarPair = [bigint, bigint];

function expectCorrectSums(scalarPairs: ScalarPair[]) {
	const pairs = scalarPairs.map(([left, right]) => ({
		left: multiplyGenerator(left).toAffine(),
		right: multiplyGenerator(right).toAffine(),
	}));
	const expected = scalarPairs
		.map(([left, right]) => multiplyGenerator(left + right))
		.map((sum) => (sum.is0() ? undefined : sum.toAffine()));

	expect(addAffinePairs(pairs)).toEqual(expected);
}

test("a batch of random pairs agrees with noble's multiplication", () => {
	const nonZeroScalars = scalars.filter((scalar) => scalar !== 0n);

	fc.assert(fc.property(fc.array(fc.tuple(nonZeroScalars, nonZeroScalars)), expectCorrectSums), {
		seed: 1,
		numRuns: 20,
	});
});

describe.each<[string, ScalarPair]>([
	['equal points', [5n, 5n]],
	['opposite points', [5n, -5n]],
	['points with the same y', [5n, 5n * LAMBDA]],
	['points with opposite y', [5n, -5n * LAMBDA]],
])('a pair of %s', (_title, pair) => {
	test('is added on its own', () => {
		expectCorrectSums([pair]);
	});

	// A zero denominator in the shared inversion would corrupt the sums of the other pairs.
	test('is added first, in the middle and last in a batch', () => {
		expectCorrectSums([pair, [1n, 2n], pair, [7n, 3n], pair]);
	});
});

test('an empty batch has no sums', () => {
	expect(addAffinePairs([])).toEqual([]);
});
