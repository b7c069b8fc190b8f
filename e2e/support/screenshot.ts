import { type Page, test } from '@playwright/test';
import type {} from '@tallyseal/dev/preview/screenshot-hook-types';
import { ROOT_DIRECTORY } from '@tallyseal/dev/stack/paths';
import type { Language } from '@tallyseal/i18n';
import { appendFile, readFile } from 'node:fs/promises';
import path from 'node:path';
import { VARIANTS } from './screenshot-variants';
import { findTextDefects } from './text-defects';

const RENDER_DELAY_MS = 300;

export interface CaptureRecord {
	fileName: string;
	routeName?: string;
	textDefects: string[];
}

export function getScreenshotPath(fileName: string): string {
	return path.join(ROOT_DIRECTORY, 'screenshots', fileName);
}

/** The log is in Playwright's output directory, which is emptied before each run. */
function getCaptureLogPath(): string {
	return path.join(test.info().project.outputDir, 'captures.jsonl');
}

export async function readCaptureRecords(): Promise<CaptureRecord[]> {
	const lines = (await readFile(getCaptureLogPath(), 'utf8')).trim().split('\n');
	return lines.map((line) => JSON.parse(line) as CaptureRecord);
}

async function setLanguage(page: Page, language: Language): Promise<void> {
	if (await page.evaluate(() => 'screenshotHook' in window)) {
		await page.evaluate((value) => window.screenshotHook!.setLanguage(value), language);
	} else {
		await page.locator('.language-picker select').selectOption(language);
	}
}

/**
 * Saves each variant of the page as screenshots/<name>.<language>-<width>-<color scheme>.png,
 * then restores English, the light scheme and the viewport.
 */
export async function captureScreen(
	page: Page,
	name: string,
	{ fullPage = false } = {},
): Promise<void> {
	const initialViewport = page.viewportSize()!;
	const routeName = await page.evaluate(() => window.screenshotHook?.getRouteName());
	for (const { language, viewport = initialViewport, colorScheme } of VARIANTS) {
		await page.setViewportSize(viewport);
		await page.emulateMedia({ colorScheme });
		await setLanguage(page, language);
		await page.waitForTimeout(RENDER_DELAY_MS);
		const fileName = `${name}.${language}-${viewport.width}-${colorScheme}.png`;
		await page.screenshot({ path: getScreenshotPath(fileName), fullPage });
		const record: CaptureRecord = { fileName, routeName, textDefects: await findTextDefects(page) };
		await appendFile(getCaptureLogPath(), `${JSON.stringify(record)}\n`);
	}
	await page.setViewportSize(initialViewport);
	await page.emulateMedia({ colorScheme: 'light' });
	await setLanguage(page, 'en');
}
