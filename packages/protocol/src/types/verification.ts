import type { Configuration } from './configuration';
import type { Certificate, RecordHeader } from './record';
import type { Tally } from './tally';

/** Every check of the verifier, in the order in which it runs. */
export const CHECK_NAMES = [
	'config_seal',
	'expected_config_seal',
	'election_id',
	'results_hash',
	'expected_results_hash',
	'election_key',
	'write_ins',
	'amendments',
	'roll_seal',
	'receipt_hash',
	'receipt_order',
	'ballot_rules',
	'ballots_hash',
	'turnout',
	'encrypted_totals',
	'decryption_proofs',
	'totals',
	'outcome',
	'tie_settlements',
	'certificates',
	'ballot_proofs',
] as const;

export type CheckName = (typeof CHECK_NAMES)[number];

/** What the verifier knows from outside the record: a link, a QR code, a mail or a receipt. */
export interface Expectations {
	electionId?: string;
	configSeal?: string;
	resultsHash?: string;
	verifyCode?: string;
	/** Receipts to look up. A missing one is reported in `foundReceiptHashes`, not as a mismatch. */
	receiptHashes?: string[];
}

export interface TotalDifference {
	officeId: string;
	optionId: string;
	/** Null if the published tally lacks this total. */
	publishedVotes: number | null;
	recountedVotes: number;
}

export interface Mismatch {
	check: CheckName;
	/** Technical English, for logs and the command line. */
	message: string;
	/** The record's value and the recomputed or expected one, where the check compares two. */
	published?: string;
	recomputed?: string;
	/** The ballot at fault. */
	receiptHash?: string;
	/** Present when the ballots could be recounted and the published totals differ. */
	totalDifferences?: TotalDifference[];
}

/** A record that passed step 1. */
export interface CheckedRecord {
	header: RecordHeader;
	configuration: Configuration;
	/** The recounted tally; null unless the state is `tallied`. */
	tally: Tally | null;
	/** Null for a server key. */
	boardFingerprint: string | null;
	/** The certificate with the expected `verifyCode`, if one was given. */
	certificate: Certificate | null;
	foundReceiptHashes: string[];
}

export type UnreadableReason = 'unavailable' | 'malformed' | 'too_large' | 'unsupported_version';

export type Verdict =
	/** Every check holds. Only `match` has a result; the others are named after the record's state. */
	| { status: 'match' | 'closed' | 'cancelled'; record: CheckedRecord }
	/** `configuration` is null unless its seal matched. */
	| {
			status: 'mismatch';
			mismatch: Mismatch;
			header: RecordHeader;
			configuration: Configuration | null;
	  }
	| { status: 'unreadable'; reason: UnreadableReason; message: string; cause: unknown }
	| { status: 'aborted' };

export interface VerificationProgress {
	/** `ballots` is step 1 and `proofs` is step 2. */
	phase: 'ballots' | 'proofs';
	checkedBallotCount: number;
	ballotCount: number;
}
