import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
	DraftCandidate,
	DraftOffice,
	DraftProblem,
	ElectionDraft,
	RequestError,
	SavedDraft,
} from '@tallyseal/api';
import type { RootState } from './root-reducer';
import { selectAccount } from './session-slice';

export interface LocalCandidate extends DraftCandidate {
	/** A photo on this phone that replaces `photoHash` once it is uploaded. */
	photoName?: string;
}

export interface LocalOffice extends DraftOffice {
	candidates: LocalCandidate[];
}

export interface DraftDocument extends ElectionDraft {
	offices: LocalOffice[];
}

/** A problem that Publish found, or a photo that the server refused. */
export interface LocalProblem extends Pick<RequestError, 'code' | 'params'> {
	subjectId: string;
	field: DraftProblem['field'] | 'photo';
}

/** What happened on the server while this phone held unsynced edits. */
export type ConflictKind = 'changed' | 'published' | 'deleted';

/** A save whose reply has not arrived, so the server may or may not have applied it. */
export interface PendingSave {
	document: DraftDocument;
	editCount: number;
}

export interface LocalDraft {
	id: string;
	document: DraftDocument;
	/** The server's revision that `document` derives from; 0 if the server has none. */
	baseRevision: number;
	/** Edits that the server has not acknowledged. */
	unsyncedEditCount: number;
	pendingSave: PendingSave | null;
	editedAt: string;
	problems: LocalProblem[];
	conflict: ConflictKind | null;
	syncError: RequestError | null;
}

type DraftsById = Partial<Record<string, LocalDraft>>;

/** By account id: drafts outlive an expired session, and never show to another account. */
type DraftsState = Partial<Record<string, DraftsById>>;

export interface DraftKey {
	accountId: string;
	id: string;
}

type DraftAction<Payload = unknown> = PayloadAction<DraftKey & Payload>;

const initialState: DraftsState = {};
const NO_DRAFTS: DraftsById = {};

export function createLocalDraft(
	id: string,
	document: DraftDocument,
	editedAt: string,
): LocalDraft {
	return {
		id,
		document,
		baseRevision: 0,
		unsyncedEditCount: 0,
		pendingSave: null,
		editedAt,
		problems: [],
		conflict: null,
		syncError: null,
	};
}

export const draftsSlice = createSlice({
	name: 'drafts',
	initialState,
	reducers: {
		draftCreated(state, { payload }: PayloadAction<{ accountId: string; draft: LocalDraft }>) {
			(state[payload.accountId] ??= {})[payload.draft.id] = payload.draft;
		},
		/** Stores the server's copy, unless the local one has unsynced edits or is as recent. */
		draftReceived(state, { payload }: PayloadAction<{ accountId: string; saved: SavedDraft }>) {
			const { id, draft, revision, editedAt } = payload.saved;
			const drafts = (state[payload.accountId] ??= {});
			const local = drafts[id];
			if (!local || (local.unsyncedEditCount === 0 && local.baseRevision < revision)) {
				drafts[id] = { ...createLocalDraft(id, draft, editedAt), baseRevision: revision };
			}
		},
		draftUpdated(state, { payload }: DraftAction<{ changes: Partial<LocalDraft> }>) {
			Object.assign(state[payload.accountId]?.[payload.id] ?? {}, payload.changes);
		},
		/** Edits made while the request was in flight stay unsynced. */
		draftSynced(state, { payload }: DraftAction<{ revision: number; sentEditCount: number }>) {
			const local = state[payload.accountId]?.[payload.id];
			if (local) {
				local.baseRevision = payload.revision;
				local.unsyncedEditCount -= payload.sentEditCount;
				local.pendingSave = null;
				local.conflict = null;
				local.syncError = null;
			}
		},
		draftRemoved(state, { payload }: DraftAction) {
			delete state[payload.accountId]?.[payload.id];
		},
		accountDraftsRemoved(state, { payload: accountId }: PayloadAction<string>) {
			delete state[accountId];
		},
	},
});

export const {
	accountDraftsRemoved,
	draftCreated,
	draftReceived,
	draftRemoved,
	draftSynced,
	draftUpdated,
} = draftsSlice.actions;

function selectDraftsById(state: RootState): DraftsById {
	const account = selectAccount(state);
	return (account && state.drafts[account.id]) ?? NO_DRAFTS;
}

export function selectLocalDraft(state: RootState, id: string): LocalDraft | undefined {
	return selectDraftsById(state)[id];
}

function listDrafts(drafts: DraftsById): LocalDraft[] {
	return Object.values(drafts).filter((draft) => draft !== undefined);
}

export const selectLocalDrafts: (state: RootState) => LocalDraft[] = createSelector(
	selectDraftsById,
	listDrafts,
);

/** Unlike `selectLocalDrafts`, this needs no session and is not memoised. */
export function selectAccountDrafts(state: RootState, accountId: string): LocalDraft[] {
	return listDrafts(state.drafts[accountId] ?? NO_DRAFTS);
}

export function selectUnsyncedDraftCount(state: RootState): number {
	return selectLocalDrafts(state).filter((draft) => draft.unsyncedEditCount > 0).length;
}
