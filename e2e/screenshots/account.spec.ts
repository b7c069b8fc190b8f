import {
	createAccount,
	createOrganiser,
	createTeamMember,
} from '@tallyseal/dev/scenarios/accounts';
import { createUniqueAddress, waitForLink } from '@tallyseal/dev/scenarios/inbox';
import { getButton, signIn, signUpInApp, submitSignInForm } from '../support/accounts';
import { openInApp, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshot';

test('signed out', async ({ page }) => {
	await page.goto('/');
	await getButton(page, /^Language/).waitFor();
	await captureScreen(page, 'account/welcome');
	await getButton(page, /^Language/).click();
	await captureScreen(page, 'account/language');

	await page.goto('/');
	await getButton(page, /^Sign up/).click();
	await captureScreen(page, 'account/sign-up');
	await getButton(page, 'I already have an account').click();
	await submitSignInForm(page, 'nobody@example.org');
	await page.getByText('is wrong').waitFor();
	await captureScreen(page, 'account/sign-in-error');
	await getButton(page, 'I forgot my password').click();
	await captureScreen(page, 'account/forgot-password');

	await openInApp(page, '/l/verify-email#expired');
	await getButton(page, 'Confirm my address').waitFor();
	await captureScreen(page, 'account/confirm-email-password');
	await openInApp(page, '/l/reset-password#expired');
	await page.getByLabel('New password', { exact: true }).fill('an altogether new one');
	await captureScreen(page, 'account/reset-password');
	await getButton(page, 'Save new password').click();
	await page.getByText('no longer works').waitFor();
	await captureScreen(page, 'account/link-expired');
});

test('joining', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const email = createUniqueAddress('fiona');
	await organiser.client.sendInvitation({ invitationRequest: { email, role: 'board' } });
	await signUpInApp(page, email);
	await captureScreen(page, 'account/verify-email');
	await openInApp(page, await waitForLink(stack, email, '/l/verify-email'));
	await getButton(page, 'Confirm my address').waitFor();
	await captureScreen(page, 'account/confirm-email');
	await getButton(page, 'Confirm my address').click();
	await getButton(page, /^Join/).waitFor();
	await captureScreen(page, 'account/join-or-create');
	await getButton(page, 'Create new organisation').click();
	await captureScreen(page, 'account/create-organisation');

	await signIn(page, stack, await createAccount(stack));
	await page.getByText('You are not in an organisation').waitFor();
	await captureScreen(page, 'account/no-organisation');
});

test('settings', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack, { name: 'Fiona Gale' });
	await createTeamMember(stack, organiser, 'board', { name: 'Małgorzata Brzęczyszczykiewicz' });
	await organiser.client.sendInvitation({
		invitationRequest: { email: createUniqueAddress('owen'), role: 'observer' },
	});
	await signIn(page, stack, organiser);
	await getButton(page, 'Account').click();
	await captureScreen(page, 'account/account');

	for (const [row, name] of [
		['Change name', 'change-name'],
		['Change password', 'change-password'],
		['Delete account', 'delete-account'],
	] as const) {
		await getButton(page, row).click();
		await captureScreen(page, `account/${name}`);
		await getButton(page, 'Back').click();
	}
	await getButton(page, /^Team/).click();
	await page.getByText('Invited').waitFor();
	await captureScreen(page, 'account/team');
	await getButton(page, 'Invite someone').click();
	await captureScreen(page, 'account/invite');
});
