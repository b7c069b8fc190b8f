/**
 * The three steps of FROST's dealerless key generation. Step 1 is noble's `round1`. Steps 2 and 3 make
 * the checks of `round2` and `round3` with the verifier's functions, because noble's rounds cannot be
 * suspended and do not name the member at fault.
 */
import { bytesToNumberBE } from '@noble/curves/utils.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { hasDuplicates } from '../arrays';
import { frost, keyAgreement } from '../crypto/curve';
import { decodeScalar, encodeScalar, scalarField } from '../crypto/group';
import { type AbortFlag, runSliced, type Sliced } from '../slices';
import { toCanonicalJson } from '../seals';
import type { BoardPackage, BoardTranscript, EncryptedSubShare } from '../types/board';
import { BoardError } from './errors';
import type { KeyShare } from './share-state';
import { computeSharedSecret, decryptSubShare, encryptSubShare } from './sub-shares';
import {
	assertValidPackages,
	computeFingerprint,
	computeTranscriptHash,
	deriveIdentifier,
	matchesCommitments,
} from './transcript';

export interface BoardSeat {
	electionId: string;
	attempt: number;
	threshold: number;
	memberCount: number;
	accountId: string;
}

/** A member's state between steps, as plain JSON. Seal and store it before each upload. */
export interface SetupSecrets {
	seat: BoardSeat;
	/** What step 1 uploads. Upload the same package again if the reply was lost. */
	boardPackage: BoardPackage;
	coefficients: string[];
	transportSecretKey: string;
	/** Set by step 2, which then answers no other transcript: that would leak the polynomial. */
	transcriptHash: string | null;
	/** Set by step 2: the ECDH secret with each other member, by account id. */
	sharedSecrets: Record<string, string>;
}

function* generatePackage(seat: BoardSeat): Sliced<SetupSecrets> {
	const transportKeys = keyAgreement.keygen();
	yield;
	const signers = { min: seat.threshold, max: seat.memberCount };
	const round1 = frost.DKG.round1(deriveIdentifier(seat, seat.accountId), signers);
	return {
		seat,
		boardPackage: {
			accountId: seat.accountId,
			commitments: round1.public.commitment.map(bytesToHex),
			proofOfKnowledge: bytesToHex(round1.public.proofOfKnowledge),
			transportPublicKey: bytesToHex(transportKeys.publicKey),
		},
		coefficients: (round1.secret.coefficients ?? []).map(encodeScalar),
		transportSecretKey: bytesToHex(transportKeys.secretKey),
		transcriptHash: null,
		sharedSecrets: {},
	};
}

/** Step 1. Store the result, then upload its `boardPackage`. */
export function startKeyGeneration(seat: BoardSeat, signal?: AbortFlag): Promise<SetupSecrets> {
	return runSliced(generatePackage(seat), signal);
}

/** Returns the transcript hash, after checking that `transcript` is the one for `secrets`. */
function checkTranscript(secrets: SetupSecrets, transcript: BoardTranscript): string {
	const { seat, boardPackage } = secrets;
	const isSameBoard =
		transcript.electionId === seat.electionId &&
		transcript.attempt === seat.attempt &&
		transcript.threshold === seat.threshold &&
		transcript.members.length === seat.memberCount &&
		!hasDuplicates(transcript.members.map(({ accountId }) => accountId));
	if (!isSameBoard) {
		throw new BoardError('wrong_board', 'the election, attempt, threshold or members differ');
	}
	const hasOwnPackage = transcript.members.some(
		({ accountId, commitments, proofOfKnowledge, transportPublicKey }) =>
			toCanonicalJson({ accountId, commitments, proofOfKnowledge, transportPublicKey }) ===
			toCanonicalJson(boardPackage),
	);
	if (!hasOwnPackage) {
		throw new BoardError('own_package_replaced', "the transcript lacks this device's package");
	}
	const transcriptHash = computeTranscriptHash(transcript);
	if (secrets.transcriptHash !== null && secrets.transcriptHash !== transcriptHash) {
		throw new BoardError('transcript_changed', 'the packages changed after step 2');
	}
	return transcriptHash;
}

/** f(x) for this member's polynomial f and the identifier x of `accountId`, by Horner's rule. */
function computeSubShare({ seat, coefficients }: SetupSecrets, accountId: string): bigint {
	const identifier = decodeScalar(deriveIdentifier(seat, accountId));
	return coefficients
		.map(decodeScalar)
		.reduceRight((value, coefficient) => scalarField.create(value * identifier + coefficient));
}

export interface SubShareUpload {
	secrets: SetupSecrets;
	subShares: EncryptedSubShare[];
}

function* generateSubShares(
	secrets: SetupSecrets,
	transcript: BoardTranscript,
): Sliced<SubShareUpload> {
	const { seat } = secrets;
	const transcriptHash = checkTranscript(secrets, transcript);
	yield* assertValidPackages(transcript);
	const sharedSecrets: Record<string, string> = {};
	const subShares: EncryptedSubShare[] = [];
	for (const { accountId, transportPublicKey } of transcript.members) {
		if (accountId === seat.accountId) continue;
		yield;
		const sharedSecret = computeSharedSecret(secrets.transportSecretKey, transportPublicKey);
		sharedSecrets[accountId] = sharedSecret;
		const parties = { senderAccountId: seat.accountId, recipientAccountId: accountId };
		const subShare = scalarField.toBytes(computeSubShare(secrets, accountId));
		subShares.push(encryptSubShare({ ...parties, sharedSecret, transcriptHash }, subShare));
	}
	return { secrets: { ...secrets, transcriptHash, sharedSecrets }, subShares };
}

/**
 * Step 2, once every package is in. Store the returned `secrets`, then upload `subShares`.
 * @throws BoardError, with `accountId` if one member's package is at fault.
 */
export function createSubShares(
	secrets: SetupSecrets,
	transcript: BoardTranscript,
	signal?: AbortFlag,
): Promise<SubShareUpload> {
	return runSliced(generateSubShares(secrets, transcript), signal);
}

function createInvalidSubShareError({ accountId }: BoardPackage): BoardError {
	return new BoardError(
		'invalid_sub_share',
		`the sub-share from ${accountId} is invalid`,
		accountId,
	);
}

function openSubShare(
	{ seat, transcriptHash, sharedSecrets }: SetupSecrets,
	sender: BoardPackage,
	subShares: readonly EncryptedSubShare[],
): bigint {
	const sharedSecret = sharedSecrets[sender.accountId];
	if (transcriptHash === null || sharedSecret === undefined) {
		throw new Error('secrets must be those that createSubShares returned');
	}
	const subShare = subShares.find(
		({ senderAccountId, recipientAccountId }) =>
			senderAccountId === sender.accountId && recipientAccountId === seat.accountId,
	);
	if (!subShare) {
		throw new BoardError(
			'missing_sub_share',
			`no sub-share from ${sender.accountId}`,
			sender.accountId,
		);
	}
	const value = decryptSubShare({ ...subShare, sharedSecret, transcriptHash }, subShare.ciphertext);
	if (!value || !scalarField.isValid(bytesToNumberBE(value))) {
		throw createInvalidSubShareError(sender);
	}
	return bytesToNumberBE(value);
}

function* combineSubShares(
	secrets: SetupSecrets,
	transcript: BoardTranscript,
	subShares: readonly EncryptedSubShare[],
): Sliced<string> {
	const { seat } = secrets;
	checkTranscript(secrets, transcript);
	let share = 0n;
	for (const sender of transcript.members) {
		const value =
			sender.accountId === seat.accountId
				? computeSubShare(secrets, seat.accountId)
				: openSubShare(secrets, sender, subShares);
		// vss_verify of RFC 9591, appendix C.2.
		if (!(yield* matchesCommitments(seat, [sender], seat.accountId, value))) {
			throw createInvalidSubShareError(sender);
		}
		share = scalarField.add(share, value);
	}
	return encodeScalar(share);
}

/**
 * Step 3, once every sub-share is in. Store the result in place of `secrets`, have the member compare
 * `state.fingerprint`, then upload `provePossession(keyShare, transcript, 'confirm')`.
 * @throws BoardError, with the sender's `accountId` if a sub-share is missing or invalid.
 */
export async function completeKeyGeneration(
	secrets: SetupSecrets,
	transcript: BoardTranscript,
	subShares: readonly EncryptedSubShare[],
	signal?: AbortFlag,
): Promise<KeyShare> {
	return {
		share: await runSliced(combineSubShares(secrets, transcript, subShares), signal),
		state: {
			electionId: secrets.seat.electionId,
			accountId: secrets.seat.accountId,
			fingerprint: computeFingerprint(transcript),
			configSeal: null,
			closesAt: null,
			isCancelled: false,
			encryptedTotalsHash: null,
		},
	};
}
