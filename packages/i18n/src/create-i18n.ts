import { createInstance, type i18n } from 'i18next';
import type { Language } from './languages';
import { I18N_OPTIONS } from './options';
import { RESOURCES } from './resources';

/** Creates an instance with every language bundled. The web pages use `loadI18n` instead. */
export function createI18n(language: Language): i18n {
	const instance = createInstance();
	void instance.init({ ...I18N_OPTIONS, lng: language, resources: RESOURCES });
	return instance;
}
