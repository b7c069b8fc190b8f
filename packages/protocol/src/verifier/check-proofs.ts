/** Step 2 of verification: the proofs of the ballots that step 1 added up. */
import { getItem, splitIntoChunks } from '../arrays';
import {
	type BallotWithProofs,
	createProofBatch,
	type ProofBatch,
	verifyProofBatch,
} from '../ballot/verify-proofs';
import { MismatchError } from '../errors';
import { type AbortFlag, throwIfAborted } from '../slices';
import type { SealedConfiguration } from '../types/configuration';
import type { VerificationProgress } from '../types/verification';
import { computeBallotsHash, type PageSummary } from './check-ballots';
import type { RecordReader } from './record-reader';

const DEFAULT_BATCH_SIZE = 100;
/** A tenth more work per ballot than the default, but twice as many progress reports. */
export const PHONE_BATCH_SIZE = 50;

export interface ProofOptions {
	onProgress?: (progress: VerificationProgress) => void;
	/** Replaces the in-thread `verifyProofBatch`, typically with a call to a worker that runs it. */
	verifyProofBatch?: (batch: ProofBatch, signal?: AbortFlag) => Promise<string | null>;
	/** The most batches in flight, which also bounds memory. Default 1. */
	concurrency?: number;
	/** The most ballots per batch. Default 100. */
	batchSize?: number;
}

async function readBallotsWithProofs(
	reader: RecordReader,
	pageIndex: number,
	{ pageHash }: PageSummary,
): Promise<BallotWithProofs[]> {
	const ballots = await reader.readBallots(pageIndex);
	if (computeBallotsHash(ballots) !== pageHash) {
		throw new MismatchError('ballots_hash', `ballots page ${pageIndex} changed after step 1`);
	}
	const proofs = await reader.readProofs(pageIndex);
	if (proofs.length !== ballots.length) {
		const message = `page ${pageIndex} has ${proofs.length} proofs for ${ballots.length} ballots`;
		throw new MismatchError('ballot_proofs', message);
	}
	return ballots.map((ballot, index) => ({ ...ballot, proofs: getItem(proofs, index) }));
}

/**
 * Verifies the proofs of all ballots but the first `skippedBallotCount`. Progress is reported in
 * ballot order, so a reported `checkedBallotCount` can be passed back to resume.
 */
export async function checkProofs(
	reader: RecordReader,
	sealed: SealedConfiguration,
	pages: readonly PageSummary[],
	options: ProofOptions,
	skippedBallotCount = 0,
): Promise<void> {
	const { onProgress, concurrency = 1, batchSize = DEFAULT_BATCH_SIZE } = options;
	const verifyBatch = options.verifyProofBatch ?? verifyProofBatch;
	const ballotCount = pages.reduce((sum, page) => sum + page.ballotCount, 0);
	const pendingBatches: { size: number; invalidReceiptHash: Promise<string | null> }[] = [];
	let checkedBallotCount = skippedBallotCount;

	function startBatch(ballots: BallotWithProofs[]): void {
		const invalidReceiptHash = verifyBatch(createProofBatch(sealed, ballots), reader.signal);
		// Batches are awaited in order; until then a rejection must not count as unhandled.
		invalidReceiptHash.catch(() => undefined);
		pendingBatches.push({ size: ballots.length, invalidReceiptHash });
	}

	async function finishBatches(remainingCount: number): Promise<void> {
		const finishedCount = Math.max(0, pendingBatches.length - remainingCount);
		for (const { size, invalidReceiptHash } of pendingBatches.splice(0, finishedCount)) {
			const receiptHash = await invalidReceiptHash;
			throwIfAborted(reader.signal);
			if (receiptHash !== null) {
				throw new MismatchError('ballot_proofs', 'a ballot has an invalid proof', { receiptHash });
			}
			checkedBallotCount += size;
			onProgress?.({ phase: 'proofs', checkedBallotCount, ballotCount });
		}
	}

	onProgress?.({ phase: 'proofs', checkedBallotCount, ballotCount });
	let pageStartIndex = 0;
	for (const [pageIndex, page] of pages.entries()) {
		const skippedInPage = Math.max(0, skippedBallotCount - pageStartIndex);
		pageStartIndex += page.ballotCount;
		if (skippedInPage >= page.ballotCount) continue;
		const ballots = await readBallotsWithProofs(reader, pageIndex, page);
		for (const chunk of splitIntoChunks(ballots.slice(skippedInPage), batchSize)) {
			startBatch(chunk);
			await finishBatches(concurrency - 1);
		}
	}
	await finishBatches(0);
}
