/** Sentences about the parts of a draft, shared by the editor and the read-only views. */
import type { DraftField, DraftOffice, ElectionDraft, Quorum } from '@tallyseal/api';
import type { TFunction } from 'i18next';
import type { MotionRule } from './motion-rules';

type Translate = TFunction<'editor'>;

export function joinDetails(...details: (string | false | null | undefined)[]): string {
	return details.filter(Boolean).join(' · ');
}

export function getOfficeTitle(t: Translate, { title, motion }: DraftOffice): string {
	return title || t(motion ? 'untitled.motion' : 'untitled.office');
}

export function describeRule(
	t: Translate,
	{ comparison, base, numerator, denominator }: MotionRule,
): string {
	return t(`motion.rule.${comparison}.${base}`, {
		ns: 'results',
		fraction: `${numerator}/${denominator}`,
	});
}

export function describeOffice(t: Translate, { seats, candidates, motion }: DraftOffice): string {
	return motion
		? joinDetails(t('motion.title'), describeRule(t, motion))
		: joinDetails(
				t('office.seatCount', { count: seats }),
				t('office.candidateCount', { count: candidates.length }),
			);
}

export function describeField(t: Translate, { type, required }: DraftField): string {
	return joinDetails(t(`field.types.${type}`), t(required ? 'field.required' : 'field.optional'));
}

function describeQuorum(t: Translate, quorum: Quorum | null): string {
	if (quorum === null) {
		return t('quorum.none');
	}
	return quorum.kind === 'count'
		? t('quorum.ballotCount', { count: quorum.value })
		: t('quorum.percentOfRoll', { value: quorum.value });
}

export function describeSettings(
	t: Translate,
	draft: ElectionDraft,
): { label: string; text: string }[] {
	const describeSwitch = (isOn: boolean): string => t(isOn ? 'settings.on' : 'settings.off');
	return [
		{ label: t('settings.writeIns'), text: describeSwitch(draft.allowWriteIns) },
		{ label: t('settings.selfRegistration'), text: describeSwitch(draft.allowSelfRegistration) },
		{ label: t('options.randomOrder'), text: describeSwitch(draft.randomCandidateOrder) },
		{ label: t('quorum.title'), text: describeQuorum(t, draft.quorum) },
	];
}
