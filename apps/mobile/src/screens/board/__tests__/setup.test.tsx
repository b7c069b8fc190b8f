import { StandInError } from '@tallyseal/dev/api-stand-in/route';
import {
	configureBoard,
	confirmKey,
	submitPackage,
	submitSubShares,
} from '@tallyseal/dev/scenarios/board';
import { buildQrText } from '@tallyseal/protocol';
import { flipHexDigit } from '@tallyseal/protocol/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../testing';
import {
	choosePassphrase,
	createMemberDevice,
	createShareHolderDevice,
	enterPassphrase,
	PASSPHRASE,
	pressButton,
	refetchServerData,
	scanText,
} from './board-test-device';

const WAITING = 'You have done your part for now';

async function createSetupDevice() {
	const device = await createMemberDevice();
	const { organiser, members, electionId } = device;
	await configureBoard(organiser.client, electionId, members);
	const peers = members.slice(1);
	return {
		...device,
		submitPeerPackages: () =>
			Promise.all(
				peers.map(async (peer) => ({ peer, secrets: await submitPackage(peer, electionId) })),
			),
	};
}

type PeerStates = Awaited<
	ReturnType<Awaited<ReturnType<typeof createSetupDevice>>['submitPeerPackages']>
>;

function submitPeerSubShares(states: PeerStates) {
	return Promise.all(
		states.map(async ({ peer, secrets }) => ({
			peer,
			secrets: await submitSubShares(peer, secrets),
		})),
	);
}

/** The member stays on the screen, which has done steps 1 and 2, while the peers finish step 2. */
async function reachStepThree() {
	const device = await createSetupDevice();
	const afterStepOne = await device.submitPeerPackages();
	const { store } = await device.openElection();
	await choosePassphrase('Create my share');
	await screen.findByText('Step 2 of 3 · waiting for 2 members');
	return { ...device, store, peerStates: await submitPeerSubShares(afterStepOne) };
}

async function confirmFingerprint() {
	await pressButton('They are all the same');
	await pressButton('Yes, confirm the key');
}

test('the home screen shows the next task', async () => {
	const { services } = await createSetupDevice();

	await renderApp(services);

	expect(await screen.findByText('Set up your key')).toBeOnTheScreen();
	expect(screen.getByText('Step 1 of 3 · waiting for 3 members')).toBeOnTheScreen();
});

test('the home screen of an account on no board says what will happen', async () => {
	await renderApp((await createMemberDevice()).services);

	expect(await screen.findByText('You are not on a board yet')).toBeOnTheScreen();
});

test('a link to a board without the member says so', async () => {
	await (await createMemberDevice()).openElection();

	expect(await screen.findByText('You are not on this board')).toBeOnTheScreen();
});

test.each([
	{ passphrase: 'elevenchars', repetition: 'elevenchars', expected: 'Use at least 12 characters.' },
	{
		passphrase: PASSPHRASE,
		repetition: `${PASSPHRASE}!`,
		expected: 'The two passphrases are not the same.',
	},
])('a new passphrase is refused with: $expected', async ({ passphrase, repetition, expected }) => {
	const device = await createSetupDevice();
	await device.openElection();

	await choosePassphrase('Create my share', passphrase, repetition);

	expect(await screen.findByText(expected)).toBeOnTheScreen();
	expect((await device.keyStore.readKeys()).keysByAttempt).toEqual({});
});

test('setup survives closing the app between any two steps', async () => {
	const device = await createSetupDevice();
	await device.openElection();
	await choosePassphrase('Create my share');
	await screen.findByText(WAITING);

	const afterStepOne = await device.submitPeerPackages();
	await device.openElection();
	await enterPassphrase('Continue');
	await screen.findByText(WAITING);

	const afterStepTwo = await submitPeerSubShares(afterStepOne);
	await device.openElection();
	await enterPassphrase('Continue');
	await screen.findByTestId('board-fingerprint');

	await Promise.all(afterStepTwo.map(({ peer, secrets }) => confirmKey(peer, secrets)));
	await device.openElection();
	await enterPassphrase('Continue');
	await confirmFingerprint();

	expect(await screen.findByText('The organiser can now publish the election')).toBeOnTheScreen();
});

test('the steps advance by themselves while the screen stays open', async () => {
	const { store } = await reachStepThree();

	refetchServerData(store);

	expect(await screen.findByTestId('board-fingerprint')).toBeOnTheScreen();
});

test('a failed upload is retried with the stored package', async () => {
	const device = await createSetupDevice();
	const submitBoardPackage = jest
		.fn(device.standIn.routes.submitBoardPackage)
		.mockImplementationOnce(() => {
			throw new StandInError(503, 'service_unavailable');
		});
	device.standIn.routes.submitBoardPackage = submitBoardPackage;
	await device.openElection();
	await choosePassphrase('Create my share');

	await pressButton('Retry');

	await screen.findByText(WAITING);
	const [first, second] = submitBoardPackage.mock.calls.map(([request]) => request);
	expect(second).toEqual(first);
});

test('a wrong sub-share is refused with the name of its sender', async () => {
	const { store, getStoredBoard, members, keyStore } = await reachStepThree();
	const subShare = getStoredBoard().members[1]!.subShares!.find(
		({ recipientAccountId }) => recipientAccountId === members[0].accountId,
	)!;
	subShare.ciphertext = flipHexDigit(subShare.ciphertext, -1);

	refetchServerData(store);

	expect(await screen.findByText(/The piece that Idris Bello sent you is wrong/)).toBeOnTheScreen();
	expect((await keyStore.readKeys()).keysByAttempt[1]?.kind).toBe('setup');
});

test('a restart leads back to step 1', async () => {
	const { store, organiser, electionId, getStoredBoard } = await reachStepThree();
	await organiser.client.restartBoard({ electionId });
	refetchServerData(store);
	await screen.findByText(/restarted the setup. Everyone begins/);

	await choosePassphrase('Create my share', 'another long passphrase');

	await waitFor(() => expect(getStoredBoard().members[0]?.boardPackage).toBeDefined());
});

test('a scanned fingerprint that matches is reported', async () => {
	const { store, peerStates } = await reachStepThree();
	const { state } = await confirmKey(peerStates[0]!.peer, peerStates[0]!.secrets);
	refetchServerData(store);

	await scanText(buildQrText('fingerprint', state.fingerprint));

	expect(await screen.findByText('That phone shows the same fingerprint.')).toBeOnTheScreen();
});

test('a scanned fingerprint that differs removes the confirm button', async () => {
	refetchServerData((await reachStepThree()).store);

	await scanText(buildQrText('fingerprint', '0'.repeat(40)));

	expect(await screen.findByText('Do not confirm this key')).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'They are all the same' })).toBeNull();
});

test('the server cannot skip the comparison by reporting the key as confirmed', async () => {
	await (await createShareHolderDevice({ isConfirmed: false })).openElection();

	await enterPassphrase('Continue');

	expect(await screen.findByRole('button', { name: 'They are all the same' })).toBeOnTheScreen();
});

test('a member who began on another phone is sent back to it', async () => {
	const device = await createSetupDevice();
	await submitPackage(device.members[0], device.electionId);

	await device.openElection();

	expect(
		await screen.findByText(/Finish the setup on the phone where you began/),
	).toBeOnTheScreen();
});
