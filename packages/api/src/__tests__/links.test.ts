import { type AppLink, buildAppLink, parseAppLink } from '../links';

const LINKS: AppLink[] = [
	{ kind: 'credential', code: '7KQM-4XD9-R2TW' },
	{ kind: 'registration', electionId: 'a-1' },
	{ kind: 'result', electionId: 'a-1', resultsHash: 'c099' },
	{ kind: 'certificate', verifyCode: 'M4TQ8-ZC2VK', resultsHash: 'c099' },
	{ kind: 'poll', slug: 'x7k2' },
	{ kind: 'verifyEmail', token: 'a.b.c' },
	{ kind: 'resetPassword', token: 'a.b.c' },
	{ kind: 'newCode', token: 'a.b.c' },
	{ kind: 'invitation' },
	{ kind: 'board', electionId: 'a-1' },
];

describe.each(['https://vote.example.org', 'tallyseal://app'])('on %s', (baseUrl) => {
	test.each(LINKS)('a built $kind link parses to the same link', (link) => {
		expect(parseAppLink(buildAppLink(baseUrl, link))).toEqual(link);
	});
});

test('a query that a mail client appended is ignored', () => {
	expect(parseAppLink('https://vote.example.org/c/?utm_source=mail#7KQM')).toEqual({
		kind: 'credential',
		code: '7KQM',
	});
});

test.each([
	'',
	'WIFI:S:Office;;',
	'https://example.org/',
	'https://example.org/v',
	'https://example.org/v/a/b',
	'https://example.org/v/:id',
])('%j is not an app link', (url) => {
	expect(parseAppLink(url)).toBeNull();
});
