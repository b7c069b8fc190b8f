import { answerPoll, createPoll } from '@tallyseal/dev/scenarios/polls';
import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import type { Page } from '@playwright/test';
import { getButton } from '../support/accounts';
import { test } from '../support/fixtures';
import { getHeading, serveRecord } from '../support/results';
import { buildCancelledRecord, buildMeetingRecord } from '../support/sample-records';
import { captureScreen } from '../support/screenshot';

test.use({ baseURL: ({ stack }, provide) => provide(stack.serverUrl) });

async function capturePage(page: Page, name: string): Promise<void> {
	await captureScreen(page, `web-${name}`);
}

test('landing pages', async ({ page }) => {
	const paths = {
		home: '/',
		credential: '/c#M4TQ8ZC2VK7D',
		registration: '/r/6f1c2a34-7b8d-4e9f-a012-3456789abcde',
		invitation: '/l/invitation',
		board: '/l/board/6f1c2a34-7b8d-4e9f-a012-3456789abcde',
		'verify-email': '/l/verify-email#token',
		'reset-password': '/l/reset-password#token',
		'new-code': '/l/new-code#token',
		'not-found': '/l/verify-em',
		'unknown-code': '/v/ZZZZZZZZZZ',
	};
	for (const [name, path] of Object.entries(paths)) {
		await page.goto(path, { waitUntil: 'networkidle' });
		await capturePage(page, name);
	}
});

test('verification page', async ({ page }) => {
	const record = await buildMeetingRecord();
	const result = record.header.result!;
	const path = await serveRecord(page, record);
	await page.route(/\/verify\//, (route) => route.fulfill({ json: record.election.configuration }));
	await page.goto(`/v/${result.certificates[0]!.verifyCode}`);
	await getHeading(page, 'Fully verified').waitFor();
	await capturePage(page, 'verified');

	await page.route(/record\/proofs/, () => undefined, { times: 1 });
	await page.goto(path);
	await getHeading(page, 'All 3 seals match').waitFor();
	await capturePage(page, 'checking');

	result.tallyJson = result.tallyJson.replace('"votes":3}', '"votes":5}');
	await page.reload();
	await getHeading(page, 'Mismatch').waitFor();
	await capturePage(page, 'mismatch');

	await page.goto(await serveRecord(page, await buildMeetingRecord('closed')));
	await page.getByTestId('encrypted-totals-hash').waitFor();
	await capturePage(page, 'closed');

	await page.goto(await serveRecord(page, await buildCancelledRecord()));
	await getHeading(page, 'This election was cancelled').waitFor();
	await capturePage(page, 'cancelled');
});

test('poll page', async ({ page, stack }) => {
	const { slug } = await createPoll((await createOrganiser(stack)).client);
	await answerPoll(stack, slug, [0, 1, 1, 1, 2]);
	await page.goto(`/p/${slug}`);
	await page.getByRole('radio', { name: 'Saturday' }).check();
	await capturePage(page, 'poll');

	await getButton(page, 'Send answer').click();
	await getHeading(page, 'Live counts').waitFor();
	await capturePage(page, 'poll-counts');
});
