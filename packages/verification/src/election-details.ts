import {
	type Amendment,
	type Configuration,
	formatFingerprint,
	getEffectiveClosesAt,
	type Tally,
} from '@tallyseal/protocol';
import type { Localizer } from './localizer';
import type { Fact } from './office-results';
import { identifyOption, type NamedWriteIn } from './option-names';

export interface DetailSource {
	configuration: Configuration;
	amendments: Amendment[];
	/** Null for a cancelled election. */
	closing: Pick<Tally, 'writeIns' | 'addressChangeCount'> | null;
	tally: Tally | null;
	boardFingerprint: string | null;
}

export interface AmendmentRow {
	title: string;
	description: string;
}

export interface ElectionDetails {
	facts: Fact[];
	/** Upper-case, in groups of four, as board members compare it. */
	boardFingerprint: string | null;
	amendments: AmendmentRow[];
}

function describeAmendmentTitle(
	amendment: Amendment,
	configuration: Configuration,
	writeIns: NamedWriteIn[],
	localizer: Localizer,
): string {
	const { t, format } = localizer;
	const office = configuration.offices.find(({ id }) => id === amendment.officeId);
	if (amendment.closesAt) {
		const time = format.formatZonedTime(amendment.closesAt, configuration.timeZone);
		return t('results:amendments.extension', { time });
	}
	if (office && amendment.optionId) {
		const { name } = identifyOption(office, amendment.optionId, writeIns, localizer);
		return t('results:amendments.withdrawal', { name, office: office.title });
	}
	return t('results:amendments.cancellation');
}

export function describeAmendments(
	amendments: Amendment[],
	configuration: Configuration,
	writeIns: NamedWriteIn[],
	localizer: Localizer,
): AmendmentRow[] {
	const { t, format } = localizer;
	return amendments.map((amendment) => ({
		title: describeAmendmentTitle(amendment, configuration, writeIns, localizer),
		description: t('results:amendments.reason', {
			date: format.formatDate(amendment.amendedAt, 'date', configuration.timeZone),
			reason: amendment.reason,
		}),
	}));
}

function describeFacts(
	{ configuration, amendments, closing, tally }: DetailSource,
	{ t, format }: Localizer,
): Fact[] {
	const { key, timeZone } = configuration;
	const formatTime = (instant: string): string =>
		format.formatZonedTime(instant, timeZone, 'fullDateTime');
	const facts: Fact[] = [];
	if (closing) {
		const closesAt = getEffectiveClosesAt(configuration, amendments);
		facts.push(
			{ label: t('results:details.opened'), value: formatTime(configuration.opensAt) },
			{ label: t('results:details.closed'), value: formatTime(closesAt) },
			{
				label: t('results:details.addressChanges'),
				value: format.formatNumber(closing.addressChangeCount),
			},
		);
	}
	if (tally?.quorum) {
		const { quorum, ballotCount } = tally;
		const counts = { cast: ballotCount, required: quorum.requiredBallotCount };
		const value = t(quorum.met ? 'results:quorum.met' : 'results:quorum.missed', counts);
		facts.push({ label: t('results:quorum.label'), value });
	}
	facts.push({
		label: t('results:details.keyHolder'),
		value:
			key.holder === 'board'
				? t('results:details.boardKey', { threshold: key.threshold, size: key.members.length })
				: t('results:details.serverKey'),
	});
	return facts;
}

export function describeElectionDetails(
	source: DetailSource,
	localizer: Localizer,
): ElectionDetails {
	const { configuration, amendments, closing, boardFingerprint } = source;
	return {
		facts: describeFacts(source, localizer),
		boardFingerprint: boardFingerprint && formatFingerprint(boardFingerprint),
		amendments: describeAmendments(amendments, configuration, closing?.writeIns ?? [], localizer),
	};
}
