import {
	createOrganiser,
	createTeamMember,
	TEST_PASSWORD,
} from '@tallyseal/dev/scenarios/accounts';
import { createApiClient } from '@tallyseal/dev/scenarios/api-client';
import { createUniqueAddress, waitForLink } from '@tallyseal/dev/scenarios/inbox';
import { expectAccessible } from '../support/accessibility';
import { signIn, signUpInApp, submitSignInForm } from '../support/accounts';
import { expect, openInApp, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';

const EMPTY_CONSOLE_TEXT = 'Create your first election';
const NEW_PASSWORD = 'an altogether new one';

test('acceptance check 1: sign up, verify the email and sign in to an empty Console', async ({
	page,
	stack,
	openDevice,
}) => {
	const email = createUniqueAddress();
	await signUpInApp(page, email);
	await openInApp(page, await waitForLink(stack, email, '/l/verify-email'));
	await getButton(page, 'Confirm my address').click();
	await expect(page.getByText(EMPTY_CONSOLE_TEXT).first()).toBeVisible();

	const otherPhone = await openDevice();
	await otherPhone.goto(stack.previewUrl);
	await getButton(otherPhone, /^Sign in/).click();
	await submitSignInForm(otherPhone, ` ${email.toUpperCase()} `);

	await expect(otherPhone.getByText(EMPTY_CONSOLE_TEXT).first()).toBeVisible();
});

test('acceptance check 2: an invited address is offered to join, and Join opens that organisation', async ({
	page,
	stack,
}) => {
	const organiser = await createOrganiser(stack, { organisationName: 'Harbour Guild' });
	const email = createUniqueAddress();
	await organiser.client.sendInvitation({ invitationRequest: { email, role: 'organiser' } });

	await signUpInApp(page, email);
	await openInApp(page, await waitForLink(stack, email, '/l/verify-email'));
	await getButton(page, 'Confirm my address').click();
	await expect(getButton(page, 'Create new organisation')).toBeVisible();
	await getButton(page, 'Join Harbour Guild').click();

	await expect(page.getByRole('heading', { name: 'Elections' })).toBeVisible();
	await expect(page.getByText('Harbour Guild', { exact: true })).toBeVisible();
});

test('a mail scanner that opens the link confirms nothing, and the link still works', async ({
	page,
	stack,
	openDevice,
}) => {
	const email = createUniqueAddress();
	await signUpInApp(page, email);
	const link = await waitForLink(stack, email, '/l/verify-email');

	await fetch(link, { method: 'HEAD' });
	await (await openDevice()).goto(link.href, { waitUntil: 'networkidle' });

	await expect(
		createApiClient(stack).signIn({ signInRequest: { email, password: TEST_PASSWORD } }),
	).rejects.toMatchObject({ code: 'email_not_verified' });
	await openInApp(page, link);
	await getButton(page, 'Confirm my address').click();
	await expect(getButton(page, 'Account')).toBeVisible();
});

test('the waiting phone signs in once another device confirms the address', async ({
	page,
	stack,
	openDevice,
}) => {
	const email = createUniqueAddress();
	await signUpInApp(page, email);

	const tablet = await openDevice({ baseURL: stack.previewUrl });
	await openInApp(tablet, await waitForLink(stack, email, '/l/verify-email'));
	await getField(tablet, 'Password').fill(TEST_PASSWORD);
	await getButton(tablet, 'Confirm my address').click();

	await expect(getButton(page, 'Account')).toBeVisible();
});

test('a password reset signs in here and sends the other phone to Sign in', async ({
	page,
	stack,
	openDevice,
}) => {
	const organiser = await createOrganiser(stack);
	const otherPhone = await openDevice();
	await signIn(otherPhone, stack, organiser);

	await page.goto('/');
	await getButton(page, /^Sign in/).click();
	await getField(page, 'Email address').fill(organiser.email);
	await getButton(page, 'I forgot my password').click();
	await getButton(page, 'Send the link').click();
	await openInApp(page, await waitForLink(stack, organiser.email, '/l/reset-password'));
	await getField(page, 'New password').fill(NEW_PASSWORD);
	await getButton(page, 'Save new password').click();

	await expect(getButton(page, 'Account')).toBeVisible();
	await expect(otherPhone.getByText('Your session has ended')).toBeVisible();
});

test('changing the password keeps this phone signed in', async ({ page, stack }) => {
	await signIn(page, stack, await createOrganiser(stack));
	await getButton(page, 'Account').click();
	await getButton(page, 'Change password').click();
	await getField(page, 'Current password').fill(TEST_PASSWORD);
	await getField(page, 'New password').fill(NEW_PASSWORD);
	await getButton(page, 'Save new password').click();

	await getButton(page, /^Team/).click();

	await expect(page.getByText('On the team')).toBeVisible();
});

test('the Team screen shows a new member live', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	await signIn(page, stack, organiser);
	await getButton(page, 'Account').click();
	await getButton(page, /^Team/).click();
	await expect(page.getByText('On the team')).toBeVisible();

	await createTeamMember(stack, organiser, 'board', { name: 'Marek Zielinski' });

	await expect(page.getByText('Marek Zielinski')).toBeVisible();
});

test('a removed member leaves the Console at once', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const observer = await createTeamMember(stack, organiser, 'observer');
	await signIn(page, stack, observer);
	await expect(page.getByRole('heading', { name: 'Elections' })).toBeVisible();

	await organiser.client.removeTeamMember({ accountId: observer.accountId });

	await expect(page.getByText('You are not in an organisation')).toBeVisible();
});

test('the account screens have no accessibility violation', async ({ page, stack }) => {
	await page.goto('/');
	await getButton(page, /^Sign up/).waitFor();
	await expectAccessible(page);
	await getButton(page, /^Sign up/).click();
	await getButton(page, 'Create account').click();
	await expectAccessible(page);

	await signIn(page, stack, await createOrganiser(stack));
	for (const name of ['Account', /^Team/, 'Invite someone']) {
		await getButton(page, name).click();
		await expectAccessible(page);
	}
});
