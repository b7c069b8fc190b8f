import { expect, test } from '../support/fixtures';
import { readCaptureRecords } from '../support/screenshot';

test('every route of the app was captured', async ({ page }) => {
	const records = await readCaptureRecords();
	for (const { fileName, textDefects } of records) {
		for (const defect of textDefects) console.warn(`${fileName}: ${defect}`);
	}

	await page.goto('/');
	const routeNames = await page.evaluate(() => window.screenshotHook!.routeNames);
	const capturedNames = new Set(records.map((record) => record.routeName));
	expect(routeNames.filter((name) => !capturedNames.has(name))).toEqual([]);
});
