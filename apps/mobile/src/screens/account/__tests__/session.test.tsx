import { api } from '@tallyseal/api';
import { getAccountsState } from '@tallyseal/dev/api-stand-in/routes/accounts';
import {
	createOrganiser,
	createTeamMember,
	TEST_PASSWORD,
} from '@tallyseal/dev/scenarios/accounts';
import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../../navigation/navigation-ref';
import { auditHeadVerified, selectAuditHead } from '../../../store/audit-head-slice';
import { createTestDevice, navigateTo, renderApp } from '../../../testing';
import { readStoredSession } from '../session-keychain';
import { getLastSocket } from './fake-web-socket';
import { expireSession, pressButton, pressDialogButton, submitSignIn } from './interactions';
import { signInTestDevice } from './sign-in-test-device';

const HEAD = { seq: 3, hash: 'a'.repeat(64) };

async function renderSignedIn() {
	const device = await createTestDevice();
	const account = await signInTestDevice(device);
	const app = await renderApp(device.services);
	await screen.findByRole('button', { name: 'Account' });
	return { ...device, ...app, account };
}

test('the session token is in the keychain and not in plain storage', async () => {
	const { standIn, services } = await createTestDevice();
	const { email } = await createOrganiser(standIn);
	const { persistor } = await renderApp(services);
	navigateTo('SignIn');

	await submitSignIn(email);

	await screen.findByRole('button', { name: 'Account' });
	await persistor.flush();
	const session = await readStoredSession(services.keychain);
	expect(session?.token).toEqual(expect.any(String));
	expect(await services.storage.getItem('persist:tallyseal')).not.toContain(session?.token);
});

test('a board member who signs in gets the board home, not the Console', async () => {
	const { standIn, services } = await createTestDevice();
	const { email } = await createTeamMember(standIn, await createOrganiser(standIn), 'board');
	await renderApp(services);
	navigateTo('SignIn');

	await submitSignIn(email);

	await screen.findByRole('button', { name: 'Account' });
	expect(navigationRef.getCurrentRoute()?.name).toBe('BoardHome');
});

test('a wrong password is shown, and the address is kept', async () => {
	const { services } = await createTestDevice();
	await renderApp(services);
	navigateTo('SignIn');

	await submitSignIn('ann@example.org', 'wrong');

	await screen.findByText('The email address or the password is wrong.');
	expect(screen.getByLabelText('Email address')).toHaveDisplayValue('ann@example.org');
});

test('an unverified address leads to Verify email, not to the Console', async () => {
	const { standIn, services } = await createTestDevice();
	const signUpRequest = { name: 'Ann', email: 'ann@example.org', password: TEST_PASSWORD };
	await standIn.routes.signUp?.({ signUpRequest }, standIn, null);
	await renderApp(services);
	navigateTo('SignIn');

	await submitSignIn(signUpRequest.email);

	expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('the app starts signed in while the server is unreachable', async () => {
	const { services } = await renderSignedIn();
	cleanup();
	services.connectivity.setOnline(false);
	const { standIn: stoppedServer } = await createTestDevice();
	stoppedServer.routes = {};

	await renderApp({ ...services, serverUrl: stoppedServer.serverUrl });

	expect(await screen.findByText('Riverside Housing Co-operative')).toBeOnTheScreen();
});

test('an expired session returns to Sign in, and signing in again finds the data kept', async () => {
	const { standIn, store, account } = await renderSignedIn();
	act(() => void store.dispatch(auditHeadVerified(HEAD)));

	await expireSession(standIn);
	await submitSignIn(account.email);

	await screen.findByRole('button', { name: 'Account' });
	expect(selectAuditHead(store.getState())).toEqual(HEAD);
});

test('an account that changed organisation while expired loses the former audit head', async () => {
	const { standIn, store, account } = await renderSignedIn();
	act(() => void store.dispatch(auditHeadVerified(HEAD)));
	await expireSession(standIn);
	const organisation = { id: 'other', name: 'Harbour Guild', locale: 'en' as const };
	getAccountsState(standIn).accounts[0]!.details.organisation = organisation;

	await submitSignIn(account.email);

	await screen.findByText('Harbour Guild');
	expect(selectAuditHead(store.getState())).toBeNull();
});

test('a refetch that finds the account unchanged does not write to the keychain', async () => {
	const { services, store } = await renderSignedIn();
	await act(() => Promise.all(store.dispatch(api.util.getRunningQueriesThunk())));
	const setSecret = jest.spyOn(services.keychain, 'setSecret').mockClear();
	const options = { forceRefetch: true, subscribe: false };

	await act(async () => void store.dispatch(api.endpoints.getAccount.initiate(undefined, options)));
	await act(() => Promise.all(store.dispatch(api.util.getRunningQueriesThunk())));

	expect(setSecret).not.toHaveBeenCalled();
});

test('another account does not inherit the data of an expired session', async () => {
	const { standIn, store } = await renderSignedIn();
	const { email } = await createOrganiser(standIn, { organisationName: 'Harbour Guild' });
	act(() => void store.dispatch(auditHeadVerified(HEAD)));

	await expireSession(standIn);
	await submitSignIn(email);

	await screen.findByText('Harbour Guild');
	expect(selectAuditHead(store.getState())).toBeNull();
});

test("signing out clears the organisation's data but no other secret", async () => {
	const { services, store, account } = await renderSignedIn();
	await services.keychain.setSecret('key-share', 'encrypted');
	navigateTo('Account');

	await pressButton('Sign out');
	await pressDialogButton('Sign out?', 'Sign out');

	await screen.findByText('I have voting credentials');
	await waitFor(() =>
		expect(JSON.stringify(store.getState())).not.toContain(account.organisationId),
	);
	expect(await readStoredSession(services.keychain)).toMatchObject({ token: null, account: null });
	expect(await services.keychain.getSecret('key-share')).toBe('encrypted');
	expect(services.files.clearCache).toHaveBeenCalled();
});

test('a burst of bounces shows one notification', async () => {
	const { services } = await renderSignedIn();

	for (const kind of ['notice_bounced', 'notices_changed', 'notice_bounced']) {
		act(() => getLastSocket().receive({ kind, electionId: 'one' }));
	}

	await waitFor(() => expect(services.notifications.showNotification).toHaveBeenCalled());
	expect(services.notifications.showNotification.mock.calls).toEqual([
		[expect.objectContaining({ title: 'An email bounced' }), 'Elections'],
	]);
});
