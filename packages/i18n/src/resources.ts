import type { Language } from './languages';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { nl } from './locales/nl';
import { pl } from './locales/pl';
import { pt } from './locales/pt';
import { buildNamespaces } from './namespaces';

export const RESOURCES: Record<Language, Record<string, object>> = {
	en: buildNamespaces(en),
	fr: buildNamespaces(fr),
	es: buildNamespaces(es),
	de: buildNamespaces(de),
	it: buildNamespaces(it),
	pt: buildNamespaces(pt),
	nl: buildNamespaces(nl),
	pl: buildNamespaces(pl),
};
