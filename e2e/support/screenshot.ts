import type { Page } from '@playwright/test';
import { captureDataStates } from './screenshot-data-states';
import { readCaptureRecords } from './screenshot-log';
import { type CaptureOptions, captureVariants, waitForRender } from './screenshot-matrix';

export { getScreenshotPath, type Translate } from './screenshot-matrix';

const PENDING_QUERY_TIMEOUT_MS = 3000;

/** The timeout is no failure, because a test may hold a request to capture the waiting screen. */
async function waitForServerData(page: Page): Promise<void> {
	await waitForRender(page);
	await page
		.waitForFunction(() => !window.screenshotHook?.hasPendingQuery(), undefined, {
			timeout: PENDING_QUERY_TIMEOUT_MS,
		})
		.catch(() => undefined);
}

/** A route may send a request only with certain parameters, so each set of them is tried once. */
async function needsDataStates(routeName: string, captureName: string): Promise<boolean> {
	const records = (await readCaptureRecords()).filter((record) => record.routeName === routeName);
	const { paramNames } = records.find((record) => record.name === captureName)!;
	return (
		!records.some((record) => record.name.startsWith('states/')) &&
		records.find((record) => record.paramNames === paramNames)!.name === captureName
	);
}

/**
 * Captures every variant of `page`. The first capture of a route in a run also captures its
 * loading, error and offline states.
 */
export async function captureScreen(
	page: Page,
	name: string,
	options: CaptureOptions = {},
): Promise<void> {
	await waitForServerData(page);
	// A toast from an earlier step would stay in English.
	await page.getByTestId('toast').waitFor({ state: 'detached' });
	const route = await captureVariants(page, name, options);
	if (route && (await needsDataStates(route.name, name))) {
		await captureDataStates(page, route);
	}
}
