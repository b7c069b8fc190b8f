import type { InitOptions } from 'i18next';
import type { Namespaces } from './namespaces';

declare module 'i18next' {
	interface CustomTypeOptions {
		defaultNS: 'common';
		resources: Namespaces;
	}
}

export const I18N_OPTIONS: InitOptions = {
	fallbackLng: 'en',
	defaultNS: 'common',
	initAsync: false,
	// React escapes text itself.
	interpolation: { escapeValue: false },
};
