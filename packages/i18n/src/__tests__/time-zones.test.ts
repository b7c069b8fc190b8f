import { createI18n, findCountryName, findTimeZoneCity, formatUtcOffset } from '..';

const i18n = createI18n('en');

test.each([
	{ language: 'pl', timeZone: 'Europe/Warsaw', expected: 'Warszawa' },
	{ language: 'pl', timeZone: 'Europe/Kiev', expected: 'Kijów' },
	{ language: 'de', timeZone: 'America/Sao_Paulo', expected: 'São Paulo' },
	{ language: 'de', timeZone: 'America/New_York', expected: 'New York' },
	{ language: 'en', timeZone: 'Japan', expected: 'Tokyo' },
	{ language: 'fr', timeZone: 'UTC', expected: null },
	{ language: 'fr', timeZone: 'Etc/GMT+5', expected: null },
] as const)(
	'the city of $timeZone in $language is $expected',
	({ language, timeZone, expected }) => {
		expect(findTimeZoneCity(i18n, language, timeZone)).toBe(expected);
	},
);

test.each([
	{ countryCode: 'PL', expected: 'Polen' },
	{ countryCode: 'PT', expected: 'Portugal' },
])('the country $countryCode in German is $expected', ({ countryCode, expected }) => {
	expect(findCountryName('de', countryCode)).toBe(expected);
});

test.each([
	{ timeZone: 'Asia/Kolkata', expected: 'UTC+05:30' },
	{ timeZone: 'America/St_Johns', expected: 'UTC−03:30' },
	{ timeZone: 'Europe/London', expected: 'UTC' },
])('the offset of $timeZone in January is $expected', ({ timeZone, expected }) => {
	expect(formatUtcOffset(Date.parse('2027-01-10T12:00:00Z'), timeZone)).toBe(expected);
});
