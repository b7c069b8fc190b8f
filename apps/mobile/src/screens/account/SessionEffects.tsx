import { invalidateServerData, useGetAccountQuery } from '@tallyseal/api';
import { type ReactElement, useEffect } from 'react';
import { useServices } from '../../services';
import { useAppDispatch, useAppSelector } from '../../store';
import {
	selectIsSessionRestored,
	selectRole,
	selectSessionToken,
	selectStoredSession,
	sessionRestored,
} from '../../store/session-slice';
import { LiveUpdates } from './LiveUpdates';
import { readStoredSession, writeStoredSession } from './session-keychain';
import { refreshAccount } from './session-thunks';

function useKeychainSync(): void {
	const dispatch = useAppDispatch();
	const { keychain } = useServices();
	const isRestored = useAppSelector(selectIsSessionRestored);
	const storedSession = useAppSelector(selectStoredSession);

	useEffect(() => {
		// An unreadable keychain must not block startup; voters need no session.
		void readStoredSession(keychain)
			.catch(() => null)
			.then((session) => dispatch(sessionRestored(session)));
	}, [dispatch, keychain]);

	useEffect(() => {
		if (isRestored) {
			void writeStoredSession(keychain, storedSession);
		}
	}, [isRestored, keychain, storedSession]);
}

function AccountSync(): null {
	const dispatch = useAppDispatch();
	const { currentData: account, isFetching, isSuccess } = useGetAccountQuery();
	useEffect(() => {
		if (account && isSuccess && !isFetching) {
			void dispatch(refreshAccount(account));
		}
	}, [account, dispatch, isFetching, isSuccess]);
	return null;
}

/** Keeps the session in the keychain and synchronised with the server. */
export function SessionEffects(): ReactElement | null {
	useKeychainSync();
	const dispatch = useAppDispatch();
	const token = useAppSelector(selectSessionToken);
	const role = useAppSelector(selectRole);

	useEffect(() => {
		// The signed-in screens have unmounted by now, so this drops their cached data.
		if (role === null) {
			dispatch(invalidateServerData());
		}
	}, [dispatch, role, token]);

	return token === null ? null : (
		<>
			<AccountSync />
			{role !== null && <LiveUpdates token={token} />}
		</>
	);
}
