/**
 * Multiplication of a fixed base by secret scalars. noble's own `precompute` cannot be suspended
 * while it builds its table.
 */
import { getItem } from '../arrays';
import type { Sliced } from '../slices';
import { addPoints } from './addition';
import { GENERATOR, IDENTITY, type Point, scalarField } from './group';
import { toSignedDigits } from './signed-digits';

const TABLE_WINDOW_BITS = 6;
const TABLE_WINDOW_COUNT = Math.ceil((scalarField.BITS + 1) / TABLE_WINDOW_BITS);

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
