import { createSlice } from '@reduxjs/toolkit';
import type { OrganisationDetails } from '@tallyseal/api';
import { accountDraftsRemoved } from './drafts-slice';
import { sessionStarted } from './session-slice';

/**
 * The organisation of each account's drafts, by account id. It is stored with the drafts, because
 * the keychain can lose the session that also names it.
 */
const initialState: Partial<Record<string, OrganisationDetails>> = {};

export const draftOrganisationsSlice = createSlice({
	name: 'draftOrganisations',
	initialState,
	reducers: {},
	extraReducers: (builder) => {
		builder
			.addCase(sessionStarted, (state, { payload: { account } }) => {
				if (account.organisation && account.role === 'organiser') {
					state[account.id] = account.organisation;
				}
			})
			.addCase(accountDraftsRemoved, (state, { payload: accountId }) => {
				delete state[accountId];
			});
	},
	selectors: { selectDraftOrganisation: (state, accountId: string) => state[accountId] },
});

export const { selectDraftOrganisation } = draftOrganisationsSlice.selectors;
