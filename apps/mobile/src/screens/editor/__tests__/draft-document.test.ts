import { createNextState } from '@reduxjs/toolkit';
import { buildDraft, buildField, buildOffice } from '@tallyseal/dev/scenarios/elections';
import openapi from '../../../../../../server/openapi.json';
import type { LocalProblem } from '../../../store/drafts-slice';
import { copyDocument, DRAFT_LIMITS, filterRemainingProblems } from '../draft-document';

const draft = buildDraft({
	offices: [buildOffice('Chair', 2, ['Ann Lee']), buildOffice('Treasurer', 2, ['Bob Ray'])],
	registrationFields: [buildField('Flat')],
});

function buildProblem(subjectId: string, field: LocalProblem['field']): LocalProblem {
	return { subjectId, field, code: 'invalid_value', params: {} };
}

test('a copy has the same content and shares no id', () => {
	const ID_PATTERN = /[0-9a-f-]{36}/g;
	const [original, copy] = [draft, copyDocument(draft)].map((item) => JSON.stringify(item)) as [
		string,
		string,
	];

	expect(copy.replace(ID_PATTERN, '')).toBe(original.replace(ID_PATTERN, ''));
	expect(original.match(ID_PATTERN)!.filter((id) => copy.includes(id))).toEqual([]);
});

test('editing an office clears its problem and no other', () => {
	const problems = [
		buildProblem('election', 'title'),
		...draft.offices.map(({ id }) => buildProblem(id, 'candidates')),
	];
	const edited = createNextState(draft, ({ offices }) => void (offices[1]!.seats = 1));

	expect(filterRemainingProblems(problems, draft, edited)).toEqual(problems.slice(0, 2));
});

test('changing the time zone clears the problems of both times', () => {
	const problems = [
		buildProblem('election', 'localOpensAt'),
		buildProblem('election', 'localClosesAt'),
	];

	expect(filterRemainingProblems(problems, draft, { ...draft, timeZone: 'Asia/Tokyo' })).toEqual(
		[],
	);
});

test('the editor’s limits are those of the API', () => {
	const { DraftCandidate, DraftField, DraftOffice, ElectionDraft, Motion, Quorum } =
		openapi.components.schemas;

	expect(DRAFT_LIMITS).toEqual({
		lineLength: ElectionDraft.properties.title.maxLength,
		statementLength: DraftCandidate.properties.statement.maxLength,
		motionLength: Motion.properties.text.maxLength,
		patternLength: DraftField.properties.pattern.anyOf[0]?.maxLength,
		officeCount: ElectionDraft.properties.offices.maxItems,
		candidateCount: DraftOffice.properties.candidates.maxItems,
		fieldCount: ElectionDraft.properties.registrationFields.maxItems,
		choiceCount: DraftField.properties.choices.maxItems,
		ruleTerm: Motion.properties.denominator.maximum,
		quorumCount: Quorum.properties.value.maximum,
	});
});
