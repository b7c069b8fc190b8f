import type { AccountSession } from '@tallyseal/api';
import { useCallback } from 'react';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useAppDispatch } from '../../store';
import { startSession } from './session-thunks';

/** Returns a function that signs in with `session` and goes to the account's first screen. */
export function useStartSession(): (session: AccountSession) => Promise<void> {
	const dispatch = useAppDispatch();
	const navigation = useRootNavigation();
	return useCallback(
		(session) => {
			// A public screen, such as that of a mailed link, would otherwise stay open.
			navigation.popToTop();
			return dispatch(startSession(session));
		},
		[dispatch, navigation],
	);
}
