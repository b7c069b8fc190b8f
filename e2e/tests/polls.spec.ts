import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { answerPoll, createPoll } from '@tallyseal/dev/scenarios/polls';
import { signIn } from '../support/accounts';
import { expect, openInApp, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';

test('an answer from a shared link reaches the organiser live', async ({
	page,
	stack,
	openDevice,
}) => {
	await signIn(page, stack, await createOrganiser(stack));
	await page.getByRole('tab', { name: 'Polls' }).click();
	await getButton(page, 'New poll').click();
	await getField(page, 'Question').fill('Paint the stairwell?');
	await getField(page, 'Option 1').fill('Green');
	await getField(page, 'Option 2').fill('Cream');
	await getButton(page, 'Create poll').click();
	await getButton(page, 'Share link').click();
	const link = await page.getByTestId('shared-content').innerText();
	await getButton(page, 'Close').click();

	const respondent = await openDevice();
	await openInApp(respondent, link);
	await expect(respondent.getByText('Non-binding', { exact: true })).toBeVisible();
	await respondent.getByRole('radio', { name: 'Cream' }).click();
	await getButton(respondent, 'Send answer').click();

	await expect(page.getByTestId('poll-option').filter({ hasText: 'Cream' })).toContainText('100%');
});

test('a closed poll shows its final counts', async ({ page, stack }) => {
	const { client } = await createOrganiser(stack);
	const { slug, url } = await createPoll(client);
	await answerPoll(stack, slug, [0, 1, 1]);
	await client.closePoll({ slug });

	await openInApp(page, url);

	await expect(page.getByText('Final counts')).toBeVisible();
	await expect(page.getByTestId('poll-option').filter({ hasText: 'Saturday' })).toContainText(
		'67%',
	);
});
