import { expect, test } from '../support/fixtures';
import { readCaptureRecords } from '../support/screenshot-log';

test('every route of the app was captured', async ({ page }) => {
	await page.goto('/');
	const routeNames = await page.evaluate(() => window.screenshotHook!.routeNames);
	const records = await readCaptureRecords();
	const capturedNames = new Set(records.flatMap((item) => [item.routeName, item.rootRouteName]));
	expect(routeNames.filter((name) => !capturedNames.has(name))).toEqual([]);
});

test('no capture has a text defect', async () => {
	expect((await readCaptureRecords()).flatMap((record) => record.textDefects)).toEqual([]);
});
