import { QueryStatus } from '@reduxjs/toolkit/query';

import type { ScreenLocation } from './screenshot-hook-types';
import { TAB_ICONS } from '../../apps/mobile/src/navigation/ConsoleTabs';
import { navigationRef } from '../../apps/mobile/src/navigation/navigation-ref';
import { ROUTES } from '../../apps/mobile/src/navigation/routes';
import type { AppStore } from '../../apps/mobile/src/store';
import { languageSelected } from '../../apps/mobile/src/store/language-slice';

const TAB_NAMES = Object.keys(TAB_ICONS);

function resetToRoute({ name, params }: ScreenLocation): void {
	const route = TAB_NAMES.includes(name)
		? { name: 'Console', params: { screen: name, params } }
		: { name, params };
	navigationRef.resetRoot({ routes: [route] });
}

/** Exposes the navigator and the store to e2e/support/screenshot.ts. */
export function installScreenshotHook(store: AppStore): void {
	window.screenshotHook = {
		routeNames: [...Object.keys(ROUTES).filter((name) => name !== 'Console'), ...TAB_NAMES],
		getCurrentRoute: () => (navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined),
		getRootRouteName: () =>
			navigationRef.isReady() ? navigationRef.getRootState()?.routes.at(-1)?.name : undefined,
		resetToRoute,
		hasPendingQuery: () =>
			Object.values(store.getState().api.queries).some(
				(query) => query?.status === QueryStatus.pending,
			),
		serializeState: () => JSON.stringify(store.getState()),
		setLanguage: (language) => void store.dispatch(languageSelected(language)),
	};
}
