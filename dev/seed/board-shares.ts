import { scryptAsync } from '@noble/hashes/scrypt.js';
import { createPassphraseKey, sealSecrets } from '@tallyseal/protocol';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { StoredKeys } from '../../apps/mobile/src/screens/board/key/key-store';
import type { ShareHolder } from '../scenarios/board';
import { ROOT_DIRECTORY } from '../stack/paths';

export const SEEDED_PASSPHRASE = 'riverside board passphrase';

/** The preview's keychain falls back to these files: see dev/preview/seeded-keys.ts. */
const KEYCHAIN_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.state/keychain');

/** Returns the keychain entries, by name, that the app's `KeyStore` holds after a member's setup. */
export async function buildKeychainEntries(
	{ keyShare: { share, state }, attempt }: ShareHolder,
	passphrase: string,
): Promise<Record<string, string>> {
	const sealed = sealSecrets(await createPassphraseKey(passphrase, scryptAsync), share);
	const keys: StoredKeys = {
		keysByAttempt: { [attempt]: { kind: 'share', sealed, state, isConfirmed: true } },
		lockout: { failureCount: 0, failedAt: 0 },
	};
	return { [`board-keys:${state.accountId}:${state.electionId}`]: JSON.stringify(keys) };
}

/** Makes the shares of `holders` usable in the preview, under `SEEDED_PASSPHRASE`. */
export async function saveSeededShares(holders: ShareHolder[]): Promise<void> {
	await mkdir(KEYCHAIN_DIRECTORY, { recursive: true });
	for (const holder of holders) {
		const { electionId, accountId } = holder.keyShare.state;
		await writeFile(
			path.join(KEYCHAIN_DIRECTORY, `${electionId}-${accountId}.json`),
			JSON.stringify(await buildKeychainEntries(holder, SEEDED_PASSPHRASE)),
		);
	}
}
