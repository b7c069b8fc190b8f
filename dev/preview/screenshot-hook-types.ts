import type { Language } from '@tallyseal/i18n';

export interface ScreenshotHook {
	routeNames: string[];
	/** Returns the name of the top route of the root stack. */
	getRouteName: () => string | undefined;
	setLanguage: (language: Language) => void;
}

declare global {
	interface Window {
		/** Undefined on the public pages. */
		screenshotHook?: ScreenshotHook;
	}
}
