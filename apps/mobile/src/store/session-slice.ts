import { createSlice } from '@reduxjs/toolkit';

export type Role = 'organiser' | 'board' | 'observer';

interface SessionState {
	isRestored: boolean;
	token: string | null;
	role: Role | null;
}

const initialState: SessionState = { isRestored: true, token: null, role: null };

export const sessionSlice = createSlice({
	name: 'session',
	initialState,
	reducers: {},
	selectors: {
		selectIsSessionRestored: (state) => state.isRestored,
		selectSessionToken: (state) => state.token,
		/** Null until a verified account belongs to an organisation. */
		selectRole: (state) => state.role,
	},
});

export const { selectIsSessionRestored, selectRole, selectSessionToken } = sessionSlice.selectors;
