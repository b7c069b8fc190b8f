import { expect, type Page } from '@playwright/test';
import type { ScreenLocation } from '@tallyseal/dev/preview/screenshot-hook-types';
import { ROOT_DIRECTORY } from '@tallyseal/dev/stack/paths';
import type { Language, Namespaces } from '@tallyseal/i18n';
import type { TFunction } from 'i18next';
import path from 'node:path';
import { i18n } from './i18n';
import { appendCaptureRecord } from './screenshot-log';
import { CAPTURE_LANGUAGES, getVariants, SMALLEST_VIEWPORT } from './screenshot-variants';
import { inspectTexts } from './text-defects';
import { isUntranslated } from './untranslated-text';

/** Takes keys with a namespace prefix, such as `account:signIn.title`. */
export type Translate = TFunction<['common', ...(keyof Namespaces)[]]>;

export interface CaptureOptions {
	/** Runs once per language, before its variants. Opens a dialog, a toast or a field error. */
	open?: (t: Translate) => Promise<unknown>;
	/** Runs once per language, after its variants. Undoes `open`. */
	close?: (t: Translate) => Promise<unknown>;
	/** Test data that equals an English resource string and is not in the Redux state. */
	userTexts?: string[];
}

const PDF_REPAINT_DELAY_MS = 500;

export function getScreenshotPath(fileName: string): string {
	return path.join(ROOT_DIRECTORY, 'screenshots', fileName);
}

/** `onLayout` reports from a timer after the first frame, so its effect is in a later frame. */
export function waitForRender(page: Page): Promise<void> {
	return page.evaluate(async () => {
		await new Promise(requestAnimationFrame);
		await document.fonts.ready;
		await new Promise(requestAnimationFrame);
		await new Promise(requestAnimationFrame);
	});
}

/** Chromium's PDF viewer draws in frames of its own, and reports no event after a repaint. */
async function waitForPdfViewer(page: Page): Promise<void> {
	if (!(await page.locator('.pdf-view').isVisible())) return;
	await expect(() => page.frames().at(-1)!.waitForSelector('#sizer', { timeout: 500 })).toPass();
	await page.waitForTimeout(PDF_REPAINT_DELAY_MS);
}

async function setLanguage(page: Page, language: Language, isPublicPage: boolean): Promise<void> {
	if (isPublicPage) {
		await page.locator('.language-picker select').selectOption(language);
		await page.locator(`html[lang=${language}]`).waitFor();
	} else {
		await page.evaluate((value) => window.screenshotHook!.setLanguage(value), language);
	}
	await waitForRender(page);
}

async function findTextDefects(
	page: Page,
	language: Language,
	userTexts: string[],
): Promise<string[]> {
	const { texts, layoutDefects } = await inspectTexts(page);
	const stateJson = await page.evaluate(() => window.screenshotHook?.serializeState() ?? '');
	const untranslatedTexts = texts
		.filter((text) => isUntranslated(text, language))
		.filter((text) => !userTexts.includes(text) && !stateJson.includes(JSON.stringify(text)));
	return [...layoutDefects, ...untranslatedTexts.map((text) => `untranslated: ${text}`)];
}

/**
 * Saves each variant as screenshots/<name>.<variant>.png and logs the text defects. Then restores
 * English, the light scheme and the viewport. Returns the captured route; a public page has none.
 */
export async function captureVariants(
	page: Page,
	name: string,
	{ open, close, userTexts = [] }: CaptureOptions,
): Promise<ScreenLocation | undefined> {
	const initialViewport = page.viewportSize()!;
	const isPublicPage = await page.evaluate(() => window.screenshotHook === undefined);
	const variantNameByDefect = new Map<string, string>();
	let route: ScreenLocation | undefined;
	let rootRouteName: string | undefined;

	for (const language of CAPTURE_LANGUAGES) {
		const t = i18n.getFixedT(language) as Translate;
		// What `open` scrolls into the smallest viewport is also visible in the others.
		await page.setViewportSize(SMALLEST_VIEWPORT);
		await setLanguage(page, language, isPublicPage);
		await open?.(t);
		route ??= await page.evaluate(() => window.screenshotHook?.getCurrentRoute());
		rootRouteName ??= await page.evaluate(() => window.screenshotHook?.getRootRouteName());
		for (const variant of getVariants(language, isPublicPage)) {
			await page.setViewportSize(variant.viewport);
			await page.emulateMedia({ colorScheme: variant.colorScheme });
			await waitForRender(page);
			await waitForPdfViewer(page);
			await page.screenshot({
				path: getScreenshotPath(`${name}.${variant.name}.png`),
				fullPage: isPublicPage,
				animations: 'disabled',
				style: '.notification { display: none }',
			});
			for (const defect of await findTextDefects(page, language, userTexts)) {
				if (!variantNameByDefect.has(defect)) variantNameByDefect.set(defect, variant.name);
			}
		}
		await page.setViewportSize(initialViewport);
		await close?.(t);
	}
	await page.emulateMedia({ colorScheme: 'light' });
	await setLanguage(page, 'en', isPublicPage);

	const textDefects = [...variantNameByDefect].map(
		([defect, variantName]) => `${name}.${variantName}: ${defect}`,
	);
	for (const defect of textDefects) console.warn(`DEFECT ${defect}`);
	const paramNames = Object.keys(route?.params ?? {}).join();
	await appendCaptureRecord({
		name,
		routeName: route?.name,
		rootRouteName,
		paramNames,
		textDefects,
	});
	return route;
}
