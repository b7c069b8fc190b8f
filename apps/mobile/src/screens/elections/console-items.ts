import type { ElectionSummary } from '@tallyseal/api';
import type { LocalDraft } from '../../store/drafts-slice';
import { isNewAndUnedited } from '../editor/draft-edits';
import { isCertifiedWithoutQuorum, isPublished, type Published } from './election-state';

export interface DraftItem extends Pick<
	ElectionSummary,
	'id' | 'title' | 'editedAt' | 'officeCount' | 'motionCount'
> {
	state: 'draft';
	syncStatus?: 'unsynced' | 'conflict';
}

export type PublishedItem = Published<ElectionSummary>;

export type ConsoleItem = DraftItem | PublishedItem;

const GROUPS = [
	'open',
	'closed',
	'published',
	'draft',
	'tallied',
	'certified',
	'quorumMissed',
	'cancelled',
] as const;

/** The heading under which the Console lists `item`. */
export function getConsoleGroup(item: ConsoleItem): (typeof GROUPS)[number] {
	return item.state !== 'draft' && isCertifiedWithoutQuorum(item) ? 'quorumMissed' : item.state;
}

function buildDraftItem({
	id,
	document,
	editedAt,
	conflict,
	unsyncedEditCount,
}: LocalDraft): DraftItem {
	const motionCount = document.offices.filter(({ motion }) => motion).length;
	const unsyncedStatus = unsyncedEditCount > 0 ? 'unsynced' : undefined;
	return {
		id,
		state: 'draft',
		title: document.title,
		editedAt,
		officeCount: document.offices.length - motionCount,
		motionCount,
		syncStatus: conflict ? 'conflict' : unsyncedStatus,
	};
}

/**
 * Merges the drafts on this phone into the server's list, in the order of `GROUPS`. Unsynced edits
 * of an election that was published meanwhile stay listed as a draft, beside that election.
 */
export function listConsoleItems(
	summaries: ElectionSummary[],
	localDrafts: LocalDraft[],
): ConsoleItem[] {
	const published = summaries.filter(isPublished);
	const draftsById = new Map<string, DraftItem>();
	for (const summary of summaries.filter(({ state }) => state === 'draft')) {
		draftsById.set(summary.id, { ...summary, state: 'draft' });
	}
	for (const local of localDrafts) {
		const isObsolete = local.unsyncedEditCount === 0 && published.some(({ id }) => id === local.id);
		if (!isObsolete && !isNewAndUnedited(local)) {
			draftsById.set(local.id, buildDraftItem(local));
		}
	}
	const drafts = [...draftsById.values()].sort(
		(first, second) => Date.parse(second.editedAt) - Date.parse(first.editedAt),
	);
	const items = [...published, ...drafts];
	return GROUPS.flatMap((group) => items.filter((item) => getConsoleGroup(item) === group));
}
