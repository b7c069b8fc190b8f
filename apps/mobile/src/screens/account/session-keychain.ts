import type { Keychain } from '../../services';
import type { StoredSession } from '../../store/session-slice';

const KEYCHAIN_KEY = 'session';

export async function readStoredSession(keychain: Keychain): Promise<StoredSession | null> {
	return JSON.parse((await keychain.getSecret(KEYCHAIN_KEY)) ?? 'null') as StoredSession | null;
}

export function writeStoredSession(keychain: Keychain, session: StoredSession): Promise<void> {
	return keychain.setSecret(KEYCHAIN_KEY, JSON.stringify(session));
}
