import type {} from './screenshot-hook-types';
import { navigationRef } from '../../apps/mobile/src/navigation/navigation-ref';
import { ROUTES } from '../../apps/mobile/src/navigation/routes';
import type { AppStore } from '../../apps/mobile/src/store';
import { languageSelected } from '../../apps/mobile/src/store/language-slice';

/** Exposes the route and the language to e2e/support/screenshot.ts. */
export function installScreenshotHook(store: AppStore): void {
	window.screenshotHook = {
		routeNames: Object.keys(ROUTES),
		getRouteName: () =>
			navigationRef.isReady() ? navigationRef.getRootState()?.routes.at(-1)?.name : undefined,
		setLanguage: (language) => void store.dispatch(languageSelected(language)),
	};
}
