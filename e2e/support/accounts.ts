import type { Page } from '@playwright/test';
import { TEST_PASSWORD, type TestAccount } from '@tallyseal/dev/scenarios/accounts';
import type { StackAddresses } from '@tallyseal/dev/stack/test-stack';
import { getButton, getField } from './locators';

/** Opens the app signed in as `account`, by writing its session to the preview's keychain. */
export async function signIn(
	page: Page,
	{ previewUrl }: StackAddresses,
	account: TestAccount,
): Promise<void> {
	const session = {
		token: account.sessionToken,
		account: await account.client.getAccount(),
		pendingSignUp: null,
	};
	// An empty page of the preview's origin, so that the app cannot overwrite the session.
	await page.route(`${previewUrl}/empty`, (route) => route.fulfill({ contentType: 'text/html' }));
	await page.goto(`${previewUrl}/empty`);
	await page.evaluate(
		(value) => localStorage.setItem('keychain:session', value),
		JSON.stringify(session),
	);
	await page.goto(previewUrl);
}

export async function submitSignInForm(
	page: Page,
	email: string,
	password = TEST_PASSWORD,
): Promise<void> {
	await getField(page, 'Email address').fill(email);
	await getField(page, 'Password').fill(password);
	await getButton(page, 'Sign in').click();
}

/** Signs up from the Welcome screen, and stops on the screen that waits for the link. */
export async function signUpInApp(page: Page, email: string): Promise<void> {
	await page.goto('/');
	await getButton(page, /^Sign up/).click();
	await getField(page, 'Your name').fill('Fiona Gale');
	await getField(page, 'Email address').fill(email);
	await getField(page, 'Password').fill(TEST_PASSWORD);
	await getField(page, 'Organisation name').fill('Alder Wharf Co-op');
	await getButton(page, 'Create account').click();
	await page.getByText('Check your email').waitFor();
}
