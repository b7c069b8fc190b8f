/** Step 1 for the ballots: their hashes, their rules and their encrypted sums. */
import { findRuleViolation } from '../ballot/rules';
import { computeReceiptHash } from '../ballot/statements';
import { TaggedHash } from '../crypto/hash';
import { assertSameValue, EncodingError, MismatchError } from '../errors';
import { runSliced, type Sliced } from '../slices';
import {
	addBallotToTotals,
	computeEncryptedTotalsHash,
	createTotalsAccumulator,
	type EncryptedTotal,
	listEncryptedTotals,
} from '../tally/encrypted-totals';
import type { PublishedBallot } from '../types/ballot';
import type { SealedConfiguration } from '../types/configuration';
import type { RecordClosing } from '../types/record';
import type { VerificationProgress } from '../types/verification';
import type { RecordReader } from './record-reader';

/** Lets step 2 confirm that it is served the same page, without keeping the ballots in memory. */
export interface PageSummary {
	ballotCount: number;
	pageHash: string;
}

export interface CheckedBallots {
	totals: EncryptedTotal[];
	pages: PageSummary[];
	foundReceiptHashes: string[];
}

export interface BallotListeners {
	onProgress?: (progress: VerificationProgress) => void;
	/** Called with each page's receipt hashes in step 1. They count only if the record passes. */
	onBallotsChecked?: (receiptHashes: string[]) => void;
}

/** `ballotsHash` of docs/protocol.md, over `ballots` alone. */
export function computeBallotsHash(ballots: readonly PublishedBallot[]): string {
	const hash = new TaggedHash('ballots');
	for (const { receiptHash } of ballots) hash.addHex(receiptHash);
	return hash.toHex();
}

export async function checkBallots(
	reader: RecordReader,
	{ configuration, configSeal }: SealedConfiguration,
	closing: RecordClosing,
	expectedReceiptHashes: readonly string[],
	{ onProgress, onBallotsChecked }: BallotListeners,
): Promise<CheckedBallots> {
	const accumulator = createTotalsAccumulator(configuration, closing.writeIns);
	const ballotsHash = new TaggedHash('ballots');
	const pages: PageSummary[] = [];
	const foundReceiptHashes: string[] = [];
	let checkedBallotCount = 0;
	let previousReceiptHash = '';

	function* addBallot({ receiptHash, offices }: PublishedBallot): Sliced<void> {
		const recomputed = yield* computeReceiptHash(configSeal, offices);
		if (recomputed !== receiptHash) {
			const details = { receiptHash, published: receiptHash, recomputed };
			throw new MismatchError('receipt_hash', 'a ballot does not hash to its receipt', details);
		}
		if (receiptHash <= previousReceiptHash) {
			const message = 'a receipt is repeated or out of order';
			throw new MismatchError('receipt_order', message, { receiptHash });
		}
		const violation = findRuleViolation(configuration, closing.writeIns, offices);
		if (violation) throw new MismatchError('ballot_rules', violation, { receiptHash });
		try {
			yield* addBallotToTotals(accumulator, offices);
		} catch (error) {
			if (!(error instanceof EncodingError)) throw error;
			throw new MismatchError('ballot_rules', error.message, { receiptHash });
		}
		if (expectedReceiptHashes.includes(receiptHash)) foundReceiptHashes.push(receiptHash);
		ballotsHash.addHex(receiptHash);
		previousReceiptHash = receiptHash;
		checkedBallotCount++;
	}

	const { ballotCount, rollSize } = closing;
	onProgress?.({ phase: 'ballots', checkedBallotCount, ballotCount });
	for (let pageIndex = 0; pageIndex < closing.ballotPageCount; pageIndex++) {
		const ballots = await reader.readBallots(pageIndex);
		for (const ballot of ballots) await runSliced(addBallot(ballot), reader.signal);
		pages.push({ ballotCount: ballots.length, pageHash: computeBallotsHash(ballots) });
		onBallotsChecked?.(ballots.map(({ receiptHash }) => receiptHash));
		onProgress?.({ phase: 'ballots', checkedBallotCount, ballotCount });
	}

	assertSameValue('ballots_hash', 'ballotCount', ballotCount, checkedBallotCount);
	assertSameValue('ballots_hash', 'ballotsHash', closing.ballotsHash, ballotsHash.toHex());
	if (ballotCount > rollSize) {
		throw new MismatchError('turnout', `ballotCount ${ballotCount} exceeds rollSize ${rollSize}`);
	}
	const totals = listEncryptedTotals(accumulator);
	const totalsHash = await runSliced(
		computeEncryptedTotalsHash(configSeal, closing.ballotsHash, ballotCount, totals),
		reader.signal,
	);
	assertSameValue(
		'encrypted_totals',
		'encryptedTotalsHash',
		closing.encryptedTotalsHash,
		totalsHash,
	);
	return { totals, pages, foundReceiptHashes };
}
