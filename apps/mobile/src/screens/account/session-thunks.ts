import {
	type AccountDetails,
	type AccountSession,
	api,
	invalidateServerData,
} from '@tallyseal/api';
import type { AppThunk } from '../../store';
import { selectStoredSession, sessionStarted, signedOut } from '../../store/session-slice';
import {
	deleteAccountDrafts,
	restoreDrafts,
	retainDrafts,
	retainDraftsOfFormerOrganisation,
} from './draft-retention';

/** Clears the session, the audit head and cached files. Key shares and receipts stay. */
function clearSession(): AppThunk {
	return async (dispatch, _getState, { services, flushStorage }) => {
		dispatch(signedOut());
		await Promise.all([flushStorage(), services.files.clearCache()]);
	};
}

/** Also deletes every draft of the account, so the caller must have the user's confirmation. */
export function signOut(accountId: string): AppThunk {
	return async (dispatch) => {
		await Promise.all([dispatch(deleteAccountDrafts(accountId)), dispatch(clearSession())]);
	};
}

function isSameMembership(first: AccountDetails, second: AccountDetails): boolean {
	return (
		first.id === second.id &&
		first.organisation?.id === second.organisation?.id &&
		first.role === second.role
	);
}

/** Stores `session`. If it ends the stored account's membership, unsynced drafts are retained. */
export function startSession(session: AccountSession): AppThunk {
	return async (dispatch, getState) => {
		const { token: previousToken, account: previousAccount } = selectStoredSession(getState());
		const hasMembershipEnded =
			previousAccount?.organisation && !isSameMembership(previousAccount, session.account);
		dispatch(retainDraftsOfFormerOrganisation(session.account));
		let cleanup: Promise<void> | undefined;
		if (hasMembershipEnded) {
			dispatch(retainDrafts(previousAccount));
			cleanup = dispatch(clearSession());
		}
		dispatch(restoreDrafts(session.account));
		dispatch(sessionStarted(session));
		if (session.token !== previousToken || hasMembershipEnded) {
			dispatch(invalidateServerData());
		}
		await cleanup;
	};
}

/** Applies the server's view of the signed-in account, which may have left its organisation. */
export function refreshAccount(account: AccountDetails): AppThunk {
	return async (dispatch, getState) => {
		const { token, account: storedAccount } = selectStoredSession(getState());
		if (token !== null && storedAccount?.id === account.id && storedAccount !== account) {
			await dispatch(startSession({ token, account }));
		}
	};
}

/** Requests the signed-in account and applies it. Rejects with the request's error. */
export function fetchAccount(): AppThunk {
	return async (dispatch) => {
		const { data, error } = await dispatch(
			api.endpoints.getAccount.initiate(undefined, { subscribe: false, forceRefetch: true }),
		);
		if (error || !data) {
			throw error as Error;
		}
		await dispatch(refreshAccount(data));
	};
}
