import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type AccountDetails, sessionRejected } from '@tallyseal/api';

export interface PendingSignUp {
	email: string;
	signUpToken: string;
}

/** The part of the state that is kept in the keychain. */
export interface StoredSession {
	token: string | null;
	/** Outlives an expired `token`, to tell whose data is on the phone. */
	account: AccountDetails | null;
	pendingSignUp: PendingSignUp | null;
}

interface SessionState {
	isRestored: boolean;
	/** True if the server ended the session since the app started. */
	hasExpired: boolean;
	stored: StoredSession;
}

const EMPTY_SESSION: StoredSession = { token: null, account: null, pendingSignUp: null };

const initialState: SessionState = { isRestored: false, hasExpired: false, stored: EMPTY_SESSION };

export const sessionSlice = createSlice({
	name: 'session',
	initialState,
	reducers: {
		sessionRestored(state, { payload }: PayloadAction<StoredSession | null>) {
			state.isRestored = true;
			state.stored = payload ?? EMPTY_SESSION;
		},
		signUpStarted(state, { payload }: PayloadAction<PendingSignUp>) {
			state.stored.pendingSignUp = payload;
		},
		sessionStarted(state, { payload }: PayloadAction<{ token: string; account: AccountDetails }>) {
			state.hasExpired = false;
			state.stored = { ...payload, pendingSignUp: null };
		},
		/** Also dispatched when the account's membership ends, and before another account signs in. */
		signedOut(state) {
			state.hasExpired = false;
			state.stored = EMPTY_SESSION;
		},
	},
	extraReducers: (builder) => {
		builder.addCase(sessionRejected, (state) => {
			state.hasExpired = true;
			state.stored.token = null;
		});
	},
	selectors: {
		selectIsSessionRestored: (state) => state.isRestored,
		selectHasSessionExpired: (state) => state.hasExpired,
		selectStoredSession: (state) => state.stored,
		selectSessionToken: ({ stored }) => stored.token,
		/** Null without a session. */
		selectAccount: ({ stored }) => (stored.token === null ? null : stored.account),
		/** Null until a verified account belongs to an organisation. */
		selectRole: ({ stored }) => (stored.token === null ? null : (stored.account?.role ?? null)),
	},
});

export const { sessionRestored, sessionStarted, signedOut, signUpStarted } = sessionSlice.actions;

export const {
	selectAccount,
	selectHasSessionExpired,
	selectIsSessionRestored,
	selectRole,
	selectSessionToken,
	selectStoredSession,
} = sessionSlice.selectors;
