import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { answerPoll, createPoll } from '@tallyseal/dev/scenarios/polls';
import { signIn } from '../support/accounts';
import { captureConfirmation } from '../support/dialogs';
import { openInApp, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { captureScreen } from '../support/screenshot';

test('polls', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	await signIn(page, stack, organiser);
	await page.getByRole('tab', { name: 'Polls' }).click();
	await page.getByText('Ask a quick question').waitFor();
	await captureScreen(page, 'polls/empty');

	await getButton(page, 'New poll').click();
	await getButton(page, 'Add option').click();
	await captureScreen(page, 'polls/new-errors', {
		open: async (t) => {
			await getButton(page, t('polls:form.create')).click();
			await page.getByText(t('common:form.required')).first().waitFor();
		},
	});

	const closedPoll = await createPoll(organiser.client, {
		question: 'Should the laundry room open an hour earlier at weekends?',
		options: [
			'Yes, from seven on both days, as long as the door stays shut',
			'Nur Samstagvormittag',
		],
	});
	await organiser.client.closePoll({ slug: closedPoll.slug });
	const poll = await createPoll(organiser.client);
	await answerPoll(stack, poll.slug, [0, 1, 1, 1, 2, 1, 0]);
	await page.reload();
	await page.getByRole('tab', { name: 'Polls' }).click();
	await page.getByText(poll.question).waitFor();
	await captureScreen(page, 'polls/list');

	await page.getByText(poll.question).click();
	await page.getByText('Live counts').waitFor();
	await captureScreen(page, 'polls/details');
	await captureConfirmation(page, 'polls/close', (t) => getButton(page, t('polls:close.action')));

	await getButton(page, 'Back').click();
	await page.getByText(closedPoll.question).click();
	await page.getByText('Final counts').waitFor();
	await captureScreen(page, 'polls/details-closed');

	await openInApp(page, poll.url);
	await page.getByRole('radio', { name: 'Saturday' }).click();
	await captureScreen(page, 'polls/response');

	await getButton(page, 'Send answer').click();
	await page.getByText('Live counts').waitFor();
	await captureScreen(page, 'polls/answered');

	await openInApp(page, closedPoll.url);
	await page.getByText('Final counts').waitFor();
	await captureScreen(page, 'polls/closed');

	await openInApp(page, '/p/unknown');
	await page.getByText('This poll does not exist').waitFor();
	await captureScreen(page, 'polls/not-found');
});
