/** A Schnorr proof that a member holds its share. */
import {
	createRandomScalar,
	decodeScalar,
	encodePoint,
	encodeScalar,
	type Point,
	scalarField,
} from '../crypto/group';
import { TaggedHash } from '../crypto/hash';
import { getGeneratorTable, multiplyFixedBase } from '../crypto/fixed-base';
import { runSliced, type Sliced } from '../slices';
import type { BoardTranscript } from '../types/board';
import { BoardError } from './errors';
import { assertConfirmedKey, type KeyShare } from './share-state';
import { computeTranscriptHash, matchesCommitments } from './transcript';

/** `confirm` in step 3; `check:` and the server's nonce for "Check my key". */
export type PossessionContext = 'confirm' | `check:${string}`;

/**
 * Checks a stored or moved share against the board's commitments.
 * @throws BoardError `key_changed` or `invalid_share`.
 */
export async function verifyKeyShare(
	{ share, state }: KeyShare,
	transcript: BoardTranscript,
): Promise<void> {
	assertConfirmedKey(state, transcript);
	const isValid = await runSliced(
		matchesCommitments(transcript, transcript.members, state.accountId, decodeScalar(share)),
	);
	if (!isValid) throw new BoardError('invalid_share', 'the share does not match the commitments');
}

export function computePossessionChallenge(
	transcript: BoardTranscript,
	accountId: string,
	context: string,
	verificationKey: Point,
	commitment: Point,
): bigint {
	return new TaggedHash('possession')
		.addHex(computeTranscriptHash(transcript))
		.addString(accountId)
		.addString(context)
		.addHex(encodePoint(verificationKey) + encodePoint(commitment))
		.toChallenge();
}

function* computePossessionProof(
	{ share, state }: KeyShare,
	transcript: BoardTranscript,
	context: PossessionContext,
): Sliced<string> {
	const generatorTable = yield* getGeneratorTable();
	const secret = decodeScalar(share);
	const nonce = createRandomScalar();
	const commitment = multiplyFixedBase(generatorTable, nonce);
	const verificationKey = multiplyFixedBase(generatorTable, secret);
	const challenge = computePossessionChallenge(
		transcript,
		state.accountId,
		context,
		verificationKey,
		commitment,
	);
	// z = u + cs.
	return encodePoint(commitment) + encodeScalar(scalarField.create(nonce + challenge * secret));
}

/** @throws BoardError as `verifyKeyShare` does. */
export async function provePossession(
	keyShare: KeyShare,
	transcript: BoardTranscript,
	context: PossessionContext,
): Promise<string> {
	await verifyKeyShare(keyShare, transcript);
	return runSliced(computePossessionProof(keyShare, transcript, context));
}
