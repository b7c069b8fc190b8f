import { alterTally, buildLargeRecord, serveCertificate } from '../support/certificate-records';
import { openInApp, test } from '../support/fixtures';
import { getButton, getField, getHeading, getRow, getText } from '../support/locators';
import { serveRecord } from '../support/results';
import { buildCancelledRecord, buildMeetingRecord } from '../support/sample-records';
import { captureScreen } from '../support/screenshot';

test('scanning a certificate', async ({ page }) => {
	await page.goto('/');
	await getButton(page, /^Scan certificate/).click();
	await captureScreen(page, 'verification/scan');
	await captureScreen(page, 'verification/scan-invalid-code', {
		open: async (t) => {
			await getButton(page, t('verification:code.submit')).click();
			await getText(page, t('verification:code.invalid')).scrollIntoViewIfNeeded();
		},
	});

	await page.goto('/');
	await getButton(page, /^Scan certificate/).click();
	await getButton(page, 'Scan with the camera').click();
	await page.getByLabel('QR code text').fill('https://vote.example.org/v/7K3M9QXA2B');
	await page.getByLabel('QR code text').press('Enter');
	await captureScreen(page, 'verification/scan-other-server');

	await openInApp(page, '/v/ZZZZZZZZZZ');
	await getHeading(page, 'No certificate has this code').waitFor();
	await captureScreen(page, 'verification/unknown-code');
});

test('a result that matches', async ({ page }) => {
	const path = await serveRecord(page, await buildMeetingRecord());
	await page.route(/record\/ballots/, () => undefined, { times: 1 });
	await openInApp(page, path);
	await getText(page, 'Adding up the ballots').waitFor();
	await captureScreen(page, 'verification/recounting');

	await page.route(/record\/proofs/, () => undefined, { times: 1 });
	await openInApp(page, path);
	await getHeading(page, 'All 3 seals match').waitFor();
	await captureScreen(page, 'verification/checking');

	await openInApp(page, path);
	await getHeading(page, 'Fully verified').waitFor();
	await captureScreen(page, 'verification/details', {
		open: (t) => getText(page, t('results:details.fingerprint')).scrollIntoViewIfNeeded(),
	});
	await getRow(page, 'Recounted totals').click();
	await page.getByRole('tab', { name: 'Repairs Committee' }).click();
	await captureScreen(page, 'verification/totals');

	await getButton(page, 'Back').click();
	await getButton(page, 'Look up my receipt').click();
	await getField(page, 'Your receipt').fill('0'.repeat(64));
	await getButton(page, 'Look up').click();
	await captureScreen(page, 'verification/receipt-missing');
	await getField(page, 'Your receipt').fill('0123');
	await getButton(page, 'Look up').click();
	await captureScreen(page, 'verification/receipt-invalid');
});

test('a certificate with long names, among 100 candidates', async ({ page }) => {
	const record = await buildLargeRecord();
	const path = await serveCertificate(page, record);
	await openInApp(page, path);
	await getHeading(page, 'Fully verified').waitFor();
	await captureScreen(page, 'verification/certificate');
	await getRow(page, 'Recounted totals').click();
	await captureScreen(page, 'verification/totals-100');

	alterTally(record, 1, 1250);
	await openInApp(page, path);
	await getHeading(page, 'Mismatch').waitFor();
	await captureScreen(page, 'verification/mismatch');
	await captureScreen(page, 'verification/mismatch-differences', {
		open: (t) => getText(page, t('verification:difference.advice')).scrollIntoViewIfNeeded(),
	});
});

test('records without a result', async ({ page }) => {
	await openInApp(page, await serveRecord(page, await buildCancelledRecord()));
	await getHeading(page, 'This election was cancelled').waitFor();
	await captureScreen(page, 'verification/cancelled');

	await openInApp(page, await serveRecord(page, await buildMeetingRecord('closed')));
	await getText(page, 'every ballot is valid').waitFor();
	await captureScreen(page, 'verification/closed');
});
