import { getItem } from '../../arrays';
import { startKeyGeneration } from '../../board/key-generation';
import { provePossession } from '../../board/possession';
import {
	computeFingerprint,
	computeTranscriptHash,
	deriveIdentifier,
} from '../../board/transcript';
import { decodeScalar, encodePoint, GENERATOR } from '../../crypto/group';
import type { BoardPackage } from '../../types/board';
import { buildBoardKey, createRandomId, generateBoardKey } from '../election';
import { flipHexDigit } from '../forgery';
import type { BoardVectors } from './types';

/** No point of secp256k1 has x = 5. */
const OFF_CURVE_POINT = `02${'5'.padStart(64, '0')}`;

export async function generateBoardVectors(): Promise<BoardVectors> {
	const electionId = createRandomId();
	const accountIds = Array.from({ length: 3 }, createRandomId);
	const { transcript, keyShares } = await generateBoardKey(electionId, 2, accountIds);
	const member = getItem(transcript.members, 0);
	const { accountId } = member;
	const otherAccountId = getItem(transcript.members, 1).accountId;
	const seat = { electionId, attempt: 1, threshold: 2, memberCount: 3, accountId };

	const invalidPackages: Record<string, BoardPackage> = {
		'a package from another election': (
			await startKeyGeneration({ ...seat, electionId: createRandomId() })
		).boardPackage,
		'a package from another attempt': (await startKeyGeneration({ ...seat, attempt: 2 }))
			.boardPackage,
		"another member's package": { ...member, accountId: otherAccountId },
		'too many commitments': (await startKeyGeneration({ ...seat, threshold: 3 })).boardPackage,
		'too few commitments': { ...member, commitments: member.commitments.slice(0, 1) },
		'a commitment off the curve': {
			...member,
			commitments: [getItem(member.commitments, 0), OFF_CURVE_POINT],
		},
		'a transport key off the curve': { ...member, transportPublicKey: OFF_CURVE_POINT },
		'a changed proof of knowledge': {
			...member,
			proofOfKnowledge: flipHexDigit(member.proofOfKnowledge, -1),
		},
	};

	const keyShare = getItem(keyShares, 0);
	const proof = await provePossession(keyShare, transcript, 'confirm');
	const checkProof = await provePossession(keyShare, transcript, 'check:0123abcd');
	const confirmation = { accountId, context: 'confirm', proof, isValid: false };

	return {
		transcript,
		transcriptHash: computeTranscriptHash(transcript),
		fingerprint: computeFingerprint(transcript),
		publicKey: (await buildBoardKey(transcript)).publicKey,
		members: keyShares.map(({ share, state }) => ({
			accountId: state.accountId,
			identifier: deriveIdentifier(transcript, state.accountId),
			verificationKey: encodePoint(GENERATOR.multiply(decodeScalar(share))),
			share,
		})),
		packages: [
			{ title: 'an honest package', boardPackage: member, isValid: true },
			...Object.entries(invalidPackages).map(([title, boardPackage]) => ({
				title,
				boardPackage,
				isValid: false,
			})),
		],
		possessionProofs: [
			{ title: 'a confirmation', ...confirmation, isValid: true },
			{
				title: 'a key check',
				accountId,
				context: 'check:0123abcd',
				proof: checkProof,
				isValid: true,
			},
			{
				title: 'a confirmation replayed as a key check',
				...confirmation,
				context: 'check:0123abcd',
			},
			{ title: "another member's proof", ...confirmation, accountId: otherAccountId },
			{ title: 'a changed response', ...confirmation, proof: flipHexDigit(proof, -1) },
		],
	};
}
