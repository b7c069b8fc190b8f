import type {
	CheckedRecord,
	Configuration,
	UnreadableReason,
	Verdict,
	VerificationProgress,
} from '@tallyseal/protocol';

/** Why no verdict was reached. None of these says anything about the result. */
export type FailureReason =
	| UnreadableReason
	| 'unknown_code'
	| 'unknown_election'
	| 'incomplete_link'
	| 'not_closed'
	| 'device_error';

/** A record that passed step 1, with the receipts of its ballots. */
export interface RecountedRecord extends CheckedRecord {
	receiptHashes: ReadonlySet<string>;
}

export type MismatchState = Extract<Verdict, { status: 'mismatch' }>;

export type VerificationState =
	/** Step 1. `progress` is null until the ballots are being added. */
	| { status: 'recounting'; progress: VerificationProgress | null }
	/** Step 2: the seals match, and the ballots' proofs are being checked. */
	| { status: 'checkingProofs'; record: RecountedRecord; progress: VerificationProgress | null }
	/** Every check holds. The record has a result only if its state is `tallied`. */
	| { status: 'complete'; record: RecountedRecord }
	| MismatchState
	| { status: 'failed'; reason: FailureReason };

export function getRecord(state: VerificationState): RecountedRecord | null {
	return 'record' in state ? state.record : null;
}

export function getConfiguration(state: VerificationState): Configuration | null {
	return state.status === 'mismatch'
		? state.configuration
		: (getRecord(state)?.configuration ?? null);
}

/** Whether the same check could end differently if it ran again. */
export function canRetry(reason: FailureReason): boolean {
	return !['unknown_code', 'unknown_election', 'incomplete_link'].includes(reason);
}
