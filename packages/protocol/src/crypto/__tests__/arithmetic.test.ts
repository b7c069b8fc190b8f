import fc from 'fast-check';

import { EncodingError } from '../../errors';
import { runSliced } from '../../slices';
import { addPoints } from '../addition';
import { findDiscreteLogs } from '../discrete-log';
import { EquationBatch } from '../equation-batch';
import { buildFixedBaseTable, multiplyFixedBase } from '../fixed-base';
import { decodePoint, encodePoint, GENERATOR, IDENTITY, Point } from '../group';
import { multiplyGenerator, scalars } from './values';

test("point addition agrees with noble's, for equal and opposite points and the identity too", () => {
	fc.assert(
		fc.property(scalars, scalars, (leftScalar, rightScalar) => {
			const left = GENERATOR.multiplyUnsafe(leftScalar).double();
			const right = GENERATOR.multiplyUnsafe(rightScalar).double();
			for (const other of [right, left, left.negate(), IDENTITY]) {
				expect(addPoints(left, other).toAffine()).toEqual(left.add(other).toAffine());
			}
		}),
		{ seed: 1 },
	);
});

test("fixed-base multiplication agrees with noble's", async () => {
	const base = multiplyGenerator(12345);
	const table = await runSliced(buildFixedBaseTable(base));

	fc.assert(
		fc.property(scalars, (scalar) =>
			multiplyFixedBase(table, scalar).equals(base.multiplyUnsafe(scalar)),
		),
		{ seed: 1 },
	);
});

test.each([0, 255, 511])(
	'a batch refuses two false equations whose errors cancel, with %i true ones between them',
	async (trueEquationCount) => {
		const equations = new EquationBatch();
		equations.addEquation(multiplyGenerator(5), [[-4n, GENERATOR]]);
		for (let index = 0; index < trueEquationCount; index++) {
			equations.addEquation(GENERATOR.double(), [[-2n, GENERATOR]]);
		}
		equations.addEquation(multiplyGenerator(7), [[-8n, GENERATOR]]);

		expect(await runSliced(equations.verifyEquations())).toBe(false);
	},
);

test.each([0, 1, 15, 16, 250_000])(
	'discrete logs are found from 0 to %i and not beyond',
	async (maxValue) => {
		const points = [
			IDENTITY,
			multiplyGenerator(maxValue),
			multiplyGenerator(maxValue + 1),
			GENERATOR.negate(),
		];

		expect(await runSliced(findDiscreteLogs(points, maxValue))).toEqual([0, maxValue, null, null]);
	},
);

describe('decodePoint', () => {
	// The point with x = 1 has a second encoding, x = p + 1, that fits in 32 bytes.
	const smallPoint = encodePoint(Point.fromHex(`02${'1'.padStart(64, '0')}`));

	test.each([
		['a compressed point', GENERATOR.toHex(true)],
		['upper-case hex', encodePoint(GENERATOR).toUpperCase()],
		['a trailing newline', `${encodePoint(GENERATOR)}\n`],
		['a point off the curve', `${smallPoint.slice(0, 66)}${encodePoint(GENERATOR).slice(66)}`],
		["noble's affine form of the identity", `04${'0'.repeat(128)}`],
		['an unreduced coordinate', `04${(Point.Fp.ORDER + 1n).toString(16)}${smallPoint.slice(66)}`],
	])('refuses %s', (_title, hex) => {
		expect(() => decodePoint(hex)).toThrow(EncodingError);
	});
});
