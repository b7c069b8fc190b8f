import { type AccountDetails, type AccountSession, invalidateServerData } from '@tallyseal/api';
import type { AppThunk } from '../../store';
import { selectStoredSession, sessionStarted, signedOut } from '../../store/session-slice';
import { discardAccountDrafts } from '../editor/draft-sync';

/** Clears the session and the organisation's data. Key shares and receipts stay. */
export function signOut(): AppThunk {
	return async (dispatch, _getState, { services, flushStorage }) => {
		const draftRemoval = dispatch(discardAccountDrafts());
		dispatch(signedOut());
		await Promise.all([draftRemoval, flushStorage(), services.files.clearCache()]);
	};
}

/** Starts `session`. Another account's drafts stay on the phone, hidden until it signs in again. */
export function startSession(session: AccountSession): AppThunk {
	return async (dispatch, getState, { services }) => {
		const previous = selectStoredSession(getState());
		const isAnotherAccount =
			previous.account !== null && previous.account.id !== session.account.id;
		if (isAnotherAccount) {
			dispatch(signedOut());
		}
		// The stored account comes first: it may have left its organisation while it had no session.
		const account = isAnotherAccount ? session.account : (previous.account ?? session.account);
		dispatch(sessionStarted({ token: session.token, account }));
		const accountRefresh = dispatch(refreshAccount(session.account));
		if (session.token !== previous.token) {
			dispatch(invalidateServerData());
		}
		await accountRefresh;
		if (isAnotherAccount) {
			await services.files.clearCache();
		}
	};
}

/** Applies the server's view of the signed-in account, which may have left its organisation. */
export function refreshAccount(account: AccountDetails): AppThunk {
	return async (dispatch, getState) => {
		const { token, account: previous } = selectStoredSession(getState());
		if (token === null || previous?.id !== account.id || previous === account) {
			return;
		}
		const hasLeft =
			previous.organisation !== null && previous.organisation.id !== account.organisation?.id;
		const cleanup = hasLeft ? dispatch(signOut()) : undefined;
		dispatch(sessionStarted({ token, account }));
		await cleanup;
	};
}
