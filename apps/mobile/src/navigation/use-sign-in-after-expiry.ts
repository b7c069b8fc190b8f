import { useEffect } from 'react';
import { useAppSelector } from '../store';
import { selectHasSessionExpired } from '../store/session-slice';
import { navigationRef } from './navigation-ref';

/** Opens Sign in when the session expires, below any public screen that is open, such as a ballot. */
export function useSignInAfterExpiry(): void {
	const hasSessionExpired = useAppSelector(selectHasSessionExpired);
	useEffect(() => {
		const rootState = hasSessionExpired ? navigationRef.getRootState() : undefined;
		if (rootState) {
			const signInRoute = { key: 'SignIn-after-expiry', name: 'SignIn' };
			const routes = [...rootState.routes.slice(0, 1), signInRoute, ...rootState.routes.slice(1)];
			navigationRef.resetRoot({ ...rootState, routes, index: routes.length - 1 });
		}
	}, [hasSessionExpired]);
}
