import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { keychain } from '../keychain';

jest.mock('react-native-keychain', () => ({
	ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' },
	STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
	getGenericPassword: jest.fn(),
	setGenericPassword: jest.fn(),
}));

test('stores each secret as its own service, on this device only', async () => {
	await keychain.setSecret('share', 'value');

	expect(setGenericPassword).toHaveBeenCalledWith('share', 'value', {
		service: 'share',
		accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
		storage: 'KeystoreAESGCM_NoAuth',
	});
});

test('rejects when the library resolves without storing', async () => {
	jest.mocked(setGenericPassword).mockResolvedValue(false);

	await expect(keychain.setSecret('share', 'value')).rejects.toThrow('"share"');
});

test('gives null for a missing secret', async () => {
	jest.mocked(getGenericPassword).mockResolvedValue(false);

	expect(await keychain.getSecret('share')).toBeNull();
});
