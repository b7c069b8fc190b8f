import { createOrganiser, TEST_PASSWORD } from '@tallyseal/dev/scenarios/accounts';
import { createApiClient } from '@tallyseal/dev/scenarios/api-client';
import { createElection } from '@tallyseal/dev/scenarios/elections';
import { createUniqueAddress, waitForLink } from '@tallyseal/dev/scenarios/inbox';
import { createVoter, waitForCode } from '@tallyseal/dev/scenarios/registration';
import { buildTestRecord } from '@tallyseal/protocol/testing';
import { randomUUID } from 'node:crypto';
import { expectAccessiblePage } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getHeading } from '../support/locators';
import { expectFullyVerified, serveRecord } from '../support/results';

const ELECTION_ID = '6f1c2a34-7b8d-4e9f-a012-3456789abcde';
const APP_LINK_HEADINGS = {
	'/c#ABCD1234WXYZ': 'Cast your vote',
	[`/r/${ELECTION_ID}`]: 'Register to vote',
	'/l/invitation': 'You are invited',
	[`/l/board/${ELECTION_ID}`]: 'Your board task',
	'/l/verify-email#token': 'Confirm your email address',
	'/l/reset-password#token': 'Choose a new password',
	'/l/new-code#token': 'Get a new voting code',
};

test.use({ baseURL: ({ stack }, provide) => provide(stack.serverUrl) });

for (const [path, heading] of Object.entries(APP_LINK_HEADINGS)) {
	test(`${path} is accessible and leads to the same link in the app`, async ({ page, stack }) => {
		await page.goto(path);

		await expect(getHeading(page, heading)).toBeVisible();
		await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
			'href',
			`${stack.previewUrl}${path}`,
		);
		await expectAccessiblePage(page);
	});
}

for (const [path, heading] of [
	['/', 'Check a certificate'],
	['/l/verify-em', 'Page not found'],
	['/l/verify-email', 'Page not found'],
] as const) {
	test(`${path} is accessible and says "${heading}"`, async ({ page }) => {
		await page.goto(path);

		await expect(getHeading(page, heading)).toBeVisible();
		await expectAccessiblePage(page);
	});
}

test('the credential page shows the code of the latest link', async ({ page }) => {
	await page.goto('/c#ABCD1234WXYZ');
	await expect(page.getByText('ABCD-1234-WXYZ')).toBeVisible();

	await page.goto('/c#0000-1111-2222');

	await expect(page.getByText('0000-1111-2222')).toBeVisible();
});

test('a malformed certificate code is refused beside its field', async ({ page }) => {
	await page.goto('/v');

	await getField(page, 'Certificate code').fill('ABC');
	await getButton(page, 'Check certificate').click();

	await expect(getField(page, 'Certificate code')).toHaveAccessibleDescription(/has 10 letters/);
});

test('opening a link sends only GET requests, and never its fragment', async ({ page }) => {
	const secret = randomUUID();
	const requests: string[] = [];
	page.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));

	for (const path of ['/l/verify-email', '/l/reset-password', '/l/new-code', '/c']) {
		await page.goto(`${path}#${secret}`, { waitUntil: 'networkidle' });
	}

	expect(requests.filter((request) => !request.startsWith('GET '))).toEqual([]);
	expect(requests.filter((request) => request.includes(secret))).toEqual([]);
});

test('the pages load from their own origin and within their policy', async ({ page, stack }) => {
	const origins = new Set<string>();
	const errors: string[] = [];
	page.on('request', (request) => origins.add(new URL(request.url()).origin));
	page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

	await page.goto('/c#ABCD1234WXYZ', { waitUntil: 'networkidle' });
	await page.goto(await serveRecord(page, await buildTestRecord({ votes: [[['Ann Lee']]] })));
	await expectFullyVerified(page);

	expect([...origins]).toEqual([stack.serverUrl]);
	expect(errors).toEqual([]);
});

test("the language is the browser's until the visitor picks another", async ({
	openDevice,
	stack,
}) => {
	const page = await openDevice({ locale: 'de-AT' });
	await page.goto(stack.serverUrl);
	await expect(page.locator('html')).toHaveAttribute('lang', 'de');

	await page.getByRole('combobox').selectOption({ label: 'Polski' });
	await page.reload();

	await expect(page.locator('html')).toHaveAttribute('lang', 'pl');
});

test('an address is confirmed on the web page, with the password of the sign-up', async ({
	page,
	stack,
}) => {
	const credentials = { email: createUniqueAddress(), password: TEST_PASSWORD };
	const client = createApiClient(stack);
	await client.signUp({ signUpRequest: { ...credentials, name: 'Fiona Gale' } });
	await page.goto((await waitForLink(stack, credentials.email, '/l/verify-email')).href);

	await getField(page, 'Password').fill('another password');
	await getButton(page, 'Confirm my address').click();
	await expect(getField(page, 'Password')).toHaveAttribute('aria-invalid', 'true');
	await getField(page, 'Password').fill(TEST_PASSWORD);
	await getButton(page, 'Confirm my address').click();

	await expect(getHeading(page, 'Your address is confirmed')).toBeVisible();
	expect((await client.signIn({ signInRequest: credentials })).account.name).toBe('Fiona Gale');
});

test('a password is reset on the web page', async ({ page, stack }) => {
	const { email, client } = await createOrganiser(stack);
	const password = 'a new and longer password';
	await client.requestPasswordReset({ emailRequest: { email } });
	await page.goto((await waitForLink(stack, email, '/l/reset-password')).href);

	await getField(page, 'New password').fill(password);
	await getButton(page, 'Save the password').click();

	await expect(getHeading(page, 'Your password is changed')).toBeVisible();
	expect((await client.signIn({ signInRequest: { email, password } })).account.email).toBe(email);
});

test('a new voting code is confirmed on the web page', async ({ page, stack }) => {
	const { client } = await createOrganiser(stack);
	const { email, code } = await createVoter(stack, client, (await createElection(client)).id);
	await createApiClient(stack).requestLostCode({ lostCodeRequest: { email } });
	await page.goto((await waitForLink(stack, email, '/l/new-code')).href);

	await getButton(page, 'Send me a new code').click();

	await expect(getHeading(page, 'A new code is on its way')).toBeVisible();
	expect(await waitForCode(stack, email, 1)).not.toBe(code);
});

test('a forged token is refused with its cause', async ({ page }) => {
	await page.goto('/l/new-code#forged');

	await getButton(page, 'Send me a new code').click();

	await expect(page.getByRole('alert')).toContainText('link');
});
