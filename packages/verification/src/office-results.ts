import {
	type Configuration,
	type Motion,
	MOTION_OPTION_IDS,
	type MotionOutcome,
	type Office,
	type OfficeTally,
	type Tally,
	type TieSettlement,
} from '@tallyseal/protocol';
import type { Tone } from '@tallyseal/theme';
import type { Localizer } from './localizer';
import { identifyOption, type OptionIdentity } from './option-names';

export interface ElectionResult {
	configuration: Configuration;
	tally: Tally;
	tieSettlements: TieSettlement[];
}

export interface TonedText {
	tone: Tone;
	text: string;
}

export interface Fact {
	label: string;
	value: string;
}

export type OptionStatus = 'elected' | 'electedAfterTie' | 'tied' | 'withdrawn';

export interface OptionRow extends OptionIdentity {
	optionId: string;
	votes: number;
	/** `votes` as a fraction of the ballots cast. */
	fraction: number;
	status: OptionStatus | null;
	badge: TonedText | null;
	/** The colour of the bar; `success` also marks the row as a winner. */
	tone: Tone;
}

export interface OfficeResult {
	officeId: string;
	title: string;
	/** The number of seats, or "Motion". */
	caption: string;
	motion: { text: string; outcome: TonedText; facts: Fact[] } | null;
	electedRows: OptionRow[];
	/** "2 seats filled"; null unless there are rows on both sides of it. */
	dividerText: string | null;
	remainingRows: OptionRow[];
	notes: TonedText[];
	/** The seats of a tie that the organiser has not settled. */
	unsettledSeatCount: number;
}

const STATUS_TONES: Record<OptionStatus, Tone> = {
	elected: 'success',
	electedAfterTie: 'success',
	tied: 'warning',
	withdrawn: 'neutral',
};

function getOptionStatus(
	optionId: string,
	officeTally: OfficeTally,
	settlement: TieSettlement | undefined,
): OptionStatus | null {
	if (officeTally.electedOptionIds.includes(optionId)) {
		return 'elected';
	}
	if (settlement?.electedOptionIds.includes(optionId)) {
		return 'electedAfterTie';
	}
	if (officeTally.tiedOptionIds.includes(optionId)) {
		return 'tied';
	}
	return officeTally.withdrawnOptionIds.includes(optionId) ? 'withdrawn' : null;
}

/** Answers keep the ballot's order. People rank by votes, then name; "Other write-in" is last. */
function compareRows(left: OptionRow, right: OptionRow): number {
	const getGroupIndex = ({ kind, optionId }: OptionRow): number =>
		kind === 'answer'
			? MOTION_OPTION_IDS.findIndex((answerId) => answerId === optionId)
			: Number(kind === 'otherWriteIn');
	return (
		getGroupIndex(left) - getGroupIndex(right) ||
		right.votes - left.votes ||
		left.name.localeCompare(right.name)
	);
}

/** "At least 2/3 of the yes and no votes". */
export function describeMotionRule(
	{ comparison, base, numerator, denominator }: Omit<Motion, 'text'>,
	{ t }: Localizer,
): string {
	return t(`results:motion.rule.${comparison}.${base}`, {
		fraction: `${numerator}/${denominator}`,
	});
}

function describeMotion(
	motion: Motion,
	outcome: MotionOutcome,
	yesCount: number,
	localizer: Localizer,
): NonNullable<OfficeResult['motion']> {
	const { t } = localizer;
	const formatPart = (part: number): string =>
		t('results:motion.partOfBase', { part, base: outcome.baseCount });
	return {
		text: motion.text,
		outcome: outcome.carried
			? { tone: 'success', text: t('results:motion.carried') }
			: { tone: 'warning', text: t('results:motion.notCarried') },
		facts: [
			{
				label: t('results:motion.ruleLabel'),
				value: describeMotionRule(motion, localizer),
			},
			{ label: t('results:motion.required'), value: formatPart(outcome.requiredYesCount) },
			{ label: t('results:motion.received'), value: formatPart(yesCount) },
		],
	};
}

function describeOfficeNotes(
	officeTally: OfficeTally,
	settlement: TieSettlement | undefined,
	{ configuration, tally }: ElectionResult,
	{ t, format }: Localizer,
): TonedText[] {
	const { tiedSeatCount, unfilledSeatCount, otherCouldChangeOutcome } = officeTally;
	const notes: TonedText[] = [];
	if (settlement) {
		const date = format.formatDate(settlement.settledAt, 'date', configuration.timeZone);
		const { statement } = settlement;
		notes.push({ tone: 'neutral', text: t('results:office.tieSettled', { date, statement }) });
	} else if (tiedSeatCount > 0) {
		notes.push({ tone: 'warning', text: t('results:office.tie', { count: tiedSeatCount }) });
	}
	// A missed quorum leaves every seat unfilled, and has one notice for the whole election.
	if (unfilledSeatCount > 0 && tally.quorum?.met !== false) {
		const text = t('results:office.unfilled', { count: unfilledSeatCount });
		notes.push({ tone: 'neutral', text });
	}
	if (otherCouldChangeOutcome) {
		notes.push({ tone: 'warning', text: t('results:office.otherCouldChangeOutcome') });
	}
	return notes;
}

function describeOffice(
	office: Office,
	officeTally: OfficeTally,
	result: ElectionResult,
	localizer: Localizer,
): OfficeResult {
	const { t } = localizer;
	const { ballotCount, writeIns } = result.tally;
	const settlement = result.tieSettlements.find(({ officeId }) => officeId === office.id);
	const rows = officeTally.totals
		.map(({ optionId, votes }): OptionRow => {
			const status = getOptionStatus(optionId, officeTally, settlement);
			const isCarriedYes = optionId === 'yes' && officeTally.motion?.carried === true;
			const statusTone = status ? STATUS_TONES[status] : 'neutral';
			return {
				...identifyOption(office, optionId, writeIns, localizer),
				optionId,
				votes,
				fraction: ballotCount === 0 ? 0 : votes / ballotCount,
				status,
				badge: status && { tone: statusTone, text: t(`results:office.status.${status}`) },
				tone: isCarriedYes ? 'success' : statusTone,
			};
		})
		.sort(compareRows);
	const electedRows = rows.filter(({ badge }) => badge?.tone === 'success');
	const remainingRows = rows.filter((row) => !electedRows.includes(row));
	const yesCount = rows.find(({ optionId }) => optionId === 'yes')?.votes ?? 0;

	return {
		officeId: office.id,
		title: office.title,
		caption: office.motion
			? t('results:motion.label')
			: t('results:office.seats', { count: office.seats }),
		motion:
			office.motion &&
			officeTally.motion &&
			describeMotion(office.motion, officeTally.motion, yesCount, localizer),
		electedRows,
		dividerText:
			office.seats > 1 && electedRows.length > 0 && remainingRows.length > 0
				? t('results:office.seatsFilled', { count: electedRows.length })
				: null,
		remainingRows,
		notes: describeOfficeNotes(officeTally, settlement, result, localizer),
		unsettledSeatCount: settlement ? 0 : officeTally.tiedSeatCount,
	};
}

/** Returns what the app and the web page show for each office and motion, in ballot order. */
export function describeOffices(result: ElectionResult, localizer: Localizer): OfficeResult[] {
	return result.configuration.offices.flatMap((office) => {
		const officeTally = result.tally.offices.find(({ officeId }) => officeId === office.id);
		return officeTally ? [describeOffice(office, officeTally, result, localizer)] : [];
	});
}
