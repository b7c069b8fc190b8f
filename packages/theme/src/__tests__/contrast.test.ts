import { type ColorName, COLORS, TONE_COLORS } from '..';

const SURFACES: ColorName[] = ['background', 'card', 'inset'];
const TONES = Object.values(TONE_COLORS);
const TONE_FOREGROUNDS = TONES.map(({ foreground }) => foreground);
const TINTS = TONES.map(({ tint }) => tint);

// WCAG 2.2, "relative luminance".
function computeLuminance(color: string) {
	const [red = NaN, green = NaN, blue = NaN] = [1, 3, 5].map((offset) => {
		const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
		return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string) {
	const luminances = [computeLuminance(first), computeLuminance(second)];
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
	return foregrounds.flatMap((foreground) =>
		backgrounds.map((background) => [foreground, background] as const),
	);
}

const TEXT_PAIRS = [
	...listPairs(['text', ...TONE_FOREGROUNDS], SURFACES),
	...listPairs(['text', 'textSecondary'], TINTS),
	...TONES.map(({ foreground, tint }) => [foreground, tint] as const),
	...listPairs(['onPrimary'], ['text', ...TONE_FOREGROUNDS]),
	...listPairs(['onHeader', 'onHeaderSecondary'], ['header', 'headerInset']),
	...listPairs(['header'], ['headerControl']),
];

const GRAPHIC_PAIRS = [
	...listPairs(['outline'], [...SURFACES, 'primaryTint']),
	...listPairs(['primary', 'success'], ['track']),
];

test('black on white has the maximum contrast of 21', () => {
	expect(computeContrast('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each(['light', 'dark'] as const)('%s scheme', (scheme) => {
	const colors = COLORS[scheme];

	test.each(TEXT_PAIRS)(
		'%s text on %s has a contrast of at least 4.5',
		(foreground, background) => {
			expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
		},
	);

	test.each(GRAPHIC_PAIRS)(
		'%s graphics on %s have a contrast of at least 3',
		(foreground, background) => {
			expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
		},
	);
});
