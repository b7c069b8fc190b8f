import type { Language } from '@tallyseal/i18n';

export interface Variant {
	/** `<language>-<width>-<color scheme>` */
	name: string;
	viewport: { width: number; height: number };
	colorScheme: 'light' | 'dark';
}

export const CAPTURE_LANGUAGES: Language[] = ['en', 'de', 'pl'];

export const SMALLEST_VIEWPORT = { width: 320, height: 640 };
const PHONE_VIEWPORTS = [SMALLEST_VIEWPORT, { width: 430, height: 932 }];
const PUBLIC_PAGE_VIEWPORTS = [...PHONE_VIEWPORTS, { width: 1024, height: 900 }];

const NAME_FILTER = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

/** Returns the variants of `language` whose name matches `SCREENSHOT_VARIANTS`. */
export function getVariants(language: Language, isPublicPage: boolean): Variant[] {
	return (isPublicPage ? PUBLIC_PAGE_VIEWPORTS : PHONE_VIEWPORTS)
		.flatMap((viewport) =>
			(['light', 'dark'] as const).map((colorScheme) => ({
				name: `${language}-${viewport.width}-${colorScheme}`,
				viewport,
				colorScheme,
			})),
		)
		.filter((variant) => NAME_FILTER.test(variant.name));
}
