import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ChainHead } from '@tallyseal/api';
import { signedOut } from './session-slice';

/** `head` is the last entry of the audit chain that this phone saw verified. */
const initialState: { head: ChainHead | null } = { head: null };

export const auditHeadSlice = createSlice({
	name: 'auditHead',
	initialState,
	reducers: {
		auditHeadVerified(state, { payload }: PayloadAction<ChainHead>) {
			state.head = payload;
		},
	},
	extraReducers: (builder) => {
		builder.addCase(signedOut, () => initialState);
	},
	selectors: { selectAuditHead: (state) => state.head },
});

export const { auditHeadVerified } = auditHeadSlice.actions;
export const { selectAuditHead } = auditHeadSlice.selectors;
