import { createInstance, type i18n } from 'i18next';
import type { Language } from './languages';
import { type Namespaces, RESOURCES } from './resources';

declare module 'i18next' {
	interface CustomTypeOptions {
		defaultNS: 'common';
		resources: Namespaces;
	}
}

export function createI18n(language: Language): i18n {
	const instance = createInstance();
	void instance.init({
		lng: language,
		fallbackLng: 'en',
		defaultNS: 'common',
		resources: RESOURCES,
		initAsync: false,
		// React escapes text itself.
		interpolation: { escapeValue: false },
	});
	return instance;
}
