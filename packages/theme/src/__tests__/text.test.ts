import { getInitials, splitIntoGroups } from '..';

test.each([
	{ name: 'Ann Lee', expected: 'AL' },
	{ name: '  jan van der Berg ', expected: 'JB' },
	{ name: 'Łukasz Żółć', expected: 'ŁŻ' },
	{ name: 'E\u0301mile', expected: 'É' },
	{ name: '', expected: '' },
])('the initials of "$name" are "$expected"', ({ name, expected }) => {
	expect(getInitials(name)).toBe(expected);
});

test('a value is split into groups of four with a shorter last group', () => {
	expect(splitIntoGroups('0123456789')).toEqual(['0123', '4567', '89']);
});
