import { hasErrorCode } from '@tallyseal/api';
import {
	parseHash,
	parseVerifyCode,
	UnreadableError,
	type UnreadableReason,
	type VerificationOptions,
	verifyRecord,
} from '@tallyseal/protocol';
import { createHttpRecordSource, fetchCertificateElectionId } from './http-source';
import type { FailureReason, RecountedRecord, VerificationState } from './state';

const ELECTION_ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** What a link or a typed code names, unvalidated. `verifyCode` takes precedence. */
export interface VerificationTarget {
	electionId?: string;
	verifyCode?: string;
	resultsHash?: string;
}

export interface VerificationEnvironment extends Pick<
	VerificationOptions,
	'verifyProofBatch' | 'concurrency' | 'batchSize'
> {
	serverUrl: string;
	/** Returns the seal under which this device cast a ballot in that election, if it did. */
	getExpectedConfigSeal?: (electionId: string) => string | undefined;
}

type Failure = Extract<VerificationState, { status: 'failed' }>;

function createFailure(reason: FailureReason): Failure {
	return { status: 'failed', reason };
}

function classifyUnreadable(reason: UnreadableReason, cause: unknown, hasHeader: boolean): Failure {
	if (hasErrorCode(cause, 'unknown_verify_code')) {
		return createFailure('unknown_code');
	}
	if (hasErrorCode(cause, 'record_not_published')) {
		return createFailure('not_closed');
	}
	if (hasErrorCode(cause, 'not_found')) {
		// After the header, it is a page that is missing: the record is truncated.
		return createFailure(hasHeader ? 'malformed' : 'unknown_election');
	}
	return createFailure(reason);
}

async function verifyElection(
	target: VerificationTarget & { electionId: string },
	{ serverUrl, getExpectedConfigSeal, ...proofOptions }: VerificationEnvironment,
	signal: AbortSignal,
	onState: (state: VerificationState) => void,
): Promise<VerificationState | null> {
	const source = createHttpRecordSource(serverUrl, target.electionId, signal);
	const receiptHashes = new Set<string>();
	let record: RecountedRecord | null = null;
	let hasHeader = false;
	const readHeader = async (): Promise<unknown> => {
		const header = await source.readHeader();
		hasHeader = true;
		return header;
	};

	const verdict = await verifyRecord(
		{ ...source, readHeader },
		{
			...proofOptions,
			signal,
			expectations: { ...target, configSeal: getExpectedConfigSeal?.(target.electionId) },
			onBallotsChecked: (pageHashes) => pageHashes.forEach((hash) => receiptHashes.add(hash)),
			onRecordChecked: (checkedRecord) => {
				record = { ...checkedRecord, receiptHashes };
			},
			onProgress: (progress) =>
				onState(
					record
						? { status: 'checkingProofs', record, progress }
						: { status: 'recounting', progress },
				),
		},
	);
	switch (verdict.status) {
		case 'aborted':
			return null;
		case 'mismatch':
			return verdict;
		case 'unreadable':
			return classifyUnreadable(verdict.reason, verdict.cause, hasHeader);
		default:
			return { status: 'complete', record: { ...verdict.record, receiptHashes } };
	}
}

/**
 * Verifies the record that `target` names. Reports each intermediate state to `onState`, and
 * resolves to the final one, or to null if `signal` aborted the run.
 */
export async function runVerification(
	target: VerificationTarget,
	environment: VerificationEnvironment,
	signal: AbortSignal,
	onState: (state: VerificationState) => void,
): Promise<VerificationState | null> {
	// A link that a mail program truncated must not be reported as a different hash.
	const resultsHash = target.resultsHash === undefined ? undefined : parseHash(target.resultsHash);
	if (resultsHash === null) {
		return createFailure('incomplete_link');
	}

	if (target.verifyCode === undefined) {
		const electionId = target.electionId?.toLowerCase() ?? '';
		return ELECTION_ID_PATTERN.test(electionId)
			? verifyElection({ electionId, resultsHash }, environment, signal, onState)
			: createFailure('unknown_election');
	}

	const verifyCode = parseVerifyCode(target.verifyCode);
	if (verifyCode === null) {
		return createFailure('unknown_code');
	}
	let electionId: string;
	try {
		electionId = await fetchCertificateElectionId(environment.serverUrl, verifyCode, signal);
	} catch (error) {
		const reason = error instanceof UnreadableError ? error.reason : 'unavailable';
		return signal.aborted ? null : classifyUnreadable(reason, error, false);
	}
	return verifyElection({ electionId, verifyCode, resultsHash }, environment, signal, onState);
}
