import {
	createAccount,
	createOrganiser,
	createTeamMember,
} from '@tallyseal/dev/scenarios/accounts';
import { createUniqueAddress, waitForLink } from '@tallyseal/dev/scenarios/inbox';
import { createDraft, createElection } from '@tallyseal/dev/scenarios/elections';
import { signIn, signUpInApp } from '../support/accounts';
import { captureConfirmation } from '../support/dialogs';
import { openInApp, test } from '../support/fixtures';
import { getButton, getField, getRow } from '../support/locators';
import { captureScreen } from '../support/screenshot';

const LONG_NAME = 'Małgorzata Brzęczyszczykiewicz';
const LONG_ORGANISATION_NAME = 'Wohnungsgenossenschaft am Alten Hafen und Umgebung';

test('signed out', async ({ page }) => {
	await page.goto('/');
	await getButton(page, /^Language/).waitFor();
	await captureScreen(page, 'account/welcome');
	await getButton(page, /^Language/).click();
	await captureScreen(page, 'account/language');

	await page.goto('/');
	await getButton(page, /^Sign up/).click();
	await captureScreen(page, 'account/sign-up');
	await captureScreen(page, 'account/sign-up-errors', {
		open: async (t) => {
			await getButton(page, t('account:signUp.submit')).click();
			await page.getByText(t('common:form.required')).first().waitFor();
		},
	});
	await getButton(page, 'I already have an account').click();
	await getField(page, 'Email address').fill(createUniqueAddress('nobody'));
	await getField(page, 'Password').fill('not the password');
	await captureScreen(page, 'account/sign-in-error', {
		open: async (t) => {
			await getButton(page, t('account:signIn.submit')).click();
			await page.getByText(t('account:errors.sign_in_failed')).waitFor();
		},
	});
	await getButton(page, 'I forgot my password').click();
	await captureScreen(page, 'account/forgot-password');
	await getButton(page, 'Send the link').click();
	await page.getByText('Check your email').waitFor();
	await captureScreen(page, 'account/reset-link-sent');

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
	const organiser = await createOrganiser(stack, { organisationName: LONG_ORGANISATION_NAME });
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
	await createTeamMember(stack, organiser, 'board', { name: LONG_NAME });
	await organiser.client.sendInvitation({
		invitationRequest: { email: createUniqueAddress('owen'), role: 'observer' },
	});
	await signIn(page, stack, organiser);
	await getButton(page, 'Account').click();
	await captureScreen(page, 'account/account');
	await captureConfirmation(page, 'account/sign-out', (t) =>
		getButton(page, t('account:account.signOut')),
	);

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
	await captureConfirmation(page, 'account/remove-member', (t) =>
		getButton(page, t('account:team.removeLabel', { name: LONG_NAME })),
	);
	await captureConfirmation(page, 'account/withdraw-invitation', (t) =>
		page.getByText(t('account:team.revoke'), { exact: true }),
	);
	await getButton(page, 'Invite someone').click();
	await captureScreen(page, 'account/invite');
});

test('unsent drafts', async ({ page, stack }) => {
	const colleague = await createOrganiser(stack);
	const organiser = await createTeamMember(stack, colleague, 'organiser', { name: LONG_NAME });
	await createDraft(organiser.client);
	await signIn(page, stack, organiser);
	await getRow(page, 'Annual Election').click();
	await getField(page, 'Title').waitFor();
	await page.context().setOffline(true);
	await getField(page, 'Title').fill('Annual Election 2027');
	await colleague.client.removeTeamMember({ accountId: organiser.accountId });
	await page.context().setOffline(false);
	await page.getByText('Unsent drafts').waitFor();
	await captureScreen(page, 'account/unsent-drafts');
	await captureConfirmation(page, 'account/delete-unsent-drafts', (t) =>
		getButton(page, t('common:actions.delete')),
	);

	await organiser.client.createOrganisation({
		profileRequest: { name: LONG_ORGANISATION_NAME, locale: 'en' },
	});
	await page.reload();
	await page.getByRole('tab', { name: 'Polls' }).waitFor();
	await getButton(page, 'Account').click();
	await captureScreen(page, 'account/move-unsent-drafts');
	await getButton(page, 'Delete account').click();
	await getField(page, 'Password').fill(organiser.password);
	await captureConfirmation(page, 'account/confirm-deletion', (t) =>
		getButton(page, t('account:deletion.submit')),
	);
});

test('a blocked deletion', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	await createElection(organiser.client);
	await signIn(page, stack, organiser);
	await getButton(page, 'Account').click();
	await getButton(page, 'Delete account').click();
	await page.getByText('You cannot delete your account yet').waitFor();
	await captureScreen(page, 'account/delete-account-blocked');
});

test('an expired session', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	await signIn(page, stack, organiser);
	await getButton(page, 'Account').waitFor();
	await organiser.client.changePassword({
		changePasswordRequest: {
			currentPassword: organiser.password,
			newPassword: 'an altogether new one',
		},
	});
	await page.reload();
	await page.getByText('Your session has ended').waitFor();
	await captureScreen(page, 'account/session-expired');
});
