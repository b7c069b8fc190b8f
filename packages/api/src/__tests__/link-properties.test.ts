import fc from 'fast-check';
import { buildAppLink, parseAppLink } from '../links';

const BASE_URL = 'https://vote.example.org';
const RUN_OPTIONS = { seed: 1, numRuns: 500 };
const PATH_PREFIXES = ['/c', '/e/', '/l/', '/l/board/', '/l/new-code', '/p/', '/r/', '/v/'];

const urlTails = fc.string({
	unit: fc.oneof(fc.constantFrom(...'a7-/?#.%\n '), fc.string({ unit: 'binary', maxLength: 1 })),
});
const scannedTexts = fc
	.tuple(fc.constantFrom(...PATH_PREFIXES), urlTails)
	.map(([prefix, tail]) => `${BASE_URL}${prefix}${tail}`);

test('any certificate link parses to its code and hash', () => {
	const codes = fc.stringMatching(/^[0-9A-Z-]{1,11}$/);
	const hashes = fc.stringMatching(/^[0-9a-f]{64}$/);
	fc.assert(
		fc.property(codes, hashes, (verifyCode, resultsHash) => {
			const link = { kind: 'certificate', verifyCode, resultsHash } as const;
			expect(parseAppLink(buildAppLink(BASE_URL, link))).toEqual(link);
		}),
		RUN_OPTIONS,
	);
});

test('a link that is parsed from any text is parsed the same after it is rebuilt', () => {
	fc.assert(
		fc.property(scannedTexts, (text) => {
			const link = parseAppLink(text);
			fc.pre(link !== null);
			expect(parseAppLink(buildAppLink(BASE_URL, link))).toEqual(link);
		}),
		RUN_OPTIONS,
	);
});

test('no scanned id can leave its segment of a request path', () => {
	fc.assert(
		fc.property(urlTails, (tail) => {
			const link = parseAppLink(`${BASE_URL}/v/${tail}`);
			fc.pre(link?.kind === 'certificate');
			expect(encodeURIComponent(link.verifyCode).replaceAll('.', '')).toBe(link.verifyCode);
		}),
		{ ...RUN_OPTIONS, numRuns: 100 },
	);
});
