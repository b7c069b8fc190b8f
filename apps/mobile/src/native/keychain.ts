import {
	ACCESSIBLE,
	getGenericPassword,
	resetGenericPassword,
	setGenericPassword,
	STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from '../services';

// The library keeps one password per `service`, so each key is a service of its own.
export const keychain: Keychain = {
	async getSecret(key) {
		const credentials = await getGenericPassword({ service: key });
		return credentials === false ? null : credentials.password;
	},
	async setSecret(key, value) {
		const result = await setGenericPassword(key, value, {
			service: key,
			accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
			// Android invalidates a key that needs biometrics when the screen lock is removed.
			storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
		});
		if (result === false) {
			throw new Error(`The keychain did not store the secret with key "${key}"`);
		}
	},
	async deleteSecret(key) {
		await resetGenericPassword({ service: key });
	},
};
