import type { Page } from '@playwright/test';
import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { buildOffice, uploadPhoto } from '@tallyseal/dev/scenarios/elections';
import { type FinishedElection, runElection } from '@tallyseal/dev/scenarios/results';
import { getRunningStack } from '@tallyseal/dev/stack/running-stack';
import { formatVerifyCode } from '@tallyseal/protocol';
import { COLORS } from '@tallyseal/theme';
import { PNG } from 'pngjs';
import { expect, openInApp, test } from '../support/fixtures';
import { getButton, getField, getHeading } from '../support/locators';
import { decodeQrCode, renderPdf } from '../support/qr-codes';
import { alterStoredTally, expectFullyVerified } from '../support/results';

const HOLDER_NAME = 'Łukasz Żółć';
const SCENARIO = {
	offices: [buildOffice('Chair', 1, [HOLDER_NAME, 'Bob Ray'])],
	votes: [{ Chair: [HOLDER_NAME] }, { Chair: [HOLDER_NAME] }, { Chair: ['Bob Ray'] }],
};

const SURFACES: Record<string, (page: Page, path: string) => Promise<unknown>> = {
	'in the app': openInApp,
	'on the web page': (page, path) => page.goto(`${getRunningStack().serverUrl}${path}`),
};

let election: FinishedElection;
let alteredElection: FinishedElection;

test.beforeAll(async () => {
	const stack = getRunningStack();
	election = await runElection(stack, SCENARIO);
	alteredElection = await runElection(stack, { votes: [{ Chair: ['Ann Lee'] }] });
	await alterStoredTally(stack, alteredElection.electionId, 0, 7);
});

async function renderCertificate(): Promise<Buffer> {
	const { electionId, organiser } = election;
	const { items } = await organiser.client.listCertificates({ electionId });
	const response = await fetch(
		`${getRunningStack().serverUrl}/elections/${electionId}/certificates/${items[0]!.id}/pdf`,
		{ headers: { Authorization: `Bearer ${organiser.sessionToken}` } },
	);
	return renderPdf(Buffer.from(await response.arrayBuffer()));
}

function toCssColor(hex: string): string {
	return `rgb(${[...Buffer.from(hex.slice(1), 'hex')].join(', ')})`;
}

test('acceptance check 7: a certificate scanned in the app matches all three seals', async ({
	page,
}) => {
	const buffer = await renderCertificate();

	await page.goto('/');
	await getButton(page, /^Scan certificate/).click();
	await getButton(page, 'Scan with the camera').click();
	await page
		.getByLabel('QR code image')
		.setInputFiles({ name: 'certificate.png', mimeType: 'image/png', buffer });

	await expectFullyVerified(page);
	await expect(page.getByTestId('certificate-holder')).toContainText(HOLDER_NAME);
});

test('acceptance check 7: a certificate scanned with a plain camera matches all three seals on the web page', async ({
	page,
}) => {
	const url = decodeQrCode(await renderCertificate());

	await page.goto(url);

	expect(new URL(url).hash).toBe(`#${election.resultsHash}`);
	await expectFullyVerified(page);
	await expect(page.getByText(`genuine: ${HOLDER_NAME} was elected`)).toBeVisible();
});

test('a code typed on the web page opens its certificate', async ({ page, stack }) => {
	const code = formatVerifyCode(election.certificates[0]!.verifyCode).toLowerCase();

	await page.goto(`${stack.serverUrl}/v`);
	await getField(page, 'Certificate code').fill(code);
	await getButton(page, 'Check certificate').click();

	await expectFullyVerified(page);
});

test('the web page checks the proofs in Web Workers', async ({ page, stack }) => {
	await page.goto(`${stack.serverUrl}/e/${election.electionId}`);

	await expectFullyVerified(page);
	expect(page.workers()).not.toHaveLength(0);
});

test('the web page gives no verdict when its worker cannot load', async ({ page, stack }) => {
	await page.context().route(/proof-worker/, (route) => route.abort());

	await page.goto(`${stack.serverUrl}/e/${election.electionId}`);

	await expect(getHeading(page, 'The check stopped unexpectedly')).toBeVisible();
});

test('the web page downloads the record as one file', async ({ page, stack }) => {
	await page.goto(`${stack.serverUrl}/e/${election.electionId}`);

	const download = page.waitForEvent('download');
	await page.getByRole('link', { name: 'Download the public record' }).click();

	expect((await download).suggestedFilename()).toBe(`record-${election.electionId}.ndjson`);
});

test('the web page shows only the photos that match their sealed hashes', async ({
	page,
	stack,
}) => {
	const organiser = await createOrganiser(stack);
	const uploadSquare = (size: number) =>
		uploadPhoto(
			organiser.client,
			Uint8Array.from(PNG.sync.write(new PNG({ width: size, height: size }))),
		);
	const [annHash, bobHash] = [await uploadSquare(200), await uploadSquare(300)];
	const candidates = [
		{ name: 'Ann Lee', photoHash: annHash },
		{ name: 'Bob Ray', photoHash: bobHash },
	];
	const { electionId } = await runElection(stack, {
		organiser,
		offices: [buildOffice('Chair', 1, candidates)],
		votes: [{ Chair: ['Ann Lee'] }],
	});
	await page.route(`**/photos/${bobHash}`, async (route) =>
		route.fulfill({ response: await route.fetch({ url: `${stack.serverUrl}/photos/${annHash}` }) }),
	);
	const substitution = page.waitForEvent('console', (message) => message.text().includes(bobHash));
	const getPhoto = (name: string) =>
		page.getByRole('listitem').filter({ hasText: name }).locator('img');

	await page.goto(`${stack.serverUrl}/e/${electionId}`);

	expect((await substitution).text()).toContain('integrity');
	await expect(getPhoto('Ann Lee')).toHaveJSProperty('naturalWidth', 200);
	await expect(getPhoto('Bob Ray')).toHaveCount(0);
});

for (const [surface, openLink] of Object.entries(SURFACES)) {
	test(`acceptance check 8: an altered tally shows Mismatch in red ${surface}`, async ({
		page,
	}) => {
		await openLink(page, `/e/${alteredElection.electionId}`);

		await expect(getHeading(page, 'Mismatch')).toHaveCSS('color', toCssColor(COLORS.light.error));
		await expect(page.getByTestId('configSeal')).toContainText('Match');
		await expect(page.getByTestId('resultsHash')).toContainText('Mismatch');
		await expect(page.getByTestId('total-difference')).toHaveText(/Bob Ray.*7.*0/);
	});

	test(`a link with another results hash shows Mismatch ${surface}`, async ({ page }) => {
		await openLink(page, `/e/${election.electionId}#${alteredElection.resultsHash}`);

		await expect(getHeading(page, 'Mismatch')).toBeVisible();
		await expect(page.getByText('not the one that your certificate or link')).toBeVisible();
	});

	test(`an unknown certificate code gives no verdict ${surface}`, async ({ page }) => {
		await openLink(page, '/v/ZZZZZZZZZZ');

		await expect(getHeading(page, 'No certificate has this code')).toBeVisible();
	});

	test(`a network failure gives no verdict, and the check can be repeated ${surface}`, async ({
		page,
	}) => {
		await page.route(/record\/proofs/, (route) => route.abort(), { times: 1 });
		await openLink(page, `/e/${election.electionId}`);
		await expect(getHeading(page, 'The check could not finish')).toBeVisible();
		await expect(page.getByText(/^(Match|Mismatch)$/)).toHaveCount(0);

		await getButton(page, 'Check again').click();

		await expectFullyVerified(page);
	});

	test(`a pasted receipt is found without a request ${surface}`, async ({ page }) => {
		await openLink(page, `/e/${election.electionId}`);
		await expectFullyVerified(page);
		await page.context().setOffline(true);

		if (openLink === openInApp) {
			await getButton(page, 'Look up my receipt').click();
		}
		await getField(page, 'Your receipt').fill(election.receiptHashes[1]!.toUpperCase());
		await getButton(page, 'Look up').click();

		await expect(page.getByText('Your ballot was counted.')).toBeVisible();
	});
}
