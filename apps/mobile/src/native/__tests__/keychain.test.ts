import {
	getGenericPassword,
	hasGenericPassword,
	resetGenericPassword,
	setGenericPassword,
} from 'react-native-keychain';

import { keychain } from '../keychain';

jest.mock('react-native-keychain', () => ({
	ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' },
	STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
	getGenericPassword: jest.fn(),
	hasGenericPassword: jest.fn(),
	resetGenericPassword: jest.fn(),
	setGenericPassword: jest.fn(),
}));

const entries = new Map<string, string>();

/** Deletes and then inserts, as the iOS module does. Inserts fail after `allowedInsertCount`. */
function mockWrites(allowedInsertCount = Infinity) {
	let insertCount = 0;
	(setGenericPassword as jest.Mock).mockImplementation(async (_name, password, { service }) => {
		entries.delete(service);
		if (insertCount++ >= allowedInsertCount) {
			throw new Error('errSecInteractionNotAllowed');
		}
		entries.set(service, password);
		return { service };
	});
}

beforeEach(() => {
	jest.clearAllMocks();
	entries.clear();
	mockWrites();
	(getGenericPassword as jest.Mock).mockImplementation(
		async ({ service }) => entries.has(service) && { password: entries.get(service) },
	);
	(hasGenericPassword as jest.Mock).mockImplementation(async ({ service }) => entries.has(service));
	(resetGenericPassword as jest.Mock).mockImplementation(async ({ service }) =>
		entries.delete(service),
	);
});

test('stores every entry for this device only, without biometrics', async () => {
	await keychain.setSecret('share', 'value');

	const options = {
		accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
		storage: 'KeystoreAESGCM_NoAuth',
	};
	expect((setGenericPassword as jest.Mock).mock.calls.map((call) => call[2])).toEqual([
		{ service: 'share', ...options },
		{ service: 'share:backup', ...options },
	]);
});

test('rejects when the keychain does not store the secret', async () => {
	(setGenericPassword as jest.Mock).mockResolvedValue(false);

	await expect(keychain.setSecret('share', 'value')).rejects.toThrow('"share"');
});

test('a missing secret is null', async () => {
	expect(await keychain.getSecret('share')).toBeNull();
});

test.each([[[0]], [[1]], [[0, 0]], [[0, 1]], [[1, 0]], [[1, 1]]])(
	'a secret survives updates that fail after %j inserts',
	async (allowedInsertCounts) => {
		await keychain.setSecret('share', 'old');

		for (const allowedInsertCount of allowedInsertCounts) {
			mockWrites(allowedInsertCount);
			await expect(keychain.setSecret('share', 'new')).rejects.toThrow('errSec');
		}

		expect(await keychain.getSecret('share')).toMatch(/^(old|new)$/);
	},
);

test('no entry keeps a replaced value', async () => {
	await keychain.setSecret('share', 'old');

	await keychain.setSecret('share', 'new');

	expect([...entries.values()]).not.toContain('old');
});

test('deleting a secret deletes its backup', async () => {
	await keychain.setSecret('share', 'value');

	await keychain.deleteSecret('share');

	expect(entries.size).toBe(0);
});
