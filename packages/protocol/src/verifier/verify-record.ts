import { openConfiguration } from '../configuration/open';
import { AbortedError, MismatchError, UnreadableError } from '../errors';
import type { AbortFlag } from '../slices';
import type { SealedConfiguration } from '../types/configuration';
import type { RecordHeader, RecordSource } from '../types/record';
import type { CheckedRecord, Expectations, Verdict } from '../types/verification';
import type { BallotListeners } from './check-ballots';
import { checkProofs, type ProofOptions } from './check-proofs';
import { checkRecord } from './check-record';
import { RecordReader } from './record-reader';

export interface VerificationOptions extends BallotListeners, ProofOptions {
	expectations?: Expectations;
	signal?: AbortFlag;
	/** Called between step 1 and step 2. The record is not fully verified until the verdict. */
	onRecordChecked?: (record: CheckedRecord) => void;
}

/** Runs every check of docs/protocol.md on the record in `source`, trusting nothing in it. */
export async function verifyRecord(
	source: RecordSource,
	options: VerificationOptions = {},
): Promise<Verdict> {
	const { expectations = {}, signal, onProgress, onBallotsChecked, onRecordChecked } = options;
	const reader = new RecordReader(source, signal);
	let header: RecordHeader | undefined;
	let sealed: SealedConfiguration | undefined;
	try {
		header = await reader.readHeader();
		sealed = openConfiguration(header.configurationJson, header.configSeal);
		const { record, ballots } = await checkRecord({
			reader,
			header,
			sealed,
			expectations,
			onProgress,
			onBallotsChecked,
		});
		onRecordChecked?.(record);
		await checkProofs(reader, sealed, ballots.pages, options);
		return { status: header.state === 'tallied' ? 'match' : header.state, record };
	} catch (error) {
		if (signal?.aborted || error instanceof AbortedError) return { status: 'aborted' };
		if (error instanceof MismatchError && header) {
			const configuration = sealed?.configuration ?? null;
			return { status: 'mismatch', mismatch: error.mismatch, header, configuration };
		}
		if (error instanceof UnreadableError) {
			const { reason, message, cause } = error;
			return { status: 'unreadable', reason, message, cause };
		}
		throw error;
	}
}
