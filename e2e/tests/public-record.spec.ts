import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { createElection } from '@tallyseal/dev/scenarios/elections';
import { buildQrText } from '@tallyseal/protocol';
import { buildTestRecord, createTestElection, createTestOffice } from '@tallyseal/protocol/testing';
import { splitIntoGroups } from '@tallyseal/theme';
import { expectAccessiblePage } from '../support/accessibility';
import { serveCertificate } from '../support/certificate-records';
import { expect, test } from '../support/fixtures';
import { getHeading } from '../support/locators';
import { decodeQrCode } from '../support/qr-codes';
import { expectFullyVerified, serveRecord } from '../support/results';
import { buildCancelledRecord, buildMeetingRecord } from '../support/sample-records';

test.use({ baseURL: ({ stack }, provide) => provide(stack.serverUrl) });

test('a meeting shows its motion, tie, write-ins, amendments and board', async ({ page }) => {
	await page.goto(await serveRecord(page, await buildMeetingRecord()));

	await expectFullyVerified(page);
	await expect(page.getByRole('article', { name: 'Rule change' })).toContainText(
		/Carried.*At least 2\/3 of the yes and no votes.*needed4 of 5.*received4 of 5/,
	);
	await expect(page.getByRole('article', { name: 'Repairs Committee' })).toContainText(
		/Other write-in.*tie for the last seat.*changed who won a seat/,
	);
	await expect(page.getByText('Ian Ford withdrew (Chair)')).toBeVisible();
	await expect(page.getByText(/^([0-9A-F]{4} ){9}[0-9A-F]{4}$/)).toBeVisible();
	await expectAccessiblePage(page);
});

test('a missed quorum is stated beside the verdict', async ({ page }) => {
	await page.goto(await serveRecord(page, await buildMeetingRecord('tallied', 7)));

	await expect(page.getByText('The quorum was missed')).toBeVisible();
	await expect(page.getByText('Elected', { exact: true })).toHaveCount(0);
});

test('a closed election shows the hash of its encrypted totals as text and QR', async ({
	page,
}) => {
	const record = await buildMeetingRecord('closed');
	const { encryptedTotalsHash } = record.header.closing!;

	await page.goto(await serveRecord(page, record));

	const hashText = await page.getByTestId('encrypted-totals-hash').innerText();
	const qrCode = page.getByRole('img', { name: 'Hash of the encrypted totals' });
	expect(hashText.replace(/\s/g, '')).toBe(encryptedTotalsHash);
	expect(decodeQrCode(await qrCode.screenshot())).toBe(buildQrText('totals', encryptedTotalsHash));
	await expectAccessiblePage(page);
});

test('the hash of the encrypted totals is withheld while proofs are unchecked', async ({
	page,
}) => {
	const path = await serveRecord(page, await buildMeetingRecord('closed'));
	await page.route(/record\/proofs/, () => undefined);

	await page.goto(path);

	await expect(page.getByRole('progressbar', { name: 'Checking every ballot' })).toBeVisible();
	await expect(page.getByTestId('encrypted-totals-hash')).toHaveCount(0);
	await expectAccessiblePage(page);
});

test('an invalid proof that a worker finds shows Mismatch and names the ballot', async ({
	page,
}) => {
	const record = await buildMeetingRecord('closed');
	record.proofs[0]!.proofs.reverse();

	await page.goto(await serveRecord(page, record));

	await expect(getHeading(page, 'Mismatch')).toBeVisible();
	const receiptGroups = splitIntoGroups(record.ballots[0]!.ballots[0]!.receiptHash);
	await expect(page.getByText(receiptGroups.join(' '))).toBeVisible();
	await expect(page.getByTestId('encrypted-totals-hash')).toHaveCount(0);
	await expectAccessiblePage(page);
});

test('a cancelled election shows its reason and no totals', async ({ page }) => {
	await page.goto(await serveRecord(page, await buildCancelledRecord()));

	await expect(getHeading(page, 'This election was cancelled')).toBeVisible();
	await expect(page.getByText('The roll left out the members of Block C.')).toBeVisible();
	await expect(getHeading(page, 'Recounted totals')).toHaveCount(0);
	await expectAccessiblePage(page);
});

test('an election that is still open says so', async ({ page, stack }) => {
	const { id } = await createElection((await createOrganiser(stack)).client);

	await page.goto(`/e/${id}`);

	await expect(getHeading(page, 'Voting has not closed yet')).toBeVisible();
	await expectAccessiblePage(page);
});

test("markup in a certificate holder's name stays text", async ({ page }) => {
	const name = "O'Brien <office/> & {{count}} <b>Sons";
	const election = await createTestElection({ offices: [createTestOffice('<Chair>', 1, [name])] });
	const record = await buildTestRecord({ election, votes: [[[name]]] });

	await page.goto(await serveCertificate(page, record));

	await expect(page.getByText(`${name} was elected to the office of <Chair>.`)).toBeVisible();
	await expectAccessiblePage(page);
});
