import type { DraftField } from '@tallyseal/api';
import { v4 as createUuid } from 'uuid';
import type {
	DraftDocument,
	LocalCandidate,
	LocalOffice,
	LocalProblem,
} from '../../store/drafts-slice';
import { RULE_PRESETS } from './motion-rules';

/** The server's bounds on a draft. The editor's inputs stop at them, so a draft always saves. */
export const DRAFT_LIMITS = {
	lineLength: 120,
	statementLength: 2000,
	motionLength: 10_000,
	patternLength: 200,
	officeCount: 50,
	candidateCount: 100,
	fieldCount: 20,
	choiceCount: 100,
	ruleTerm: 1000,
	quorumCount: 250_000,
} as const;

interface Identified {
	id: string;
}

export function truncateLine(text: string): string {
	return [...text].slice(0, DRAFT_LIMITS.lineLength).join('');
}

export function createDocument(timeZone: string): DraftDocument {
	return {
		title: '',
		timeZone,
		localOpensAt: null,
		localClosesAt: null,
		allowWriteIns: false,
		allowSelfRegistration: true,
		randomCandidateOrder: false,
		quorum: null,
		offices: [],
		registrationFields: [],
	};
}

export function createOffice(): LocalOffice {
	return { id: createUuid(), title: '', seats: 1, motion: null, candidates: [] };
}

export function createMotion(): LocalOffice {
	return { ...createOffice(), motion: { text: '', ...RULE_PRESETS.simple } };
}

export function createCandidate(): LocalCandidate {
	return { id: createUuid(), name: '', statement: '', photoHash: null };
}

export function createField(): DraftField {
	return { id: createUuid(), label: '', type: 'text', required: true, pattern: null, choices: [] };
}

/** Copies `document` with new ids, since an id belongs to one election. */
export function copyDocument(document: DraftDocument): DraftDocument {
	const assignNewId = <Item extends Identified>(item: Item): Item => ({
		...item,
		id: createUuid(),
	});
	return {
		...document,
		offices: document.offices.map((office) =>
			assignNewId({ ...office, candidates: office.candidates.map(assignNewId) }),
		),
		registrationFields: document.registrationFields.map(assignNewId),
	};
}

export function findById<Item extends Identified>(items: Item[], id: string): Item | undefined {
	return items.find((item) => item.id === id);
}

/** Mutates `items`. */
export function removeById(items: Identified[], id: string): void {
	const index = items.findIndex((item) => item.id === id);
	if (index !== -1) {
		items.splice(index, 1);
	}
}

/** Mutates `items`. */
export function moveItem(items: unknown[], fromIndex: number, toIndex: number): void {
	items.splice(toIndex, 0, ...items.splice(fromIndex, 1));
}

export function listCandidates(document: DraftDocument): LocalCandidate[] {
	return document.offices.flatMap((office) => office.candidates);
}

export function listPhotoNames(document: DraftDocument): string[] {
	return listCandidates(document).flatMap((candidate) => candidate.photoName ?? []);
}

/** Returns the office, candidate or registration field with this id. */
function findItem(document: DraftDocument, id: string): Identified | undefined {
	return findById<Identified>(
		[...document.offices, ...listCandidates(document), ...document.registrationFields],
		id,
	);
}

function getCheckedValue(document: DraftDocument, { subjectId, field }: LocalProblem): unknown {
	const item = findItem(document, subjectId);
	if (item) {
		return item;
	}
	if (field === 'localOpensAt' || field === 'localClosesAt') {
		return [document[field], document.timeZone].join();
	}
	return field === 'title' || field === 'offices' || field === 'quorum' ? document[field] : null;
}

/** Keeps the problems whose subject an edit left alone. Unedited items keep their identity. */
export function filterRemainingProblems(
	problems: LocalProblem[],
	before: DraftDocument,
	after: DraftDocument,
): LocalProblem[] {
	return problems.filter(
		(problem) => getCheckedValue(before, problem) === getCheckedValue(after, problem),
	);
}
