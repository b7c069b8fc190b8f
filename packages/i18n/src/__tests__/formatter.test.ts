import { createFormatter, createI18n, selectLanguage } from '..';

const formatter = createFormatter(createI18n('en'), 'en');

test("a zoned time is shown in the election's time zone", () => {
	expect(formatter.formatZonedTime('2027-03-28T16:00:00Z', 'America/New_York')).toBe(
		'Sun 28 March, 12:00 New York time',
	);
});

test("a zoned time names the city in the formatter's language", () => {
	const germanFormatter = createFormatter(createI18n('de'), 'de');

	expect(germanFormatter.formatZonedTime('2027-03-28T16:00:00Z', 'Europe/Vienna', 'time')).toBe(
		'18:00 (Ortszeit Wien)',
	);
});

test('French puts no preposition before the city, which could need elision', () => {
	const { formatZonedTime } = createFormatter(createI18n('fr'), 'fr');

	expect(formatZonedTime('2027-03-28T16:00:00Z', 'Europe/Amsterdam', 'time')).toBe(
		'18:00 (fuseau\u00a0: Amsterdam)',
	);
});

test.each([
	{ timeZone: 'UTC', expected: '16:00 UTC' },
	{ timeZone: 'Etc/GMT+5', expected: '11:00 UTC−05:00' },
])('a time in $timeZone, which has no city, is "$expected"', ({ timeZone, expected }) => {
	expect(formatter.formatZonedTime('2027-03-28T16:00:00Z', timeZone, 'time')).toBe(expected);
});

test('a duration is spelled out to the minute', () => {
	expect(formatter.formatDuration(((4 * 24 + 11) * 60 + 5) * 60_000)).toBe(
		'4 days 11 hours 5 minutes',
	);
});

test('a Polish duration keeps the number 1', () => {
	expect(createFormatter(createI18n('pl'), 'pl').formatDuration(25 * 3_600_000)).toBe(
		'1 dzień 1 godz.',
	);
});

test('a percentage of an empty total is zero', () => {
	expect(formatter.formatPercent(0, 0)).toBe('0%');
});

test.each([
	{ languageTags: ['sv-SE', 'de-AT', 'en'], expected: 'de' },
	{ languageTags: ['PT-br'], expected: 'pt' },
	{ languageTags: ['ja'], expected: 'en' },
])('$languageTags selects $expected', ({ languageTags, expected }) => {
	expect(selectLanguage(languageTags)).toBe(expected);
});
