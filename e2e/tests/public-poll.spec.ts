import type { Page } from '@playwright/test';
import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { answerPoll, createPoll } from '@tallyseal/dev/scenarios/polls';
import { expectAccessiblePage } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';

async function answerSaturday(page: Page): Promise<void> {
	await page.getByRole('radio', { name: 'Saturday' }).check();
	await getButton(page, 'Send answer').click();
}

test('a browser answers a poll once and then sees its own answer', async ({ page, stack }) => {
	await page.goto((await createPoll((await createOrganiser(stack)).client)).url);
	await expect(page.getByText('Non-binding', { exact: true })).toBeVisible();
	await expectAccessiblePage(page);

	await answerSaturday(page);
	await expect(page.getByText('1 answer', { exact: true })).toBeVisible();
	await page.reload();

	await expect(page.getByText('Saturday Your answer')).toBeVisible();
	await expect(page.getByRole('radio')).toHaveCount(0);
	await expectAccessiblePage(page);
});

test("the web page follows other people's answers", async ({ page, stack }) => {
	const { url, slug } = await createPoll((await createOrganiser(stack)).client);
	await page.goto(url);
	await answerSaturday(page);
	await expect(getHeading(page, 'Live counts')).toBeVisible();

	await answerPoll(stack, slug, [0, 2]);

	await expect(page.getByText('3 answers')).toBeVisible();
});

test('an answer that is sent again after a lost reply counts once', async ({ page, stack }) => {
	await page.route(/\/votes$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
	const { client } = await createOrganiser(stack);
	const { url, slug } = await createPoll(client);
	await page.goto(url);
	await answerSaturday(page);
	await expect(page.getByRole('alert')).toContainText('could not reach the server');

	await getButton(page, 'Send answer').click();

	await expect(page.getByText('Your answer is counted')).toBeVisible();
	expect((await client.getPoll({ slug })).voteCount).toBe(1);
});

test('a closed poll shows its final counts and takes no answer', async ({ page, stack }) => {
	const { client } = await createOrganiser(stack);
	const { url, slug } = await createPoll(client);
	await client.closePoll({ slug });

	await page.goto(url);

	await expect(getHeading(page, 'Final counts')).toBeVisible();
	await expect(getButton(page, 'Send answer')).toHaveCount(0);
});

test('an unknown poll says that it does not exist', async ({ page, stack }) => {
	await page.goto(`${stack.serverUrl}/p/unknown`);

	await expect(getHeading(page, 'This poll does not exist')).toBeVisible();
	await expectAccessiblePage(page);
});
