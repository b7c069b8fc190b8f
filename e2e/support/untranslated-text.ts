import type { Language } from '@tallyseal/i18n';
import { i18n } from './i18n';

const PLACEHOLDER = /\{\{.*?\}\}/g;
/** A template with fewer letters, such as "{{count}} of {{total}}", would also match users' text. */
const MIN_TEMPLATE_LETTER_COUNT = 10;

function collectStrings(tree: object): string[] {
	return Object.values(tree).flatMap((value: string | object) =>
		typeof value === 'string' ? [value] : collectStrings(value),
	);
}

function countLetters(template: string): number {
	return template.replace(PLACEHOLDER, '').replace(/\P{L}/gu, '').length;
}

function buildTemplatePattern(template: string): string {
	const literals = template.split(PLACEHOLDER);
	return literals.map((literal) => literal.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')).join('.+');
}

/** Builds a pattern that matches a whole resource string of `language`, with any values. */
function buildResourcePattern(language: Language): RegExp {
	// A language omits the cities whose name equals the English one.
	const alternatives = collectStrings({ ...i18n.getDataByLanguage(language), cities: {} })
		.filter((text) => !text.includes('{{') || countLetters(text) >= MIN_TEMPLATE_LETTER_COUNT)
		.map(buildTemplatePattern);
	return new RegExp(`^(?:${alternatives.join('|')})$`);
}

const patternCache = new Map<Language, RegExp>();

function isResourceString(text: string, language: Language): boolean {
	if (!patternCache.has(language)) patternCache.set(language, buildResourcePattern(language));
	return patternCache.get(language)!.test(text);
}

/** Whether `text` is an English resource string that is not also one of `language`. */
export function isUntranslated(text: string, language: Language): boolean {
	return isResourceString(text, 'en') && !isResourceString(text, language);
}
