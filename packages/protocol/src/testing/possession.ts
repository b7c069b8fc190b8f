import { computePossessionChallenge } from '../board/possession';
import { deriveIdentifier, evaluateCommitments, sumCommitments } from '../board/transcript';
import { decodeScalar, GENERATOR } from '../crypto/group';
import { HexReader } from '../crypto/hex-reader';
import { runSliced } from '../slices';
import type { BoardTranscript } from '../types/board';

/** The server's check of a well-encoded possession proof: zG = R + cY. */
export async function verifyPossessionProof(
	transcript: BoardTranscript,
	accountId: string,
	context: string,
	proof: string,
): Promise<boolean> {
	const commitments = await runSliced(sumCommitments(transcript.members));
	const identifier = decodeScalar(deriveIdentifier(transcript, accountId));
	const verificationKey = await runSliced(evaluateCommitments(commitments, identifier));
	const reader = new HexReader(proof);
	const commitment = reader.readPoint();
	const challenge = computePossessionChallenge(
		transcript,
		accountId,
		context,
		verificationKey,
		commitment,
	);
	return GENERATOR.multiplyUnsafe(reader.readScalar()).equals(
		commitment.add(verificationKey.multiplyUnsafe(challenge)),
	);
}
