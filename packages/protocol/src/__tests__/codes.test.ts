import fc from 'fast-check';

import {
	buildQrText,
	createRandomCode,
	formatCode,
	formatFingerprint,
	formatVerifyCode,
	normalizeCode,
	parseCredential,
	parseHash,
	parseQrText,
	parseVerifyCode,
} from '..';

const HASH = 'ab12'.repeat(16);

describe('codes', () => {
	test.each([
		{ text: '7K3M-9QXA-2BCD', expected: '7K3M9QXA2BCD' },
		{ text: ' 7k3m 9qxa\n2bcd ', expected: '7K3M9QXA2BCD' },
		{ text: '7K3M\u20139QXA\u20112BCD', expected: '7K3M9QXA2BCD' },
		{ text: 'OoIi-Ll00-11AA', expected: '0011110011AA' },
		{ text: '7K3M-9QXA-2BC', expected: null },
		{ text: '7K3M-9QXA-2BCDE', expected: null },
		{ text: '7K3M-9QXA-2BCU', expected: null },
		{ text: '7K3M-9QXA-2Bß', expected: null },
		{ text: '', expected: null },
	])('parseCredential reads $text as $expected', ({ text, expected }) => {
		expect(parseCredential(text)).toBe(expected);
	});

	test.each([
		{ text: '7k3m', expected: '7K3M' },
		{ text: '7k3m9', expected: '7K3M-9' },
		{ text: '7k3m9qxa2bcd', expected: '7K3M-9QXA-2BCD' },
	])('formatCode shows $text as $expected', ({ text, expected }) => {
		expect(formatCode(text)).toBe(expected);
	});

	test('a certificate code has two groups of five', () => {
		expect(formatVerifyCode('7k3m9qxa2b')).toBe('7K3M9-QXA2B');
		expect(parseVerifyCode('7k3m9-qxa2b')).toBe('7K3M9QXA2B');
	});

	test('a random transfer code survives formatting', () => {
		const code = createRandomCode(20);

		expect(normalizeCode(formatCode(code))).toBe(code);
	});

	test('random codes use all 32 symbols', () => {
		expect(new Set(createRandomCode(5000)).size).toBe(32);
	});

	test('a hash is read back from its displayed form', () => {
		expect(parseHash(formatFingerprint(HASH))).toBe(HASH);
	});

	test.each([HASH.slice(1), `${HASH}0`, `g${HASH.slice(1)}`])('parseHash refuses %s', (text) => {
		expect(parseHash(text)).toBeNull();
	});
});

describe('QR text', () => {
	test('returns the value that it was built from', () => {
		expect(parseQrText('totals', `${buildQrText('totals', HASH)}\n`)).toBe(HASH);
	});

	test.each([
		'https://example.org/menu',
		buildQrText('share', HASH),
		buildQrText('totals', HASH.slice(2)),
		buildQrText('totals', ''),
	])('refuses %s as a totals hash', (text) => {
		expect(parseQrText('totals', text)).toBeNull();
	});

	test('refuses a hash with any insertion', () => {
		const text = buildQrText('totals', HASH);
		const indices = fc.integer({ min: 1, max: text.length - 1 });
		fc.assert(
			fc.property(indices, fc.string({ unit: 'binary', minLength: 1 }), (index, insertion) => {
				expect(
					parseQrText('totals', text.slice(0, index) + insertion + text.slice(index)),
				).toBeNull();
			}),
			{ seed: 1 },
		);
	});
});
