import type { ElectionState, ElectionSummary } from '@tallyseal/api';
import { createLocalDraft, type LocalDraft } from '../../../store/drafts-slice';
import { createDocument } from '../../editor/draft-document';
import { listConsoleItems } from '../console-items';

function buildSummary(id: string, state: ElectionState) {
	return { id, state, title: id, editedAt: '2027-01-01T00:00:00Z' } as ElectionSummary;
}

function buildLocalDraft(id: string, overrides: Partial<LocalDraft> = {}) {
	const document = { ...createDocument('UTC'), title: `local ${id}` };
	return { ...createLocalDraft(id, document, '2027-01-02T00:00:00Z'), ...overrides };
}

function listTitles(summaries: ElectionSummary[], localDrafts: LocalDraft[]) {
	return listConsoleItems(summaries, localDrafts).map(({ title }) => title);
}

test('a draft that only the phone holds is listed among the drafts, newest first', () => {
	const summaries = [
		buildSummary('a', 'open'),
		buildSummary('b', 'draft'),
		buildSummary('c', 'certified'),
	];

	expect(listTitles(summaries, [buildLocalDraft('d', { unsyncedEditCount: 1 })])).toEqual([
		'a',
		'local d',
		'b',
		'c',
	]);
});

test('the phone’s copy of a draft replaces the server’s', () => {
	expect(
		listTitles([buildSummary('a', 'draft')], [buildLocalDraft('a', { baseRevision: 1 })]),
	).toEqual(['local a']);
});

test('results that missed the quorum follow the certified ones', () => {
	const summaries = [
		{ ...buildSummary('a', 'certified'), ballotCount: 1, requiredBallotCount: 2 },
		{ ...buildSummary('b', 'certified'), ballotCount: 2, requiredBallotCount: 2 },
		buildSummary('c', 'cancelled'),
	];

	expect(listTitles(summaries, [])).toEqual(['b', 'a', 'c']);
});

test('a new draft is not listed before its first edit', () => {
	expect(listTitles([], [buildLocalDraft('a')])).toEqual([]);
});

test.each([
	{ unsyncedEditCount: 0, expected: ['a'] },
	{ unsyncedEditCount: 1, expected: ['a', 'local a'] },
])(
	'a published election with $unsyncedEditCount unsynced edits lists $expected',
	({ unsyncedEditCount, expected }) => {
		const local = buildLocalDraft('a', { baseRevision: 1, unsyncedEditCount });

		expect(listTitles([buildSummary('a', 'open')], [local])).toEqual(expected);
	},
);
