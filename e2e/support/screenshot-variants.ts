import type { Language } from '@tallyseal/i18n';

export interface Variant {
	language: Language;
	/** Undefined keeps the viewport that the test has set. */
	viewport?: { width: number; height: number };
	colorScheme: 'light' | 'dark';
}

const SMALL_VIEWPORT = { width: 320, height: 640 };
const LARGE_VIEWPORT = { width: 430, height: 932 };

const DEFAULT_VARIANTS: Variant[] = [
	{ language: 'en', colorScheme: 'light' },
	{ language: 'en', colorScheme: 'dark' },
	{ language: 'de', viewport: SMALL_VIEWPORT, colorScheme: 'dark' },
	{ language: 'pl', viewport: LARGE_VIEWPORT, colorScheme: 'light' },
];

const ALL_VARIANTS: Variant[] = (['en', 'de', 'pl'] as const).flatMap((language) =>
	[SMALL_VIEWPORT, LARGE_VIEWPORT].flatMap((viewport) =>
		(['light', 'dark'] as const).map((colorScheme) => ({ language, viewport, colorScheme })),
	),
);

export const VARIANTS = process.env.SCREENSHOT_VARIANTS === 'all' ? ALL_VARIANTS : DEFAULT_VARIANTS;
