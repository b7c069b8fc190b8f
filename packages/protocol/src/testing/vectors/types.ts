/** The shapes of the files in test-vectors/. */
import type { DecryptedTotal } from '../../tally/outcome';
import type { Ballot } from '../../types/ballot';
import type { BoardPackage, BoardTranscript } from '../../types/board';
import type { Configuration } from '../../types/configuration';
import type { RecordClosing } from '../../types/record';
import type { Amendment, ApprovedWriteIn } from '../../types/tally';

export interface WriteInVector {
	title: string;
	officeId: string;
	name: string;
	normalizedName: string;
	optionId: string;
}

export interface ConfigurationVector {
	title: string;
	configuration: Configuration;
	configurationJson: string;
	configSeal: string;
}

export type BallotValidity = 'valid' | 'ballot_rules' | 'ballot_proofs';

export interface BallotVectors {
	configurationJson: string;
	configSeal: string;
	approvedWriteIns: ApprovedWriteIn[];
	pendingWriteIns: ApprovedWriteIn[];
	cases: { title: string; ballot: Ballot; receiptHash: string; expected: BallotValidity }[];
}

export interface BoardVectors {
	transcript: BoardTranscript;
	transcriptHash: string;
	fingerprint: string;
	publicKey: string;
	members: { accountId: string; identifier: string; verificationKey: string; share: string }[];
	packages: { title: string; boardPackage: BoardPackage; isValid: boolean }[];
	possessionProofs: {
		title: string;
		accountId: string;
		context: string;
		proof: string;
		isValid: boolean;
	}[];
}

export interface TallyVector {
	title: string;
	configuration: Configuration;
	closing: RecordClosing;
	amendments: Amendment[];
	totals: DecryptedTotal[];
	tallyJson: string;
}

export interface TestVectors {
	writeIns: WriteInVector[];
	configurations: ConfigurationVector[];
	ballots: BallotVectors;
	board: BoardVectors;
	tallies: TallyVector[];
	/** The text of each download, by file name. */
	records: Record<string, string>;
}
