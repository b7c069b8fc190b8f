import type { Language } from '@tallyseal/i18n';

export interface ScreenLocation {
	name: string;
	params?: object;
}

export interface ScreenshotHook {
	/** The routes of the root stack, with the console's tabs instead of the console. */
	routeNames: string[];
	/** Returns undefined until the navigator has mounted. */
	getCurrentRoute: () => ScreenLocation | undefined;
	/** Returns the top of the root stack, which contains the current route if that is nested. */
	getRootRouteName: () => string | undefined;
	/** Replaces the whole stack with a new instance of `route`. */
	resetToRoute: (route: ScreenLocation) => void;
	hasPendingQuery: () => boolean;
	/** Returns the Redux state, which includes the cached server data, as JSON. */
	serializeState: () => string;
	setLanguage: (language: Language) => void;
}

declare global {
	interface Window {
		/** Undefined on the public pages. */
		screenshotHook?: ScreenshotHook;
	}
}
