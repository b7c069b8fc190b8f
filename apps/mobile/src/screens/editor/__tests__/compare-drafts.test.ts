import { createNextState } from '@reduxjs/toolkit';
import { buildDraft, buildOffice } from '@tallyseal/dev/scenarios/elections';
import { createFormatter, createI18n } from '@tallyseal/i18n';
import type { DraftDocument } from '../../../store/drafts-slice';
import { compareDrafts } from '../compare-drafts';

const i18n = createI18n('en');
const serverDraft: DraftDocument = buildDraft({
	offices: [
		buildOffice('Chair', 1, [
			{ name: 'Ann Lee', statement: 'Vote for me', photoHash: 'a'.repeat(64) },
		]),
	],
});

function listDifferences(recipe: (draft: DraftDocument) => unknown) {
	const localDraft = createNextState(serverDraft, (draft) => void recipe(draft));
	return compareDrafts(
		i18n.getFixedT('en', 'editor'),
		createFormatter(i18n, 'en'),
		localDraft,
		serverDraft,
	).map(({ label, localText, serverText }) => [label, localText, serverText]);
}

test('white space that the server trims is no difference', () => {
	expect(listDifferences((draft) => (draft.title += ' '))).toEqual([]);
});

test('a changed option shows both values', () => {
	expect(listDifferences((draft) => (draft.allowWriteIns = true))).toEqual([
		['Write-ins', 'On', 'Off'],
	]);
});

test('a changed statement names its office and candidate', () => {
	expect(listDifferences((draft) => (draft.offices[0]!.candidates[0]!.statement = 'New'))).toEqual([
		['Chair · Ann Lee', 'With a photo · New', 'With a photo · Vote for me'],
	]);
});

test('a replaced photo is a difference', () => {
	expect(
		listDifferences((draft) => (draft.offices[0]!.candidates[0]!.photoName = 'new.jpg')),
	).toEqual([['Chair · Ann Lee', 'With a different photo', 'With a photo']]);
});

test('an office that only the server has is shown in full', () => {
	expect(listDifferences((draft) => draft.offices.pop())).toContainEqual([
		'Chair',
		undefined,
		'1 seat · 1 candidate · Ann Lee',
	]);
});
