import type { PublishedBallot } from './ballot';
import type { PartialDecryption } from './board';
import type { FORMAT_VERSION } from './configuration';
import type { Amendment, ApprovedWriteIn } from './tally';

export interface TieSettlement {
	officeId: string;
	electedOptionIds: string[];
	statement: string;
	settledAt: string;
}

export interface Certificate {
	verifyCode: string;
	officeId: string;
	optionId: string;
	holderName: string;
}

/** The facts that are fixed when voting closes. */
export interface RecordClosing {
	rollSeal: string;
	rollSize: number;
	rollPageCount: number;
	ballotsHash: string;
	ballotCount: number;
	ballotPageCount: number;
	encryptedTotalsHash: string;
	addressChangeCount: number;
	writeIns: ApprovedWriteIn[];
}

export interface RecordResult {
	tallyJson: string;
	resultsHash: string;
	partialDecryptions: PartialDecryption[];
	tieSettlements: TieSettlement[];
	certificates: Certificate[];
}

export interface RecordHeader {
	type: 'header';
	formatVersion: typeof FORMAT_VERSION;
	state: 'closed' | 'tallied' | 'cancelled';
	configurationJson: string;
	configSeal: string;
	amendments: Amendment[];
	/** Null only if the election was cancelled. */
	closing: RecordClosing | null;
	/** Null unless the state is `tallied`. */
	result: RecordResult | null;
}

export interface RollPage {
	type: 'roll';
	pageIndex: number;
	credentialHashes: string[];
}

export interface BallotsPage {
	type: 'ballots';
	pageIndex: number;
	ballots: PublishedBallot[];
}

export interface ProofsPage {
	type: 'proofs';
	pageIndex: number;
	proofs: string[];
}

export type RecordPageType = 'roll' | 'ballots' | 'proofs';

/** Supplies a record's documents as parsed, unvalidated JSON. A rejection makes it unreadable. */
export interface RecordSource {
	readHeader(): Promise<unknown>;
	readPage(type: RecordPageType, pageIndex: number): Promise<unknown>;
}
