import { pippenger } from '@noble/curves/abstract/curve.js';
import fc from 'fast-check';

import { runSliced } from '../../slices';
import { GENERATOR, IDENTITY, Point, scalarField } from '../group';
import { multiplyAndSum } from '../multi-scalar';
import { multiplyGenerator, scalars } from './values';

const { ORDER } = scalarField;
const LARGE_SCALAR = ORDER - 12345n;

/** A term whose point is given by its discrete logarithm, so that the sum's is known too. */
type KnownTerm = [scalar: bigint, discreteLog: number];

async function expectCorrectSum(terms: KnownTerm[]) {
	// Negating twice copies a point, so that equal points are distinct keys.
	const scalarByPoint = new Map(
		terms.map(([scalar, discreteLog]) => [
			multiplyGenerator(discreteLog).negate().negate(),
			scalar,
		]),
	);
	const expected = terms.reduce(
		(sum, [scalar, discreteLog]) => sum + scalar * BigInt(discreteLog),
		0n,
	);

	const sum = await runSliced(multiplyAndSum(scalarByPoint));

	expect(sum.toAffine()).toEqual(multiplyGenerator(expected).toAffine());
}

function buildTerms(scalar: bigint, discreteLogs: number[]) {
	return discreteLogs.map((discreteLog): KnownTerm => [scalar, discreteLog]);
}

test.each([0, 1, 7, 300])(
	"a sum of %i products agrees with noble's pippenger",
	async (termCount) => {
		const factors = fc.sample(scalars, { numRuns: termCount, seed: termCount });
		const points = factors.map((_, index) => multiplyGenerator(index % 50).double());

		const sum = await runSliced(
			multiplyAndSum(new Map(points.map((point, index) => [point, factors[index]!]))),
		);

		expect(sum.equals(pippenger(Point, points, factors))).toBe(true);
	},
);

test.each<[string, KnownTerm[]]>([
	['only zero scalars', buildTerms(0n, [1, 2])],
	[
		'a zero scalar among others',
		[
			[0n, 1],
			[LARGE_SCALAR, 2],
		],
	],
	['only the identity', buildTerms(LARGE_SCALAR, [0, 0])],
	['the identity among other points', buildTerms(LARGE_SCALAR, [1, 0, 2])],
	['equal points in every bucket', buildTerms(LARGE_SCALAR, [3, 3, 3, 3, 3])],
	['opposite points in every bucket', buildTerms(LARGE_SCALAR, [3, -3, 7])],
	['partial sums that are equal', buildTerms(LARGE_SCALAR, [1, 4, 2, 3])],
	['partial sums that are opposite', buildTerms(LARGE_SCALAR, [1, 4, -2, -3])],
	[
		'terms that cancel across windows',
		[
			[1024n, 1],
			[1n, -1024],
		],
	],
	['a negative scalar', [[-5n, 3]]],
	['a scalar equal to the group order', [[ORDER, 3]]],
	['a scalar of 512 bits', [[2n ** 512n - 1n, 3]]],
])('a sum with %s is correct', async (_title, terms) => {
	await expectCorrectSum(terms);
});

test('a sum is correct for any small terms, whose buckets often double or cancel', async () => {
	const terms = fc.tuple(fc.bigInt({ min: 0n, max: 40n }), fc.integer({ min: -3, max: 3 }));

	await fc.assert(
		fc.asyncProperty(fc.array(terms, { maxLength: 60, size: 'max' }), expectCorrectSum),
		{
			seed: 1,
			numRuns: 50,
		},
	);
});

test('a sum of 2,000 products, with wide windows and many inversions, is correct', async () => {
	const scalarByPoint = new Map<Point, bigint>();
	let point = IDENTITY;
	let expected = 0n;
	for (const [index, scalar] of fc.sample(scalars, { numRuns: 2000, seed: 1 }).entries()) {
		scalarByPoint.set(point, scalar);
		expected += scalar * BigInt(index);
		point = point.add(GENERATOR);
	}

	const sum = await runSliced(multiplyAndSum(scalarByPoint));

	expect(sum.toAffine()).toEqual(multiplyGenerator(expected).toAffine());
});
