/** What the prover and the verifier of a ballot must agree on. */
import { TaggedHash } from '../crypto/hash';
import type { Sliced } from '../slices';
import type { BallotOffice } from '../types/ballot';

/** The claim that the sum of `options` encrypts a value in 0..`max`. */
export interface RangeStatement<Option> {
	options: Option[];
	max: number;
}

export interface ProofContext {
	configSeal: string;
	receiptHash: string;
	proofIndex: number;
}

/** An office's statements in proof order. `options` has the approved ones first. */
export function listStatements<Option>(
	options: Option[],
	approvedCount: number,
	seats: number,
): RangeStatement<Option>[] {
	const statements = options.map((option) => ({ options: [option], max: 1 }));
	statements.push({ options, max: seats });
	if (options.length > approvedCount) {
		statements.push({ options: options.slice(approvedCount), max: 1 });
	}
	return statements;
}

export function* computeReceiptHash(
	configSeal: string,
	offices: readonly BallotOffice[],
): Sliced<string> {
	const hash = new TaggedHash('receipt').addHex(configSeal).addUint32(offices.length);
	for (const office of offices) {
		hash
			.addString(office.officeId)
			.addStringList(office.approvedOptionIds)
			.addStringList(office.unapprovedOptionIds)
			.addHex(office.ciphertexts);
		yield;
	}
	return hash.toHex();
}

export function computeProofChallenge(
	{ configSeal, receiptHash, proofIndex }: ProofContext,
	max: number,
	commitments: string,
): bigint {
	return new TaggedHash('ballot-proof')
		.addHex(configSeal + receiptHash)
		.addUint32(proofIndex)
		.addUint32(max)
		.addHex(commitments)
		.toChallenge();
}
