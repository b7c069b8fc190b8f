import { StackActions } from '@react-navigation/native';
import { parseAppLink } from '@tallyseal/api';
import { useCallback, useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { getLinkTarget, type LinkTarget } from './link-target';
import { navigationRef } from './navigation-ref';

/**
 * Opens the links that the system hands to the app. React Navigation's own linking drops the URL
 * fragment, which carries the secrets. A link to a route that needs a session waits for sign-in.
 *
 * @returns The callback to run whenever the navigator's routes may have changed.
 */
export function useIncomingLinks(): () => void {
	const pendingTarget = useRef<LinkTarget | null>(null);

	const openPendingTarget = useCallback(() => {
		const target = pendingTarget.current;
		if (
			target &&
			navigationRef.isReady() &&
			navigationRef.getRootState()?.routeNames.includes(target.name)
		) {
			pendingTarget.current = null;
			navigationRef.dispatch(StackActions.push(target.name, target.params));
		}
	}, []);

	useEffect(() => {
		const openUrl = (url: string | null): void => {
			const link = url ? parseAppLink(url) : null;
			pendingTarget.current = link && getLinkTarget(link);
			openPendingTarget();
		};
		void Linking.getInitialURL().then(openUrl);
		const subscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
		return () => subscription.remove();
	}, [openPendingTarget]);

	return openPendingTarget;
}
