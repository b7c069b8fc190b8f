import { resolveLocalTime, toLocalTime } from '../local-time';

test.each([
	{ timeZone: 'Europe/Paris', localTime: '2027-03-28T18:00:00', expected: '2027-03-28T16:00:00Z' },
	{ timeZone: 'Europe/Paris', localTime: '2027-03-28T01:59:00', expected: '2027-03-28T00:59:00Z' },
	{
		timeZone: 'Asia/Kathmandu',
		localTime: '2027-01-01T00:00:00',
		expected: '2026-12-31T18:15:00Z',
	},
	{
		timeZone: 'Pacific/Auckland',
		localTime: '2027-09-26T03:00:00',
		expected: '2027-09-25T14:00:00Z',
	},
])('$localTime in $timeZone is $expected, and back', ({ timeZone, localTime, expected }) => {
	expect(resolveLocalTime(localTime, timeZone)).toBe(Date.parse(expected));
	expect(toLocalTime(Date.parse(expected), timeZone)).toBe(localTime);
});

test('a time that the clocks skip has no instant', () => {
	expect(resolveLocalTime('2027-03-28T02:30:00', 'Europe/Paris')).toBeNull();
});

test('a time that occurs twice is its first occurrence', () => {
	expect(resolveLocalTime('2027-10-31T02:30:00', 'Europe/Paris')).toBe(
		Date.parse('2027-10-31T00:30:00Z'),
	);
});
