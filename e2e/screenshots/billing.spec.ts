import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { prepareOffer } from '@tallyseal/dev/scenarios/billing';
import { signIn } from '../support/accounts';
import { captureConfirmation } from '../support/dialogs';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { captureScreen } from '../support/screenshot';

test('billing', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	await signIn(page, stack, organiser);
	await page.getByRole('tab', { name: 'Billing' }).click();
	await page.getByText('No offers yet').waitFor();
	await captureScreen(page, 'billing/empty');

	await prepareOffer(stack.environment, organiser.email);
	await getButton(page, 'Accept offer').waitFor();
	await captureScreen(page, 'billing/offer');

	await captureConfirmation(page, 'billing/confirm', (t) =>
		getButton(page, t('billing:accept.action')),
	);

	await getButton(page, 'Accept offer').click();
	await page.getByText('Accept this offer?').waitFor();
	await getButton(page, 'Accept offer').last().click();
	await page.getByText('Active').waitFor();
	await captureScreen(page, 'billing/plan');

	await getButton(page, /^Invoice/).click();
	await page.getByTitle('Invoice').waitFor();
	await captureScreen(page, 'billing/invoice');
});

test('a declined offer', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	await prepareOffer(stack.environment, organiser.email);
	await signIn(page, stack, organiser);
	await page.getByRole('tab', { name: 'Billing' }).click();
	await captureConfirmation(page, 'billing/decline', (t) =>
		getButton(page, t('billing:decline.action')),
	);
	await getButton(page, 'Decline').click();
	await page.getByText('Decline this offer?').waitFor();
	await getButton(page, 'Decline').last().click();
	await page.getByText('Declined', { exact: true }).waitFor();
	await captureScreen(page, 'billing/declined');
});
