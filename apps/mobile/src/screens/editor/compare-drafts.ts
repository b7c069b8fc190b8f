import type { Formatter } from '@tallyseal/i18n';
import type { TFunction } from 'i18next';
import type { DraftDocument } from '../../store/drafts-slice';
import {
	describeField,
	describeOffice,
	describeSettings,
	getOfficeTitle,
	joinDetails,
} from './describe-draft';
import { parseAsUtc } from './local-time';

export interface DraftDifference {
	key: string;
	label: string;
	/** Undefined if that version lacks the item. */
	localText: string | undefined;
	serverText: string | undefined;
}

interface DraftPart {
	label: string;
	text: string;
	/** Content that `text` does not show. */
	photo?: string | null;
}

/** Flattens a draft into parts, keyed so that the two versions of one part match. */
function listParts(
	t: TFunction<'editor'>,
	{ formatDate, formatTimeZone }: Formatter,
	draft: DraftDocument,
): Map<string, DraftPart> {
	const formatTime = (time: string | null): string =>
		time ? formatDate(parseAsUtc(time), 'fullDateTime', 'UTC') : '';
	const parts = new Map<string, DraftPart>([
		['title', { label: t('schedule.title'), text: draft.title.trim() }],
		['opens', { label: t('schedule.opens'), text: formatTime(draft.localOpensAt) }],
		['closes', { label: t('schedule.closes'), text: formatTime(draft.localClosesAt) }],
		[
			'timeZone',
			{ label: t('schedule.timeZone'), text: formatTimeZone(Date.now(), draft.timeZone) },
		],
		[
			'offices',
			{
				label: t('publish.ballot'),
				text: draft.offices.map((office) => getOfficeTitle(t, office).trim()).join(', '),
			},
		],
		[
			'fields',
			{
				label: t('fields.title'),
				text: draft.registrationFields.map(({ label }) => label.trim()).join(', '),
			},
		],
	]);
	for (const office of draft.offices) {
		const label = getOfficeTitle(t, office);
		const names = office.candidates.map(({ name }) => name.trim()).join(', ');
		parts.set(office.id, {
			label,
			text: joinDetails(describeOffice(t, office), office.motion?.text.trim(), names),
		});
		for (const { id, name, statement, photoName, photoHash } of office.candidates) {
			const photo = photoName ?? photoHash;
			if (statement || photo) {
				const text = joinDetails(photo && t('conflict.withPhoto'), statement.trim());
				parts.set(id, { label: joinDetails(label, name), text, photo });
			}
		}
	}
	for (const field of draft.registrationFields) {
		const detail =
			field.type === 'choice' ? field.choices.filter(Boolean).join(', ') : field.pattern;
		parts.set(field.id, {
			label: field.label || t('untitled.field'),
			text: joinDetails(describeField(t, field), detail),
		});
	}
	describeSettings(t, draft).forEach((part) => parts.set(part.label, part));
	return parts;
}

export function compareDrafts(
	t: TFunction<'editor'>,
	formatter: Formatter,
	localDraft: DraftDocument,
	serverDraft: DraftDocument,
): DraftDifference[] {
	const localParts = listParts(t, formatter, localDraft);
	const serverParts = listParts(t, formatter, serverDraft);
	return [...new Map([...serverParts, ...localParts])].flatMap(([key, { label }]) => {
		const local = localParts.get(key);
		const server = serverParts.get(key);
		if (local?.text !== server?.text) {
			return { key, label, localText: local?.text, serverText: server?.text };
		}
		return local?.photo === server?.photo
			? []
			: { key, label, localText: t('conflict.otherPhoto'), serverText: t('conflict.withPhoto') };
	});
}
