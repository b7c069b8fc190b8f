import { answerPoll, createPoll } from '@tallyseal/dev/scenarios/polls';
import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import type { Page } from '@playwright/test';
import { alterTally, buildLargeRecord, serveCertificate } from '../support/certificate-records';
import { test } from '../support/fixtures';
import { getButton, getField, getHeading } from '../support/locators';
import { serveRecord } from '../support/results';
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

test('outcomes of the forms', async ({ page }) => {
	await page.goto('/');
	await getButton(page, 'Check certificate').click();
	await capturePage(page, 'home-invalid-code');

	await page.goto('/l/reset-password#token');
	await getField(page, 'New password').fill('short');
	await getButton(page, 'Save the password').click();
	await page.locator('[aria-invalid=true], [role=alert]').waitFor();
	await capturePage(page, 'reset-password-refused');

	await page.route('**/lost-code-confirmations', (route) => route.fulfill({ status: 204 }));
	await page.goto('/l/new-code#token');
	await getButton(page, 'Send me a new code').click();
	await getHeading(page, 'A new code is on its way').waitFor();
	await capturePage(page, 'new-code-sent');
});

test('a result', async ({ page }) => {
	const record = await buildMeetingRecord();
	const path = await serveCertificate(page, record);
	await page.route(/record\/ballots/, () => undefined, { times: 1 });
	await page.goto(path);
	await page.getByRole('progressbar').waitFor();
	await capturePage(page, 'recounting');

	await page.route(/record\/proofs/, () => undefined, { times: 1 });
	await page.reload();
	await getHeading(page, 'All 3 seals match').waitFor();
	await capturePage(page, 'checking');

	await page.reload();
	await getHeading(page, 'Fully verified').waitFor();
	await getField(page, 'Your receipt').fill(record.receiptHashes[0]!);
	await getButton(page, 'Look up').click();
	await capturePage(page, 'verified');

	await page.route(/record$/, (route) => route.abort('internetdisconnected'));
	await page.reload();
	await getHeading(page, 'The check could not finish').waitFor();
	await capturePage(page, 'offline');
});

test('long names, among 100 candidates', async ({ page }) => {
	const record = await buildLargeRecord();
	await page.goto(await serveCertificate(page, record));
	await getHeading(page, 'Fully verified').waitFor();
	await capturePage(page, 'verified-100');

	alterTally(record, 1, 1250);
	await page.reload();
	await getHeading(page, 'Mismatch').waitFor();
	await capturePage(page, 'mismatch');
});

test('records without a result', async ({ page }) => {
	await page.goto(await serveRecord(page, await buildMeetingRecord('closed')));
	await page.getByTestId('encrypted-totals-hash').waitFor();
	await capturePage(page, 'closed');

	await page.goto(await serveRecord(page, await buildCancelledRecord()));
	await getHeading(page, 'This election was cancelled').waitFor();
	await capturePage(page, 'cancelled');
});

test('poll page', async ({ page, stack }) => {
	const { slug } = await createPoll((await createOrganiser(stack)).client, {
		options: ['Friday evening, straight after the repairs committee has met', 'Saturday', 'Sunday'],
	});
	await answerPoll(stack, slug, [0, 1, 1, 1, 2]);
	await page.goto(`/p/${slug}`);
	await getButton(page, 'Send answer').click();
	await capturePage(page, 'poll-no-answer');

	await page.getByRole('radio', { name: /^Friday/ }).check();
	await capturePage(page, 'poll');

	await getButton(page, 'Send answer').click();
	await getHeading(page, 'Live counts').waitFor();
	await capturePage(page, 'poll-counts');

	await page.goto('/p/unknown');
	await page.getByRole('heading', { level: 2 }).waitFor();
	await capturePage(page, 'poll-not-found');

	await page.route(/\/polls\//, (route) => route.abort('internetdisconnected'));
	await page.goto(`/p/${slug}`);
	await getButton(page, 'Try again').waitFor();
	await capturePage(page, 'poll-offline');
});
