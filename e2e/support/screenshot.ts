import type { Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '@tallyseal/dev/stack/paths';
import path from 'node:path';

const RENDER_DELAY_MS = 300;

/** Saves the page as screenshots/<name>.light.png and screenshots/<name>.dark.png. */
export async function captureScreen(
	page: Page,
	name: string,
	{ fullPage = false } = {},
): Promise<void> {
	for (const colorScheme of ['dark', 'light'] as const) {
		await page.emulateMedia({ colorScheme });
		await page.waitForTimeout(RENDER_DELAY_MS);
		await page.screenshot({
			path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.${colorScheme}.png`),
			fullPage,
		});
	}
}
