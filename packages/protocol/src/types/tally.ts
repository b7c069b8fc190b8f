import type { FORMAT_VERSION } from './configuration';

export interface Amendment {
	kind: 'extension' | 'withdrawal' | 'cancellation';
	reason: string;
	amendedAt: string;
	closesAt: string | null;
	officeId: string | null;
	optionId: string | null;
}

export interface ApprovedWriteIn {
	officeId: string;
	optionId: string;
	name: string;
	normalizedName: string;
}

export interface OptionTotal {
	optionId: string;
	votes: number;
}

export interface MotionOutcome {
	baseCount: number;
	requiredYesCount: number;
	carried: boolean;
}

export interface QuorumOutcome {
	requiredBallotCount: number;
	met: boolean;
}

export interface OfficeTally {
	officeId: string;
	totals: OptionTotal[];
	electedOptionIds: string[];
	tiedOptionIds: string[];
	withdrawnOptionIds: string[];
	tiedSeatCount: number;
	unfilledSeatCount: number;
	otherCouldChangeOutcome: boolean;
	motion: MotionOutcome | null;
}

export interface Tally {
	formatVersion: typeof FORMAT_VERSION;
	electionId: string;
	rollSize: number;
	ballotCount: number;
	ballotsHash: string;
	encryptedTotalsHash: string;
	addressChangeCount: number;
	amendments: Amendment[];
	writeIns: ApprovedWriteIn[];
	quorum: QuorumOutcome | null;
	offices: OfficeTally[];
}
