import countryNames from './cldr/countries.json';
import type { Language } from './languages';

const COUNTRY_NAMES: Record<Language, Partial<Record<string, string>>> = countryNames;

/** Returns CLDR's name for an ISO 3166 `countryCode`. */
export function findCountryName(language: Language, countryCode: string): string | undefined {
	return COUNTRY_NAMES[language][countryCode] ?? COUNTRY_NAMES.en[countryCode];
}
