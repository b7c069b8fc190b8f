import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../languages';

const CATALOGUE_DIRECTORIES = {
	app: path.join(__dirname, '../locales'),
	server: path.join(__dirname, '../../../../server/src/tallyseal/locales'),
};
// Excludes `_few` and `_many`, which in English end error codes such as `too_many`.
const ENGLISH_PLURAL_SUFFIX = /_(one|other)$/;
const MARKUP = /\{\{.*?\}\}|<\/?\w+\/?>|\$t\(.*?\)/g;

function flattenStrings(tree: object, prefix: string): [string, string][] {
	return Object.entries(tree).flatMap(([name, value]: [string, string | object]) =>
		typeof value === 'string'
			? [[`${prefix}.${name}`, value]]
			: flattenStrings(value, `${prefix}.${name}`),
	);
}

function loadStrings(directory: string, language: string): Map<string, string> {
	const fileNames = readdirSync(path.join(directory, language)).filter((name) =>
		name.endsWith('.json'),
	);
	return new Map(
		fileNames.flatMap((name) =>
			flattenStrings(
				JSON.parse(readFileSync(path.join(directory, language, name), 'utf8')),
				path.basename(name, '.json'),
			),
		),
	);
}

function listExpectedKeys(englishKeys: string[], language: string): Set<string> {
	const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
	return new Set(
		englishKeys.flatMap((key) =>
			ENGLISH_PLURAL_SUFFIX.test(key)
				? pluralCategories.map((category) => key.replace(ENGLISH_PLURAL_SUFFIX, `_${category}`))
				: [key],
		),
	);
}

/** Lists placeholders and tags. A singular may spell its count out, so the count is left out there. */
function listMarkup(key: string, text = ''): string {
	return [...new Set(text.match(MARKUP))]
		.filter((item) => !(key.endsWith('_one') && item.startsWith('{{count')))
		.sort()
		.join(' ');
}

describe.each(Object.entries(CATALOGUE_DIRECTORIES))('%s strings', (_name, directory) => {
	const english = loadStrings(directory, 'en');

	test.each(LANGUAGES)('%s has exactly the English keys, in all its plural forms', (language) => {
		const keys = new Set(loadStrings(directory, language).keys());
		const expectedKeys = listExpectedKeys([...english.keys()], language);

		expect({
			missing: [...expectedKeys].filter((key) => !keys.has(key)),
			unexpected: [...keys].filter((key) => !expectedKeys.has(key)),
		}).toEqual({ missing: [], unexpected: [] });
	});

	test.each(LANGUAGES.filter((language) => language !== 'en'))(
		'%s keeps every placeholder and tag',
		(language) => {
			const differingKeys = [...loadStrings(directory, language)]
				.filter(([key, text]) => {
					const englishText =
						english.get(key) ?? english.get(key.replace(/_(few|many)$/, '_other'));
					return listMarkup(key, text) !== listMarkup(key, englishText);
				})
				.map(([key]) => key);

			expect(differingKeys).toEqual([]);
		},
	);
});
