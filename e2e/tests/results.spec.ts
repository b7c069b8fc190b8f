import type { Page } from '@playwright/test';
import { buildOffice } from '@tallyseal/dev/scenarios/elections';
import { type FinishedElection, runElection } from '@tallyseal/dev/scenarios/results';
import { getRunningStack } from '@tallyseal/dev/stack/running-stack';
import { readFile } from 'node:fs/promises';
import { expect, openInApp, test } from '../support/fixtures';
import { getButton, getField, getRow, getText } from '../support/locators';
import { decodeQrCode, renderPdf } from '../support/qr-codes';
import { expectFullyVerified, openResults } from '../support/results';

const TITLE = 'Garden Committee';

let election: FinishedElection;

test.beforeAll(async () => {
	election = await runElection(getRunningStack(), {
		title: TITLE,
		offices: [
			buildOffice('Chair', 1, ['Ann Lee', 'Bob Ray']),
			buildOffice('Treasurer', 1, ['Cat Moss', 'Dan Fox']),
		],
		voterNames: ['Zoë Lefèvre', 'Kwame Osei', 'Abe Stainer'],
		votes: [
			{ Chair: ['Ann Lee'], Treasurer: ['Cat Moss'] },
			{ Chair: ['Ann Lee'], Treasurer: ['Dan Fox'] },
		],
	});
});

test.beforeEach(({ page, stack }) => openResults(page, stack, election.organiser, TITLE));

async function saveFile(page: Page): Promise<Buffer> {
	const download = page.waitForEvent('download');
	await getButton(page, 'Save').click();
	return readFile(await (await download).path());
}

test('the totals export as CSV', async ({ page }) => {
	expect((await saveFile(page)).toString()).toMatch(/Chair.*Ann Lee.*2/);
});

test('"Who voted" lists and exports the voters who took part', async ({ page }) => {
	await getRow(page, 'Who voted').click();

	await expect(getText(page, /Zoë Lefèvre|Kwame Osei|Abe Stainer/)).toHaveText([
		'Kwame Osei',
		'Zoë Lefèvre',
	]);
	expect((await saveFile(page)).toString()).toContain('Zoë Lefèvre');
});

test("the QR code of the officer's report opens this result", async ({ page }) => {
	await getRow(page, 'Officer’s report').click();
	await expect(page.getByTitle('Officer’s report')).toBeVisible();

	const url = decodeQrCode(renderPdf(await saveFile(page)));

	expect(url).toContain(`/e/${election.electionId}#${election.resultsHash}`);
});

test('a certificate is shared as a PDF', async ({ page }) => {
	await getRow(page, 'Certificates of Election').click();

	await page
		.getByRole('group', { name: 'Ann Lee', exact: true })
		.getByRole('button', { name: 'Share' })
		.click();

	await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(/Ann Lee\.pdf/);
});

test('settling a tie issues a certificate that verifies', async ({ page }) => {
	await getButton(page, 'Settle the tie').click();
	await page.getByRole('radio', { name: /Dan Fox/ }).click();
	await getField(page, 'How was it settled?').fill('By drawing lots.');
	await getButton(page, 'Record the outcome').click();
	await getButton(page, 'Record').click();
	await getRow(page, 'Certificates of Election').click();
	await getRow(page, 'View the certificate of Dan Fox').click();
	await expect(page.getByTitle('Certificate of Election')).toBeVisible();

	await openInApp(page, decodeQrCode(renderPdf(await saveFile(page))));

	await expectFullyVerified(page);
	await expect(page.getByTestId('certificate-holder')).toContainText(/Dan Fox.*after a tie/);
});
