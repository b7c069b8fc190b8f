import { getItem } from '../arrays';
import { BoardError } from '../board/errors';
import {
	assertValidPackages,
	computeFingerprint,
	getTranscript,
	sumCommitments,
} from '../board/transcript';
import { decodePoint, type Point } from '../crypto/group';
import { EncodingError, MismatchError } from '../errors';
import type { Sliced } from '../slices';
import type { Configuration } from '../types/configuration';

export interface CheckedKey {
	/** C_0 … C_k-1, summed over the members. */
	commitments: Point[];
	boardFingerprint: string | null;
}

function assertServerKeyShape({ electionId, key }: Configuration): void {
	const member = getItem(key.members, 0);
	const isWellFormed =
		key.attempt === 1 &&
		member.accountId === electionId &&
		member.commitments.length === 1 &&
		member.proofOfKnowledge === null &&
		member.transportPublicKey === null;
	if (!isWellFormed) {
		throw new MismatchError('election_key', 'the server key is not a 1-of-1 board');
	}
}

export function* checkElectionKey(configuration: Configuration): Sliced<CheckedKey> {
	const { key } = configuration;
	const transcript = key.holder === 'board' ? getTranscript(configuration) : null;
	try {
		if (transcript) yield* assertValidPackages(transcript);
		else assertServerKeyShape(configuration);
		const commitments = yield* sumCommitments(key.members);
		if (!getItem(commitments, 0).equals(decodePoint(key.publicKey))) {
			throw new MismatchError('election_key', 'publicKey is not the sum of the commitments');
		}
		return { commitments, boardFingerprint: transcript && computeFingerprint(transcript) };
	} catch (error) {
		if (error instanceof BoardError || error instanceof EncodingError) {
			throw new MismatchError('election_key', error.message);
		}
		throw error;
	}
}
