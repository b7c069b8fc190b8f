/** From decrypted totals to the canonical tally. All products stay below 2^53, so they are exact. */
import { OTHER_OPTION_ID } from '../configuration/options';
import {
	type Configuration,
	FORMAT_VERSION,
	type Motion,
	type Office,
	type Quorum,
} from '../types/configuration';
import type { RecordClosing } from '../types/record';
import type {
	Amendment,
	MotionOutcome,
	OfficeTally,
	OptionTotal,
	QuorumOutcome,
	Tally,
} from '../types/tally';
import { getWithdrawnOptionIds } from './amendments';

export interface DecryptedTotal extends OptionTotal {
	officeId: string;
}

type Turnout = Pick<RecordClosing, 'ballotCount' | 'rollSize'>;

type SeatOutcome = Omit<OfficeTally, 'officeId' | 'totals' | 'withdrawnOptionIds' | 'motion'>;

function getVotes(totals: readonly OptionTotal[], optionId: string): number {
	return totals.find((total) => total.optionId === optionId)?.votes ?? 0;
}

function decideQuorum(quorum: Quorum, { ballotCount, rollSize }: Turnout): QuorumOutcome {
	const requiredBallotCount =
		quorum.kind === 'count' ? quorum.value : Math.ceil((quorum.value * rollSize) / 100);
	return { requiredBallotCount, met: ballotCount >= requiredBallotCount };
}

function decideMotion(
	{ numerator, denominator, comparison, base }: Motion,
	totals: readonly OptionTotal[],
	turnout: Turnout,
	isQuorumMet: boolean,
): MotionOutcome {
	const yesCount = getVotes(totals, 'yes');
	const baseCount = {
		yes_and_no: yesCount + getVotes(totals, 'no'),
		ballots_cast: turnout.ballotCount,
		roll: turnout.rollSize,
	}[base];
	const quotient = (numerator * baseCount) / denominator;
	const requiredYesCount =
		comparison === 'at_least' ? Math.max(1, Math.ceil(quotient)) : Math.floor(quotient) + 1;
	return { baseCount, requiredYesCount, carried: isQuorumMet && yesCount >= requiredYesCount };
}

function decideSeats(
	seats: number,
	totals: readonly OptionTotal[],
	withdrawnOptionIds: readonly string[],
): SeatOutcome {
	const eligibleTotals = totals.filter(
		({ optionId, votes }) =>
			votes > 0 && optionId !== OTHER_OPTION_ID && !withdrawnOptionIds.includes(optionId),
	);
	const rankedVotes = eligibleTotals.map(({ votes }) => votes).sort((left, right) => right - left);
	const lastSeatVotes = rankedVotes[seats - 1] ?? 0;
	const runnerUpVotes = rankedVotes[seats] ?? 0;
	const elected = eligibleTotals.filter(({ votes }) => votes > runnerUpVotes);
	const tied = eligibleTotals.filter(
		({ votes }) => votes === lastSeatVotes && votes === runnerUpVotes,
	);
	const tiedSeatCount = tied.length > 0 ? seats - elected.length : 0;
	const otherVotes = getVotes(totals, OTHER_OPTION_ID);
	return {
		electedOptionIds: elected.map(({ optionId }) => optionId),
		tiedOptionIds: tied.map(({ optionId }) => optionId),
		tiedSeatCount,
		unfilledSeatCount: seats - elected.length - tiedSeatCount,
		otherCouldChangeOutcome: otherVotes > 0 && runnerUpVotes + otherVotes >= lastSeatVotes,
	};
}

function buildOfficeTally(
	office: Office,
	totals: OptionTotal[],
	amendments: readonly Amendment[],
	turnout: Turnout,
	isQuorumMet: boolean,
): OfficeTally {
	const withdrawnOptionIds = getWithdrawnOptionIds(amendments, office.id);
	const common = { officeId: office.id, totals, withdrawnOptionIds };
	if (office.motion) {
		const motion = decideMotion(office.motion, totals, turnout, isQuorumMet);
		return { ...common, ...decideSeats(0, [], []), motion };
	}
	const seatOutcome = decideSeats(office.seats, isQuorumMet ? totals : [], withdrawnOptionIds);
	return { ...common, ...seatOutcome, motion: null };
}

/** `totals` must be in the order of the encrypted totals. */
export function buildTally(
	configuration: Configuration,
	closing: Omit<RecordClosing, 'rollSeal' | 'rollPageCount' | 'ballotPageCount'>,
	amendments: Amendment[],
	totals: readonly DecryptedTotal[],
): Tally {
	const quorum = configuration.quorum && decideQuorum(configuration.quorum, closing);
	return {
		formatVersion: FORMAT_VERSION,
		electionId: configuration.electionId,
		rollSize: closing.rollSize,
		ballotCount: closing.ballotCount,
		ballotsHash: closing.ballotsHash,
		encryptedTotalsHash: closing.encryptedTotalsHash,
		addressChangeCount: closing.addressChangeCount,
		amendments,
		writeIns: closing.writeIns,
		quorum,
		offices: configuration.offices.map((office) => {
			const officeTotals = totals
				.filter(({ officeId }) => officeId === office.id)
				.map(({ optionId, votes }) => ({ optionId, votes }));
			return buildOfficeTally(office, officeTotals, amendments, closing, quorum?.met ?? true);
		}),
	};
}
