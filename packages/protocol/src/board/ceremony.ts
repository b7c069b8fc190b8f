/** What a member's device checks before it decrypts anything. */
import { openConfiguration } from '../configuration/open';
import { decodeScalar } from '../crypto/group';
import { type AbortFlag, runSliced } from '../slices';
import { getEffectiveClosesAt } from '../tally/amendments';
import { computePartialDecryption } from '../tally/decryption';
import type { PartialDecryption } from '../types/board';
import type { SealedConfiguration } from '../types/configuration';
import type { RecordClosing, RecordHeader, RecordSource } from '../types/record';
import type { VerificationProgress } from '../types/verification';
import { checkProofs, PHONE_BATCH_SIZE } from '../verifier/check-proofs';
import { checkRecord } from '../verifier/check-record';
import { RecordReader } from '../verifier/record-reader';
import { BoardError } from './errors';
import { verifyKeyShare } from './possession';
import { type KeyShare, observeElection, type ShareState } from './share-state';
import { getTranscript } from './transcript';

/** Above this many ballots, a scanned totals hash may replace the device's own proof check. */
export const TOTALS_SCAN_THRESHOLD = 2000;

/** How many ballots, in record order, have verified proofs. Plain JSON; store it to resume. */
export interface CeremonyCheckpoint {
	encryptedTotalsHash: string;
	verifiedBallotCount: number;
}

export interface CeremonyOptions {
	source: RecordSource;
	state: ShareState;
	/** The device's own clock, never the server's. */
	now: Date;
	checkpoint?: CeremonyCheckpoint;
	/** From the web page or the command, after it verified every ballot. */
	scannedTotalsHash?: string;
	signal?: AbortFlag;
	onProgress?: (progress: VerificationProgress) => void;
	onCheckpoint?: (checkpoint: CeremonyCheckpoint) => void;
}

/** Totals that this device added up itself. It is the only way to a partial decryption. */
export interface ApprovedTotals {
	ballotCount: number;
	rollSize: number;
	encryptedTotalsHash: string;
	/** Store the returned `state` before uploading `partialDecryption`. */
	decrypt(keyShare: KeyShare): Promise<{ partialDecryption: PartialDecryption; state: ShareState }>;
}

/** Returns the closing facts, unless `state` or the clock forbids decrypting this record. */
function assertDecryptable(
	state: ShareState,
	sealed: SealedConfiguration,
	{ amendments, closing }: RecordHeader,
	now: Date,
): RecordClosing {
	const observed = observeElection(state, sealed, amendments);
	if (observed.isCancelled || closing === null) {
		throw new BoardError('election_cancelled', 'a cancelled election is never decrypted');
	}
	const closesAt = getEffectiveClosesAt(sealed.configuration, amendments);
	if (closesAt !== observed.closesAt) {
		throw new BoardError(
			'extension_missing',
			`the record omits the extension to ${state.closesAt}`,
		);
	}
	if (now.getTime() < Date.parse(closesAt)) {
		throw new BoardError('early_close', `voting is open until ${closesAt}`);
	}
	if (
		state.encryptedTotalsHash !== null &&
		state.encryptedTotalsHash !== closing.encryptedTotalsHash
	) {
		throw new BoardError('different_tally', `this share decrypted ${state.encryptedTotalsHash}`);
	}
	return closing;
}

function assertScannedTotals(closing: RecordClosing, scannedTotalsHash: string): void {
	if (closing.ballotCount <= TOTALS_SCAN_THRESHOLD) {
		const message = `ballotCount must exceed ${TOTALS_SCAN_THRESHOLD} to skip the proofs`;
		throw new BoardError('totals_scan_not_allowed', message);
	}
	if (scannedTotalsHash !== closing.encryptedTotalsHash) {
		throw new BoardError(
			'scanned_totals_differ',
			`the totals hash is ${closing.encryptedTotalsHash}`,
		);
	}
}

/**
 * Downloads the ballots, adds them up and verifies their proofs. It needs no passphrase.
 * @throws BoardError, MismatchError (substituted totals, an invalid ballot), UnreadableError or
 * AbortedError.
 */
export async function approveTotals(options: CeremonyOptions): Promise<ApprovedTotals> {
	const { state, now, checkpoint, scannedTotalsHash, signal, onProgress, onCheckpoint } = options;
	const reader = new RecordReader(options.source, signal);
	const header = await reader.readHeader();
	const sealed = openConfiguration(header.configurationJson, header.configSeal);
	const closing = assertDecryptable(state, sealed, header, now);
	const { ballotCount, rollSize, encryptedTotalsHash } = closing;
	if (scannedTotalsHash !== undefined) assertScannedTotals(closing, scannedTotalsHash);

	// This recomputes encryptedTotalsHash from the ballots, which the comparisons above rely on.
	const expectations = { electionId: state.electionId };
	const { ballots } = await checkRecord({ reader, header, sealed, expectations, onProgress });

	if (scannedTotalsHash === undefined) {
		const reportProgress = (progress: VerificationProgress): void => {
			onCheckpoint?.({ encryptedTotalsHash, verifiedBallotCount: progress.checkedBallotCount });
			onProgress?.(progress);
		};
		const isResumed = checkpoint?.encryptedTotalsHash === encryptedTotalsHash;
		const proofOptions = { batchSize: PHONE_BATCH_SIZE, onProgress: reportProgress };
		const skippedBallotCount = isResumed ? checkpoint.verifiedBallotCount : 0;
		await checkProofs(reader, sealed, ballots.pages, proofOptions, skippedBallotCount);
	}

	const context = { configSeal: sealed.configSeal, encryptedTotalsHash, totals: ballots.totals };
	return {
		ballotCount,
		rollSize,
		encryptedTotalsHash,
		async decrypt(keyShare) {
			// The stored state may have changed since the ballots were checked.
			assertDecryptable(keyShare.state, sealed, header, now);
			await verifyKeyShare(keyShare, getTranscript(sealed.configuration));
			const partialDecryption = await runSliced(
				computePartialDecryption(context, keyShare.state.accountId, decodeScalar(keyShare.share)),
			);
			const observed = observeElection(keyShare.state, sealed, header.amendments);
			return { partialDecryption, state: { ...observed, encryptedTotalsHash } };
		},
	};
}
