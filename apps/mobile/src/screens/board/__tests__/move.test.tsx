import { StandInError } from '@tallyseal/dev/api-stand-in/route';
import { createFakeServices } from '@tallyseal/dev/fakes';
import { buildQrText, createShareTransfer, type KeyShare } from '@tallyseal/protocol';
import { flipHexDigit } from '@tallyseal/protocol/testing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { storeTestSession } from '../../account/__tests__/sign-in-test-device';
import { KeyStore } from '../key/key-store';
import {
	choosePassphrase,
	createShareHolderDevice,
	enterPassphrase,
	openElection,
	PASSPHRASE,
	pressButton,
	scanText,
} from './board-test-device';

async function showTransfer() {
	const device = await createShareHolderDevice();
	await device.openElection();
	await pressButton(/^Move key/);
	await enterPassphrase('Show the codes');
	await screen.findByText('Waiting for your new phone');
	return device;
}

async function openNewPhone() {
	const device = await createShareHolderDevice();
	const services = createFakeServices({ serverUrl: device.standIn.serverUrl });
	await storeTestSession(services, device.members[0]);
	await openElection(services, device.electionId);
	await pressButton('Move my key to this phone');
	return { ...device, services, keyStore: new KeyStore(services, device.keyShare.state) };
}

async function typeTransferCode(transferCode: string) {
	fireEvent.changeText(await screen.findByLabelText('Transfer code'), transferCode);
	await pressButton('Continue');
}

async function receiveByQr(keyShare: KeyShare) {
	const { blob, transferCode } = createShareTransfer(keyShare);
	await scanText(buildQrText('share', blob));
	await typeTransferCode(transferCode);
}

describe('the old phone', () => {
	test('keeps the share when the app closes during a move', async () => {
		const device = await showTransfer();

		await device.openElection();

		expect(await screen.findByRole('button', { name: 'Check my key' })).toBeOnTheScreen();
	});

	test('deletes the share once the member confirms', async () => {
		const { keyStore } = await showTransfer();

		await pressButton('My new phone already has the key');
		await pressButton('Yes, delete it here');

		expect(await screen.findByText('Your key is not on this phone')).toBeOnTheScreen();
		expect((await keyStore.readKeys()).keysByAttempt).toEqual({});
	});

	test('uses the relay only on request, and clears it on cancel', async () => {
		const { board } = await showTransfer();
		expect(board.members[0]?.relayedBlob).toBeUndefined();

		await pressButton('Can’t scan it?');
		await pressButton('Send it');
		await screen.findByText(/^Sent/);
		expect(board.members[0]?.relayedBlob).toBeDefined();
		await pressButton('Cancel move');

		await waitFor(() => expect(board.members[0]?.relayedBlob).toBeUndefined());
	});
});

describe('the new phone', () => {
	test('stores a scanned share with what the old phone remembered', async () => {
		const { keyShare, keyStore } = await openNewPhone();
		const encryptedTotalsHash = 'ab'.repeat(32);

		await receiveByQr({ ...keyShare, state: { ...keyShare.state, encryptedTotalsHash } });
		await choosePassphrase('Save my share');

		await screen.findByText('Share verified');
		expect(await keyStore.readShare(1, await keyStore.unlockKey(1, PASSPHRASE))).toMatchObject({
			share: keyShare.share,
			state: { encryptedTotalsHash },
		});
	});

	test('takes the share from the relay when the camera is denied', async () => {
		const { keyShare, services, board } = await openNewPhone();
		const { blob, transferCode } = createShareTransfer(keyShare);
		board.members[0]!.relayedBlob = blob;
		services.scanner.requestPermission.mockResolvedValue('denied');

		await pressButton('Scan with the camera');
		await screen.findByText(/The camera cannot be used/);
		await pressButton('Fetch it from the server');
		await typeTransferCode(transferCode);
		await choosePassphrase('Save my share');

		expect(await screen.findByText('Share verified')).toBeOnTheScreen();
	});

	test('refuses a wrong transfer code and then accepts the right one', async () => {
		const { blob, transferCode } = createShareTransfer((await openNewPhone()).keyShare);
		await scanText(buildQrText('share', blob));

		await typeTransferCode('0'.repeat(20));
		expect(await screen.findByText(/That code does not unlock the share/)).toBeOnTheScreen();
		await typeTransferCode(transferCode);

		expect(await screen.findByText('Protect it on this phone')).toBeOnTheScreen();
	});

	test('says that a relayed share has expired', async () => {
		const { standIn } = await openNewPhone();
		standIn.routes.getRelayedShare = () => {
			throw new StandInError(410, 'transfer_expired');
		};

		await pressButton('Fetch it from the server');

		expect(await screen.findByText(/more than 10 minutes ago and has expired/)).toBeOnTheScreen();
	});

	test('refuses a foreign QR code', async () => {
		await openNewPhone();

		await scanText('https://example.org');

		expect(await screen.findByText(/That is not a key/)).toBeOnTheScreen();
	});

	test("refuses another member's share", async () => {
		await receiveByQr((await openNewPhone()).holders[1]!.keyShare);

		expect(await screen.findByText(/This is not your key for this election/)).toBeOnTheScreen();
	});

	test('refuses a share that does not match the commitments', async () => {
		const { keyShare } = await openNewPhone();

		await receiveByQr({ ...keyShare, share: flipHexDigit(keyShare.share, -1) });

		expect(await screen.findByText(/This share does not fit the board’s key/)).toBeOnTheScreen();
	});

	test('does not say "Share verified" if the keychain refuses the share', async () => {
		const { keyShare, services } = await openNewPhone();
		await receiveByQr(keyShare);
		services.keychain.setSecret = () => Promise.reject(new Error('keychain is full'));

		await choosePassphrase('Save my share');

		expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
		expect(screen.queryByText('Share verified')).toBeNull();
	});
});
