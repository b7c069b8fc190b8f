import { decodeCiphertexts } from '../ballot/rules';
import { getApprovedOptionIds, OTHER_OPTION_ID, takesWriteIns } from '../configuration/options';
import { addPoints } from '../crypto/addition';
import {
	type Ciphertext,
	encodePoint,
	IDENTITY,
	type Point,
	POINT_HEX_LENGTH,
} from '../crypto/group';
import { TaggedHash } from '../crypto/hash';
import type { Sliced } from '../slices';
import type { BallotOffice } from '../types/ballot';
import type { Configuration } from '../types/configuration';
import type { ApprovedWriteIn } from '../types/tally';

export interface EncryptedTotal extends Ciphertext {
	officeId: string;
	optionId: string;
}

/** Running sums by office id and option id; iteration follows the order of the totals. */
export type TotalsAccumulator = Map<string, Map<string, EncryptedTotal>>;

export function createTotalsAccumulator(
	configuration: Configuration,
	writeIns: readonly ApprovedWriteIn[],
): TotalsAccumulator {
	return new Map(
		configuration.offices.map((office) => {
			const optionIds = getApprovedOptionIds(office, writeIns);
			if (takesWriteIns(configuration, office)) optionIds.push(OTHER_OPTION_ID);
			const totals = optionIds
				.sort()
				.map((optionId) => ({ officeId: office.id, optionId, A: IDENTITY, B: IDENTITY }));
			return [office.id, new Map(totals.map((total) => [total.optionId, total]))];
		}),
	);
}

/**
 * Adds a ballot that follows ballot rules 1 to 4.
 * @throws EncodingError if a ciphertext is invalid.
 */
export function* addBallotToTotals(
	accumulator: TotalsAccumulator,
	offices: readonly BallotOffice[],
): Sliced<void> {
	for (const office of offices) {
		const totals = accumulator.get(office.officeId);
		for (const { optionId, A, B } of decodeCiphertexts(office)) {
			const total = totals?.get(optionId) ?? totals?.get(OTHER_OPTION_ID);
			if (!total) throw new Error(`office ${office.officeId} has no total for ${optionId}`);
			total.A = addPoints(total.A, A);
			total.B = addPoints(total.B, B);
			yield;
		}
	}
}

export function listEncryptedTotals(accumulator: TotalsAccumulator): EncryptedTotal[] {
	return [...accumulator.values()].flatMap((totals) => [...totals.values()]);
}

function encodePointOrIdentity(point: Point): string {
	return point.is0() ? '0'.repeat(POINT_HEX_LENGTH) : encodePoint(point);
}

export function* computeEncryptedTotalsHash(
	configSeal: string,
	ballotsHash: string,
	ballotCount: number,
	totals: readonly EncryptedTotal[],
): Sliced<string> {
	const hash = new TaggedHash('totals')
		.addHex(configSeal + ballotsHash)
		.addUint32(ballotCount)
		.addUint32(totals.length);
	for (const { officeId, optionId, A, B } of totals) {
		hash.addString(officeId).addString(optionId);
		hash.addHex(encodePointOrIdentity(A) + encodePointOrIdentity(B));
		yield;
	}
	return hash.toHex();
}
