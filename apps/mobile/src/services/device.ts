export interface Clipboard {
	getText: () => Promise<string>;
	setText: (text: string) => Promise<void>;
}

export interface Connectivity {
	/** Calls `listener` at once and on each change. Returns the function that unsubscribes. */
	subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export interface DeviceLocale {
	/** BCP 47 tags in the user's order of preference. */
	getLanguageTags: () => string[];
	/** An IANA time zone name. */
	getTimeZone: () => string;
}

export interface ScreenPrivacy {
	/**
	 * Hides the app's content in the app switcher until the returned function is called. Calls
	 * nest: the content stays hidden until each one is released. Android also blocks screenshots
	 * meanwhile; iOS hides every screen in any case.
	 */
	hideInAppSwitcher: () => () => void;
}
