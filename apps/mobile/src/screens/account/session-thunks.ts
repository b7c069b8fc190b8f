import { type AccountDetails, type AccountSession, invalidateServerData } from '@tallyseal/api';
import type { AppThunk } from '../../store';
import {
	selectSessionToken,
	selectStoredSession,
	sessionStarted,
	signedOut,
} from '../../store/session-slice';

/** Clears the session and the organisation's data. Key shares and receipts stay. */
export function signOut(): AppThunk {
	return async (dispatch, _getState, { services, flushStorage }) => {
		dispatch(signedOut());
		await Promise.all([flushStorage(), services.files.clearCache()]);
	};
}

/** Starts `session`, first clearing what another account or organisation left on the phone. */
export function startSession(session: AccountSession): AppThunk {
	return async (dispatch, getState) => {
		const { token: previousToken, account: previous } = selectStoredSession(getState());
		const hasForeignData =
			previous?.organisation &&
			(previous.id !== session.account.id ||
				previous.organisation.id !== session.account.organisation?.id);
		const cleanup = hasForeignData ? dispatch(signOut()) : undefined;
		dispatch(sessionStarted(session));
		if (session.token !== previousToken) {
			dispatch(invalidateServerData());
		}
		await cleanup;
	};
}

/** Applies the server's current view of the signed-in account. */
export function refreshAccount(account: AccountDetails): AppThunk {
	return async (dispatch, getState) => {
		const token = selectSessionToken(getState());
		if (token !== null && account.id === selectStoredSession(getState()).account?.id) {
			await dispatch(startSession({ token, account }));
		}
	};
}
