/** The multiplications of a ballot, none of which depends on the voter's selections. */
import { normalizeZ } from '@noble/curves/abstract/curve.js';

import { getItem } from '../arrays';
import { createRandomScalar, encodePoint, Point } from '../crypto/group';
import {
	buildFixedBaseTable,
	type FixedBaseTable,
	getGeneratorTable,
	multiplyFixedBase,
} from '../crypto/fixed-base';
import type { Sliced } from '../slices';
import type { OfficeLayout } from './layout';
import { listStatements } from './statements';

/** A secret u with uG and uH: the randomness of one ciphertext or one proof branch. */
export interface Nonce {
	scalar: bigint;
	encodedTimesGenerator: string;
	timesPublicKey: Point;
}

/** The challenge c of one simulated proof branch, with cG. */
export interface SimulatedChallenge {
	scalar: bigint;
	timesGenerator: Point;
}

/** Single-use values: using one twice reveals the vote. */
export interface PrecomputedValues {
	nonces: Nonce[];
	simulatedChallenges: SimulatedChallenge[];
}

/** Removes and returns one value, so that it cannot be used again. */
export function takeValue<Value>(values: Value[]): Value {
	const value = values.pop();
	if (value === undefined) throw new Error('the precomputed values are exhausted');
	return value;
}

let lastKeyTable: { publicKey: Point; table: FixedBaseTable } | undefined;

function* getPublicKeyTable(publicKey: Point): Sliced<FixedBaseTable> {
	if (!lastKeyTable?.publicKey.equals(publicKey)) {
		lastKeyTable = { publicKey, table: yield* buildFixedBaseTable(publicKey) };
	}
	return lastKeyTable.table;
}

function countRequiredValues(layouts: readonly OfficeLayout[]): {
	nonceCount: number;
	challengeCount: number;
} {
	let nonceCount = 0;
	let challengeCount = 0;
	for (const { approvedOptionIds, unapprovedOptionIds, seats } of layouts) {
		const optionIds = [...approvedOptionIds, ...unapprovedOptionIds];
		// An office that takes write-ins needs one more option, for a name that the voter proposes.
		if (unapprovedOptionIds.length > 0) optionIds.push('');
		nonceCount += optionIds.length;
		for (const { max } of listStatements(optionIds, approvedOptionIds.length, seats)) {
			nonceCount += max + 1;
			challengeCount += max;
		}
	}
	return { nonceCount, challengeCount };
}

export function* precomputeValues(
	publicKey: Point,
	layouts: readonly OfficeLayout[],
): Sliced<PrecomputedValues> {
	const generatorTable = yield* getGeneratorTable();
	const publicKeyTable = yield* getPublicKeyTable(publicKey);
	const { nonceCount, challengeCount } = countRequiredValues(layouts);
	const values: PrecomputedValues = { nonces: [], simulatedChallenges: [] };
	while (values.nonces.length < nonceCount) {
		const scalar = createRandomScalar();
		// Affine points are encoded without the field inversion that would otherwise delay Cast.
		const points = normalizeZ(Point, [
			multiplyFixedBase(generatorTable, scalar),
			multiplyFixedBase(publicKeyTable, scalar),
		]);
		values.nonces.push({
			scalar,
			encodedTimesGenerator: encodePoint(getItem(points, 0)),
			timesPublicKey: getItem(points, 1),
		});
		yield;
	}
	while (values.simulatedChallenges.length < challengeCount) {
		const scalar = createRandomScalar();
		const timesGenerator = multiplyFixedBase(generatorTable, scalar);
		values.simulatedChallenges.push({ scalar, timesGenerator });
		yield;
	}
	return values;
}
