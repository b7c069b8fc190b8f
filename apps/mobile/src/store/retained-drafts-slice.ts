import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OrganisationDetails } from '@tallyseal/api';
import { type LocalDraft, selectUnsyncedDraftCount } from './drafts-slice';
import type { RootState } from './root-reducer';
import { selectAccount } from './session-slice';

/** Unsynced drafts of an organisation that their account can no longer write to. */
export interface RetainedDraftGroup {
	organisation: OrganisationDetails;
	drafts: LocalDraft[];
}

/** By account id. */
type RetainedDraftsState = Partial<Record<string, RetainedDraftGroup[]>>;

const initialState: RetainedDraftsState = {};
const NO_GROUPS: RetainedDraftGroup[] = [];

export const retainedDraftsSlice = createSlice({
	name: 'retainedDrafts',
	initialState,
	reducers: {
		draftsRetained(
			state,
			{ payload }: PayloadAction<{ accountId: string; group: RetainedDraftGroup }>,
		) {
			(state[payload.accountId] ??= []).push(payload.group);
		},
		retainedDraftsRemoved(
			state,
			{ payload }: PayloadAction<{ accountId: string; organisationId: string }>,
		) {
			state[payload.accountId] = state[payload.accountId]?.filter(
				({ organisation }) => organisation.id !== payload.organisationId,
			);
		},
	},
});

export const { draftsRetained, retainedDraftsRemoved } = retainedDraftsSlice.actions;

export function selectRetainedDraftGroups(state: RootState): RetainedDraftGroup[] {
	const account = selectAccount(state);
	return (account && state.retainedDrafts[account.id]) ?? NO_GROUPS;
}

/** Counts the signed-in account's drafts, retained or not, with edits that the server lacks. */
export function selectLocalOnlyDraftCount(state: RootState): number {
	const retainedDrafts = selectRetainedDraftGroups(state).flatMap(({ drafts }) => drafts);
	return selectUnsyncedDraftCount(state) + retainedDrafts.length;
}
