import { getBoards } from '@tallyseal/dev/api-stand-in/routes/board';
import { addTestRecord } from '@tallyseal/dev/api-stand-in/routes/results';
import { createBoardDraft, getTranscript, setUpBoard } from '@tallyseal/dev/scenarios/board';
import type { Amendment } from '@tallyseal/protocol';
import {
	buildBoardKey,
	buildTestRecord,
	createTestElection,
	sealConfiguration,
	type TestRecordOptions,
} from '@tallyseal/protocol/testing';
import { invalidateServerData } from '@tallyseal/api';
import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import type { Services } from '../../../services';
import type { AppStore } from '../../../store';
import { createTestDevice, navigateTo, renderApp } from '../../../testing';
import { storeTestSession } from '../../account/__tests__/sign-in-test-device';
import { KeyStore } from '../key/key-store';

export const PASSPHRASE = 'otter lantern gravel plum';

export async function pressButton(name: string | RegExp) {
	fireEvent.press(await screen.findByRole('button', { name, disabled: false, busy: false }));
}

export async function enterPassphrase(buttonName: string, passphrase = PASSPHRASE) {
	fireEvent.changeText(await screen.findByLabelText('Your passphrase'), passphrase);
	await pressButton(buttonName);
}

export async function choosePassphrase(
	buttonName: string,
	passphrase = PASSPHRASE,
	repetition = passphrase,
) {
	fireEvent.changeText(await screen.findByLabelText('Choose a passphrase'), passphrase);
	fireEvent.changeText(screen.getByLabelText('Type it again'), repetition);
	await pressButton(buttonName);
}

export async function scanText(text: string) {
	if (!screen.queryByLabelText('QR code text')) {
		await pressButton('Scan with the camera');
	}
	fireEvent.changeText(await screen.findByLabelText('QR code text'), text);
}

/** Does what a live event does. */
export function refetchServerData(store: AppStore) {
	act(() => void store.dispatch(invalidateServerData()));
}

/** Closes the app if it is open, and starts it on the member's screen of the election. */
export async function openElection(services: Services, electionId: string) {
	await cleanupAsync();
	const app = await renderApp(services);
	await screen.findByText('Your elections');
	navigateTo('BoardElection', { electionId });
	return app;
}

/** A draft without a board, and a device on which Helen Marsh, the first member, is signed in. */
export async function createMemberDevice() {
	const { standIn, services } = await createTestDevice();
	const draft = await createBoardDraft(standIn);
	const { electionId, members } = draft;
	await storeTestSession(services, members[0]);
	return {
		...draft,
		standIn,
		services,
		keyStore: new KeyStore(services, { accountId: members[0].accountId, electionId }),
		getStoredBoard: () => getBoards(standIn).get(electionId)!,
		openElection: () => openElection(services, electionId),
	};
}

/** An open election under a 2-of-3 board, whose sealed close time has passed by default. */
export async function createShareHolderDevice({
	closesAt = '2026-03-08T18:00:00Z',
	isConfirmed = true,
} = {}) {
	const device = await createMemberDevice();
	const { standIn, organiser, members, electionId, keyStore } = device;
	const holders = await setUpBoard(organiser.client, electionId, members);
	const { keyShare } = holders[0]!;
	await keyStore.saveShare(1, await keyStore.deriveNewKey(PASSPHRASE), keyShare, { isConfirmed });

	const key = await buildBoardKey(
		getTranscript(await members[0].client.getBoardMembership({ electionId })),
	);
	const { configuration } = await createTestElection({ electionId, closesAt });
	const election = { ...sealConfiguration({ ...configuration, key }), shares: [], keyShares: [] };
	const board = device.getStoredBoard();
	const { configurationJson, configSeal } = election;
	const setAmendments = (amendments: Amendment[]) => {
		board.publication = { configurationJson, configSeal, amendments };
	};
	setAmendments([]);
	board.state = 'open';

	async function closeVoting(options: TestRecordOptions = {}) {
		const votes = [[['Ann Lee']], [['Ann Lee']], [['Zoë Martin']]];
		const record = await buildTestRecord({ election, state: 'closed', votes, ...options });
		addTestRecord(standIn, record);
		board.state = 'closed';
		return record;
	}
	return { ...device, board, holders, keyShare, election, setAmendments, closeVoting };
}
