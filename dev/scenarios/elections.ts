import type { DraftField, DraftOffice, ElectionDraft, Motion, SavedDraft } from '@tallyseal/api';
import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { randomUUID } from 'node:crypto';
import type { ApiClient } from './api-client';

const HOUR_MS = 3_600_000;

export interface DraftOptions extends Partial<ElectionDraft> {
	/** Epoch milliseconds or a Date, cut to the second. By default an hour ago: open at once. */
	opensAt?: number | Date;
	/** By default in a day. */
	closesAt?: number | Date;
}

export interface PublishedDraft extends SavedDraft {
	configSeal: string;
}

/** Returns the wall-clock time of `instant` in `timeZone`, as the draft and extension routes take it. */
export function toLocalTime(instant: number | Date, timeZone = 'UTC'): string {
	return format(new TZDate(Number(instant), timeZone), "yyyy-MM-dd'T'HH:mm:ss");
}

/** Each candidate is a name, or a name with a statement or the hash of an uploaded photo. */
export function buildOffice(
	title: string,
	seats: number,
	candidates: (string | { name: string; statement?: string; photoHash?: string })[],
): DraftOffice {
	return {
		id: randomUUID(),
		title,
		seats,
		motion: null,
		candidates: candidates.map((candidate) => ({
			id: randomUUID(),
			statement: '',
			photoHash: null,
			...(typeof candidate === 'string' ? { name: candidate } : candidate),
		})),
	};
}

/** Builds a motion that needs at least two thirds of the yes and no votes, unless `rule` differs. */
export function buildMotion(title: string, text: string, rule: Partial<Motion> = {}): DraftOffice {
	return {
		...buildOffice(title, 1, []),
		motion: {
			text,
			numerator: 2,
			denominator: 3,
			comparison: 'at_least',
			base: 'yes_and_no',
			...rule,
		},
	};
}

export function buildField(label: string, overrides: Partial<DraftField> = {}): DraftField {
	return {
		id: randomUUID(),
		label,
		type: 'text',
		required: true,
		pattern: null,
		choices: [],
		...overrides,
	};
}

/** Builds a valid draft, by default with the office Chair and its candidates Ann Lee and Bob Ray. */
export function buildDraft({
	opensAt = Date.now() - HOUR_MS,
	closesAt = Date.now() + 24 * HOUR_MS,
	timeZone = 'UTC',
	...overrides
}: DraftOptions = {}): ElectionDraft {
	return {
		title: 'Annual Election',
		timeZone,
		localOpensAt: toLocalTime(opensAt, timeZone),
		localClosesAt: toLocalTime(closesAt, timeZone),
		allowWriteIns: false,
		allowSelfRegistration: true,
		randomCandidateOrder: false,
		quorum: null,
		offices: [buildOffice('Chair', 1, ['Ann Lee', 'Bob Ray'])],
		registrationFields: [],
		...overrides,
	};
}

export function createDraft(organiser: ApiClient, options?: DraftOptions): Promise<SavedDraft> {
	return organiser.saveDraft({
		electionId: randomUUID(),
		draftUpdate: { baseRevision: 0, draft: buildDraft(options) },
	});
}

/** Saves `changes` over the current revision of a draft. */
export async function editDraft(
	organiser: ApiClient,
	electionId: string,
	changes: Partial<ElectionDraft>,
): Promise<SavedDraft> {
	const { revision, draft } = await organiser.getDraft({ electionId });
	return organiser.saveDraft({
		electionId,
		draftUpdate: { baseRevision: revision, draft: { ...draft, ...changes } },
	});
}

export async function publishDraft(
	organiser: ApiClient,
	electionId: string,
): Promise<PublishedDraft> {
	const { revision } = await organiser.getDraft({ electionId });
	const { configSeal } = await organiser.publishElection({
		electionId,
		publicationRequest: { revision },
	});
	return { ...(await organiser.getDraft({ electionId })), configSeal };
}

/** Creates and publishes an election. Its offices and candidates keep the ids in `draft`. */
export async function createElection(
	organiser: ApiClient,
	options?: DraftOptions,
): Promise<PublishedDraft> {
	return publishDraft(organiser, (await createDraft(organiser, options)).id);
}

/** Uploads a JPEG, PNG or WebP file and returns its `photoHash`. */
export async function uploadPhoto(
	organiser: ApiClient,
	content: Uint8Array<ArrayBuffer>,
): Promise<string> {
	const body = new FormData();
	body.append('file', new Blob([content]), 'photo');
	return (await organiser.uploadPhoto({ bodyUploadPhoto: body as never })).photoHash;
}
