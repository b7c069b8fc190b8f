/** What anyone can compute from the public packages of key generation. */
import { secp256k1_hasher } from '@noble/curves/secp256k1.js';
import { hexToBytes } from '@noble/hashes/utils.js';

import { sortBy } from '../arrays';
import { frost } from '../crypto/curve';
import {
	COMPRESSED_POINT_HEX_LENGTH,
	decodeCompressedPoint,
	decodeScalar,
	IDENTITY,
	type Point,
} from '../crypto/group';
import { DOMAIN_PREFIX, TaggedHash } from '../crypto/hash';
import { getGeneratorTable, multiplyFixedBase } from '../crypto/fixed-base';
import { multiplyAndSum } from '../crypto/multi-scalar';
import { EncodingError } from '../errors';
import type { Sliced } from '../slices';
import type { BoardPackage, BoardTranscript } from '../types/board';
import type { Configuration } from '../types/configuration';
import { BoardError } from './errors';

const PROOF_OF_KNOWLEDGE_DST = 'FROST-secp256k1-SHA256-v1dkg';
export const FINGERPRINT_HEX_LENGTH = 40;

type Attempt = Pick<BoardTranscript, 'electionId' | 'attempt'>;

/** x_i as hex. noble's proof of knowledge covers only this, so it carries the election and attempt. */
export function deriveIdentifier({ electionId, attempt }: Attempt, accountId: string): string {
	return frost.Identifier.derive(`${DOMAIN_PREFIX}board/${electionId}/${attempt}/${accountId}`);
}

/** The key of `configuration` as a transcript. Absent fields become empty, and so invalid. */
export function getTranscript({ electionId, key }: Configuration): BoardTranscript {
	const members = key.members.map((member) => ({
		...member,
		proofOfKnowledge: member.proofOfKnowledge ?? '',
		transportPublicKey: member.transportPublicKey ?? '',
	}));
	return { electionId, attempt: key.attempt, threshold: key.threshold, members };
}

/** Checks the lengths that make the fields of the transcript hash unambiguous. */
function assertPackageShape(threshold: number, member: BoardPackage): void {
	const { accountId, commitments, proofOfKnowledge, transportPublicKey } = member;
	if (commitments.length !== threshold) {
		const message = `member ${accountId} has ${commitments.length} commitments, expected ${threshold}`;
		throw new BoardError('wrong_commitment_count', message, accountId);
	}
	const isWellFormed =
		[...commitments, transportPublicKey].every((hex) => /^[0-9a-f]{66}$/.test(hex)) &&
		/^[0-9a-f]{130}$/.test(proofOfKnowledge);
	if (!isWellFormed) {
		throw new BoardError('invalid_package', `member ${accountId} has a malformed field`, accountId);
	}
}

export function computeTranscriptHash(transcript: BoardTranscript): string {
	const hash = new TaggedHash('board')
		.addString(transcript.electionId)
		.addUint32(transcript.attempt)
		.addUint32(transcript.threshold)
		.addUint32(transcript.members.length);
	for (const member of sortBy(transcript.members, ({ accountId }) => accountId)) {
		assertPackageShape(transcript.threshold, member);
		hash.addString(member.accountId).addHex(member.commitments.join(''));
		hash.addHex(member.proofOfKnowledge + member.transportPublicKey);
	}
	return hash.toHex();
}

export function computeFingerprint(transcript: BoardTranscript): string {
	return computeTranscriptHash(transcript).slice(0, FINGERPRINT_HEX_LENGTH);
}

/** zG = R + c C_0. */
function* verifyProofOfKnowledge(attempt: Attempt, member: BoardPackage): Sliced<boolean> {
	const [constantCommitment = ''] = member.commitments;
	const nonceCommitment = member.proofOfKnowledge.slice(0, COMPRESSED_POINT_HEX_LENGTH);
	const response = decodeScalar(member.proofOfKnowledge.slice(COMPRESSED_POINT_HEX_LENGTH));
	const challenge = secp256k1_hasher.hashToScalar(
		hexToBytes(deriveIdentifier(attempt, member.accountId) + constantCommitment + nonceCommitment),
		{ DST: PROOF_OF_KNOWLEDGE_DST },
	);
	const left = multiplyFixedBase(yield* getGeneratorTable(), response);
	yield;
	const right = decodeCompressedPoint(constantCommitment)
		.multiplyUnsafe(challenge)
		.add(decodeCompressedPoint(nonceCommitment));
	yield;
	return left.equals(right);
}

/** Describes why a well-shaped package is invalid, or returns null. */
function* findPackageError(attempt: Attempt, member: BoardPackage): Sliced<string | null> {
	try {
		for (const encodedPoint of [...member.commitments, member.transportPublicKey]) {
			decodeCompressedPoint(encodedPoint);
			yield;
		}
		return (yield* verifyProofOfKnowledge(attempt, member))
			? null
			: 'an invalid proof of knowledge';
	} catch (error) {
		if (!(error instanceof EncodingError)) throw error;
		return `an invalid field: ${error.message}`;
	}
}

/** @throws BoardError naming the first member whose package is invalid. */
export function* assertValidPackages(transcript: BoardTranscript): Sliced<void> {
	for (const member of transcript.members) {
		const { accountId } = member;
		assertPackageShape(transcript.threshold, member);
		const packageError = yield* findPackageError(transcript, member);
		if (packageError !== null) {
			throw new BoardError('invalid_package', `member ${accountId} has ${packageError}`, accountId);
		}
	}
}

/** C_t = Σ C_i,t: the commitments to the sum of the polynomials of `members`. */
export function* sumCommitments(members: readonly { commitments: string[] }[]): Sliced<Point[]> {
	const sums: Point[] = [];
	for (const { commitments } of members) {
		for (const [degree, commitment] of commitments.entries()) {
			sums[degree] = (sums[degree] ?? IDENTITY).add(decodeCompressedPoint(commitment));
			yield;
		}
	}
	return sums;
}

/** f(x) G = Σ x^t C_t for the polynomial f with these `commitments`. */
export function evaluateCommitments(commitments: Point[], identifier: bigint): Sliced<Point> {
	return multiplyAndSum(
		new Map(commitments.map((commitment, degree) => [commitment, identifier ** BigInt(degree)])),
	);
}

/** Whether `share` is the value at the identifier of `accountId` of the polynomial of `members`. */
export function* matchesCommitments(
	attempt: Attempt,
	members: readonly BoardPackage[],
	accountId: string,
	share: bigint,
): Sliced<boolean> {
	const identifier = decodeScalar(deriveIdentifier(attempt, accountId));
	const expected = yield* evaluateCommitments(yield* sumCommitments(members), identifier);
	return multiplyFixedBase(yield* getGeneratorTable(), share).equals(expected);
}
