/** Each language's name in that language. */
export const LANGUAGE_NAMES = {
	en: 'English',
	fr: 'Français',
	es: 'Español',
	de: 'Deutsch',
	it: 'Italiano',
	pt: 'Português',
	nl: 'Nederlands',
	pl: 'Polski',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** Returns the first supported language among the BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
	const preferredLanguages = languageTags.map((tag) => tag.toLowerCase().split('-')[0]);
	return (
		(preferredLanguages.find((code) => LANGUAGES.includes(code as Language)) as
			Language | undefined) ?? 'en'
	);
}
