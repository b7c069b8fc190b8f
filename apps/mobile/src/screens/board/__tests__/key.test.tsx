import {
	createTestCancellation,
	createTestExtension,
	sealConfiguration,
} from '@tallyseal/protocol/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { navigateTo } from '../../../testing';
import { storeTestSession } from '../../account/__tests__/sign-in-test-device';
import {
	createShareHolderDevice,
	enterPassphrase,
	pressButton,
	refetchServerData,
} from './board-test-device';

/** Opens the election, and waits until the stored share remembers its seal. */
async function openPublishedElection() {
	const device = await createShareHolderDevice();
	const { store } = await device.openElection();
	await waitFor(async () =>
		expect((await device.keyStore.readKeys()).keysByAttempt[1]).toMatchObject({
			state: { configSeal: device.election.configSeal },
		}),
	);
	return { ...device, store };
}

test('Check my key proves the share to the server', async () => {
	const { board } = await openPublishedElection();
	const previousCheckTime = board.members[0]?.keyCheckedAt;

	await pressButton('Check my key');
	await enterPassphrase('Check now');

	expect(await screen.findByText('Your key works')).toBeOnTheScreen();
	expect(board.members[0]?.keyCheckedAt).not.toBe(previousCheckTime);
});

test('a wrong passphrase fails without a request', async () => {
	const { standIn } = await openPublishedElection();
	standIn.routes.checkBoardKey = jest.fn();

	await pressButton('Check my key');
	await enterPassphrase('Check now', 'not the passphrase');

	expect(await screen.findByText('That passphrase is wrong.')).toBeOnTheScreen();
	expect(standIn.routes.checkBoardKey).not.toHaveBeenCalled();
});

test('the lockout after five wrong passphrases survives a restart', async () => {
	const device = await openPublishedElection();
	await pressButton('Check my key');
	for (let failureCount = 1; failureCount <= 5; failureCount += 1) {
		await enterPassphrase('Check now', 'not the passphrase');
		await waitFor(async () =>
			expect((await device.keyStore.readKeys()).lockout.failureCount).toBe(failureCount),
		);
	}

	await device.openElection();
	await pressButton('Check my key');

	expect(
		await screen.findByText(/Too many wrong tries. Try again in \d+ second/),
	).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Check now' })).toBeDisabled();
});

test('the share survives signing out', async () => {
	const device = await openPublishedElection();
	navigateTo('Account');
	await pressButton('Sign out');
	await screen.findByText('I have voting credentials');

	await storeTestSession(device.services, device.members[0]);
	await device.openElection();
	await pressButton('Check my key');
	await enterPassphrase('Check now');

	expect(await screen.findByText('Your key works')).toBeOnTheScreen();
});

test('a restart announced after Publish is refused, and the share works afterwards', async () => {
	const { board, store } = await openPublishedElection();
	const originalBoard = { ...board };
	const members = board.members.map(({ id, email, checkNonce }) => ({ id, email, checkNonce }));
	Object.assign(board, { attempt: 2, state: 'draft', publication: null, members });

	refetchServerData(store);
	expect(await screen.findByText('Something does not add up')).toBeOnTheScreen();

	Object.assign(board, originalBoard);
	refetchServerData(store);
	await pressButton('Check my key');
	await enterPassphrase('Check now');
	expect(await screen.findByText('Your key works')).toBeOnTheScreen();
});

test('a configuration that changes after Publish is reported', async () => {
	const { board, election, store } = await openPublishedElection();
	const { configurationJson, configSeal } = sealConfiguration({
		...election.configuration,
		title: 'Another title',
	});
	board.publication = { configurationJson, configSeal, amendments: [] };

	refetchServerData(store);

	expect(
		await screen.findByText(/The election has changed since it was published/),
	).toBeOnTheScreen();
});

test('an extension is shown with its reason', async () => {
	const { setAmendments, store } = await openPublishedElection();
	setAmendments([createTestExtension()]);

	refetchServerData(store);

	expect(await screen.findByText('The organiser’s reason: Mail was delayed')).toBeOnTheScreen();
});

test('after a cancellation the key is deleted only when the member asks', async () => {
	const { board, setAmendments, store, keyStore } = await openPublishedElection();
	setAmendments([createTestCancellation()]);
	board.state = 'cancelled';
	refetchServerData(store);

	await pressButton(/Delete my key/);
	expect((await keyStore.readKeys()).keysByAttempt[1]?.kind).toBe('share');
	await pressButton('Delete key');

	await screen.findByText('Your key was deleted');
	expect((await keyStore.readKeys()).keysByAttempt).toEqual({});
});

test('an unreadable keychain is an error, not a missing key', async () => {
	const device = await createShareHolderDevice();
	const { getSecret } = device.services.keychain;
	device.services.keychain.getSecret = (name) =>
		name.startsWith('board-keys')
			? Promise.reject(new Error('keychain is locked'))
			: getSecret(name);

	await device.openElection();

	expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
});
