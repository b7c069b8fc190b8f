import {
	ACCESSIBLE,
	getGenericPassword,
	hasGenericPassword,
	resetGenericPassword,
	setGenericPassword,
	STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from '../services';

// The library keeps one password per `service`, so each key is a service of its own.
async function readEntry(service: string): Promise<string | null> {
	const credentials = await getGenericPassword({ service });
	return credentials === false ? null : credentials.password;
}

async function writeEntry(service: string, value: string): Promise<void> {
	const result = await setGenericPassword(service, value, {
		service,
		accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
		// Android invalidates a key that needs biometrics when the screen lock is removed.
		storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
	});
	if (result === false) {
		throw new Error(`The keychain did not store the secret with key "${service}"`);
	}
}

function getBackupService(key: string): string {
	return `${key}:backup`;
}

/**
 * On iOS the library deletes an entry before it inserts the new value, so a crash or a failed insert
 * loses it. Each secret therefore has a backup entry, and the only intact entry is never replaced.
 */
export const keychain: Keychain = {
	async getSecret(key) {
		return (await readEntry(key)) ?? readEntry(getBackupService(key));
	},
	async setSecret(key, value) {
		const backupService = getBackupService(key);
		const hasPrimaryEntry = await hasGenericPassword({ service: key });
		for (const service of hasPrimaryEntry ? [backupService, key] : [key, backupService]) {
			await writeEntry(service, value);
		}
	},
	async deleteSecret(key) {
		await resetGenericPassword({ service: getBackupService(key) });
		await resetGenericPassword({ service: key });
	},
};
