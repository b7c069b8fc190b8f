/** Step 1 of verification: every check except the ballots' proofs. */
import { AbortedError, MismatchError } from '../errors';
import { runSliced } from '../slices';
import { buildTally } from '../tally/outcome';
import type { SealedConfiguration } from '../types/configuration';
import type { RecordHeader } from '../types/record';
import type { Tally } from '../types/tally';
import type { CheckedRecord, Expectations } from '../types/verification';
import { type BallotListeners, checkBallots, type CheckedBallots } from './check-ballots';
import {
	checkCertificates,
	checkTieSettlements,
	findExpectedCertificate,
} from './check-certificates';
import {
	checkAmendments,
	checkExpectedElection,
	checkResultsHash,
	checkWriteIns,
} from './check-header';
import { checkElectionKey } from './check-key';
import {
	checkSealedAmendments,
	checkTally,
	parsePublishedTally,
	recountTotals,
} from './check-result';
import { checkRoll } from './check-roll';
import type { RecordReader } from './record-reader';

export interface RecordInput extends BallotListeners {
	reader: RecordReader;
	header: RecordHeader;
	sealed: SealedConfiguration;
	expectations: Expectations;
}

export interface RecordOutput {
	record: CheckedRecord;
	ballots: CheckedBallots;
}

async function checkContents(input: RecordInput): Promise<RecordOutput> {
	const { reader, header, sealed, expectations } = input;
	const { configuration, configSeal } = sealed;
	const { amendments, closing, result } = header;

	const key = await runSliced(checkElectionKey(configuration), reader.signal);
	checkWriteIns(configuration, closing?.writeIns ?? []);
	checkAmendments(configuration, header);
	if (result) checkSealedAmendments(parsePublishedTally(result.tallyJson), amendments);

	let ballots: CheckedBallots = { totals: [], pages: [], foundReceiptHashes: [] };
	if (closing) {
		await checkRoll(reader, closing);
		const receiptHashes = expectations.receiptHashes ?? [];
		ballots = await checkBallots(reader, sealed, closing, receiptHashes, input);
	}

	let tally: Tally | null = null;
	if (closing && result) {
		const { encryptedTotalsHash, ballotCount } = closing;
		const context = { configSeal, encryptedTotalsHash, totals: ballots.totals };
		const totals = await runSliced(
			recountTotals(configuration, key, context, result.partialDecryptions, ballotCount),
			reader.signal,
		);
		tally = buildTally(configuration, closing, amendments, totals);
		checkTally(result.tallyJson, tally);
		checkTieSettlements(tally, result.tieSettlements);
		checkCertificates(configuration, tally, result);
	}

	const record = {
		header,
		configuration,
		tally,
		boardFingerprint: key.boardFingerprint,
		certificate: findExpectedCertificate(result, expectations.verifyCode),
		foundReceiptHashes: ballots.foundReceiptHashes,
	};
	return { record, ballots };
}

/** Recounts a record whose `resultsHash` already failed, only to report which totals differ. */
async function addTotalDifferences(input: RecordInput, { mismatch }: MismatchError): Promise<void> {
	try {
		await checkContents(input);
	} catch (error) {
		if (error instanceof AbortedError) throw error;
		if (error instanceof MismatchError) mismatch.totalDifferences = error.mismatch.totalDifferences;
	}
}

/** @throws MismatchError, UnreadableError or AbortedError. */
export async function checkRecord(input: RecordInput): Promise<RecordOutput> {
	checkExpectedElection(input.sealed, input.expectations);
	try {
		checkResultsHash(input.header, input.expectations);
	} catch (error) {
		if (error instanceof MismatchError && error.mismatch.check === 'results_hash') {
			await addTotalDifferences(input, error);
		}
		throw error;
	}
	return checkContents(input);
}
