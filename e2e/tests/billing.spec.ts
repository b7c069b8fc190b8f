import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { prepareOffer, SAMPLE_TERMS } from '@tallyseal/dev/scenarios/billing';
import { readFile } from 'node:fs/promises';
import { signIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

test('acceptance check 12: Billing shows the terms and shares the invoice as a PDF', async ({
	page,
	stack,
}) => {
	const organiser = await createOrganiser(stack);
	await prepareOffer(stack.environment, organiser.email);
	await signIn(page, stack, organiser);

	await page.getByRole('tab', { name: 'Billing' }).click();
	await expect(page.getByText(SAMPLE_TERMS)).toBeVisible();
	await getButton(page, 'Share').click();

	const downloadEvent = page.waitForEvent('download');
	await page.getByRole('dialog', { name: 'Share sheet' }).getByText('Download').click();
	expect(await readFile(await (await downloadEvent).path(), 'latin1')).toMatch(/^%PDF-/);
});

test('a prepared offer raises the Console banner live', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	await signIn(page, stack, organiser);
	await page.getByText('Create your first election').waitFor();

	await prepareOffer(stack.environment, organiser.email);

	await expect(page.getByText('An offer is waiting for you').first()).toBeVisible();
});
