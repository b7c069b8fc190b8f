import { getListedOptionIds, OTHER_OPTION_ID } from '../configuration/options';
import { buildTally, type DecryptedTotal } from '../tally/outcome';
import { sortBy } from '../arrays';
import type { Configuration, Office, Quorum } from '../types/configuration';
import type { RecordClosing } from '../types/record';
import type { Amendment, Tally } from '../types/tally';
import { createTestElection } from './election';

export interface CountedOffice {
	office: Office;
	/** Per listed option in display order: candidates, or yes, no and abstain. */
	votes: number[];
	otherVotes?: number;
	ballotCount?: number;
	rollSize?: number;
	quorum?: Quorum;
	amendments?: Amendment[];
}

export interface CountedElection {
	configuration: Configuration;
	closing: RecordClosing;
	amendments: Amendment[];
	totals: DecryptedTotal[];
	tally: Tally;
}

/** The tally of a one-office election from plain totals, with placeholder hashes. */
export async function countTestOffice(counted: CountedOffice): Promise<CountedElection> {
	const {
		office,
		votes,
		otherVotes,
		ballotCount = 100,
		rollSize = 200,
		quorum = null,
		amendments = [],
	} = counted;
	const allowWriteIns = otherVotes !== undefined;
	const { configuration } = await createTestElection({ offices: [office], quorum, allowWriteIns });
	const optionTotals = getListedOptionIds(office).map((optionId, index) => ({
		optionId,
		votes: votes[index] ?? 0,
	}));
	if (allowWriteIns) optionTotals.push({ optionId: OTHER_OPTION_ID, votes: otherVotes });
	const totals = sortBy(optionTotals, ({ optionId }) => optionId).map((total) => ({
		officeId: office.id,
		...total,
	}));
	const closing: RecordClosing = {
		rollSeal: '11'.repeat(32),
		rollSize,
		rollPageCount: 1,
		ballotsHash: '22'.repeat(32),
		ballotCount,
		ballotPageCount: 1,
		encryptedTotalsHash: '33'.repeat(32),
		addressChangeCount: 1,
		writeIns: [],
	};
	const tally = buildTally(configuration, closing, amendments, totals);
	return { configuration, closing, amendments, totals, tally };
}
