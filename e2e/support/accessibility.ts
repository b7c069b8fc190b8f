import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from './fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Fails on any WCAG 2.2 AA violation that axe finds, in the dark or the light scheme. */
export async function expectAccessible(page: Page, extraTags: string[] = []): Promise<void> {
	for (const colorScheme of ['dark', 'light'] as const) {
		await page.emulateMedia({ colorScheme });
		// A colour transition would otherwise be measured halfway.
		await page.waitForTimeout(300);
		const { violations } = await new AxeBuilder({ page })
			.withTags([...WCAG_TAGS, ...extraTags])
			.analyze();
		expect(
			violations.flatMap(({ id, nodes }) =>
				nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`),
			),
		).toEqual([]);
	}
}

/** Runs axe, with its best-practice rules too, at the narrowest supported width. */
export async function expectAccessiblePage(page: Page): Promise<void> {
	const width = 320;
	await page.setViewportSize({ width, height: 640 });
	await expectAccessible(page, ['best-practice']);
	expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
}
