import {
	createAccount,
	createOrganiser,
	TEST_PASSWORD,
	waitForMailedToken,
} from '@tallyseal/dev/scenarios/accounts';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice, navigateTo, renderApp } from '../../../testing';
import { pressButton } from './interactions';
import { signInTestDevice, storeTestSession } from './sign-in-test-device';

const EMAIL = 'ann@example.org';

async function submitSignUp(password: string) {
	await pressButton(/^Sign up/);
	fireEvent.changeText(await screen.findByLabelText('Your name'), 'Ann Lee');
	fireEvent.changeText(screen.getByLabelText('Email address'), EMAIL);
	fireEvent.changeText(screen.getByLabelText('Password'), password);
	await pressButton('Create account');
}

test('a short password is refused beside its field', async () => {
	await renderApp((await createTestDevice()).services);

	await submitSignUp('short');

	expect(await screen.findByText('Use at least 12 characters.')).toBeOnTheScreen();
});

test("a link of another sign-up than this phone's asks for the password", async () => {
	const { standIn, services } = await createTestDevice();
	await renderApp(services);
	await submitSignUp(TEST_PASSWORD);
	await screen.findByText('Check your email');
	const signUpRequest = { name: 'Mallory', email: EMAIL, password: 'a password of a stranger' };
	await standIn.routes.signUp?.({ signUpRequest }, standIn, null);

	navigateTo('ConfirmEmail', { token: await waitForMailedToken(standIn, EMAIL, 'verify-email') });
	await pressButton('Confirm my address');

	expect(await screen.findByText(/Enter the password that you chose/)).toBeOnTheScreen();
});

test('an invited account can create its own organisation instead', async () => {
	const { standIn, services } = await createTestDevice();
	const organiser = await createOrganiser(standIn);
	await organiser.client.sendInvitation({ invitationRequest: { email: EMAIL, role: 'board' } });
	await storeTestSession(services, await createAccount(standIn, { email: EMAIL }));
	await renderApp(services);
	await screen.findByRole('button', { name: 'Join Riverside Housing Co-operative' });

	await pressButton('Create new organisation');
	fireEvent.changeText(await screen.findByLabelText('Organisation name'), 'Choir');
	await pressButton('Create organisation');

	expect(await screen.findByRole('tab', { name: 'Polls' })).toBeOnTheScreen();
	expect(screen.getByText('Choir')).toBeOnTheScreen();
});

test('a sent invitation appears on the Team screen', async () => {
	const device = await createTestDevice();
	await signInTestDevice(device);
	await renderApp(device.services);
	navigateTo('Team');

	await pressButton('Invite someone');
	fireEvent.changeText(await screen.findByLabelText('Email address'), EMAIL);
	fireEvent.press(screen.getByRole('radio', { name: /^Observer/ }));
	await pressButton('Send invitation');

	expect(await screen.findByText(/^Observer · Expires/)).toBeOnTheScreen();
});

test('an observer gets neither Directory, Polls nor Billing', async () => {
	const device = await createTestDevice();
	await signInTestDevice(device, 'observer');

	await renderApp(device.services);

	await screen.findByRole('tab', { name: 'Audit' });
	expect(screen.queryAllByRole('tab', { name: /Directory|Polls|Billing/ })).toEqual([]);
});
