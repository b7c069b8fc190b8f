import { type BackendModule, createInstance, type i18n } from 'i18next';
import type { Language } from './languages';
import { en } from './locales/en';
import { buildNamespaces } from './namespaces';
import { I18N_OPTIONS } from './options';

type LazyLanguage = Exclude<Language, 'en'>;

const LOADERS: Record<LazyLanguage, () => Promise<Record<string, object>>> = {
	fr: async () => (await import('./locales/fr')).fr,
	es: async () => (await import('./locales/es')).es,
	de: async () => (await import('./locales/de')).de,
	it: async () => (await import('./locales/it')).it,
	pt: async () => (await import('./locales/pt')).pt,
	nl: async () => (await import('./locales/nl')).nl,
	pl: async () => (await import('./locales/pl')).pl,
};

const importBackend: BackendModule = {
	type: 'backend',
	init: () => undefined,
	read: (language, namespace, callback) => {
		LOADERS[language as LazyLanguage]().then(
			(features) => callback(null, buildNamespaces(features)[namespace]),
			(error: Error) => callback(error, false),
		);
	},
};

/**
 * Creates an instance that imports each language on first use, so that a bundler emits one chunk
 * per language. English is bundled, and is the fallback when an import fails.
 */
export async function loadI18n(language: Language): Promise<i18n> {
	const englishNamespaces = buildNamespaces(en);
	const instance = createInstance().use(importBackend);
	await instance.init({
		...I18N_OPTIONS,
		lng: language,
		ns: Object.keys(englishNamespaces),
		resources: { en: englishNamespaces },
		partialBundledLanguages: true,
	});
	return instance;
}
