import { type Language, selectLanguage } from '@tallyseal/i18n';
import { readStoredValue, storeValue } from './browser-storage';

const LANGUAGE_KEY = 'language';

/** Returns the language that the visitor picked before, or else the browser's. */
export function getInitialLanguage(): Language {
	return selectLanguage([readStoredValue(LANGUAGE_KEY) ?? '', ...navigator.languages]);
}

export function storeLanguage(language: string): void {
	storeValue(LANGUAGE_KEY, language);
}
