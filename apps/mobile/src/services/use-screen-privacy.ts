import { useEffect } from 'react';

import { useServices } from './ServicesProvider';

/** Hides the app's content in the app switcher while the calling component is mounted. */
export function useScreenPrivacy(): void {
	const { screenPrivacy } = useServices();
	useEffect(() => screenPrivacy.hideInAppSwitcher(), [screenPrivacy]);
}
