import { scryptAsync } from '@noble/hashes/scrypt.js';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { KeyStore } from '../../apps/mobile/src/screens/board/key/key-store';
import type { ShareHolder } from '../scenarios/board';
import { ROOT_DIRECTORY } from '../stack/paths';

export const SEEDED_PASSPHRASE = 'riverside board passphrase';

/** The preview's keychain falls back to these files: see dev/preview/seeded-keys.ts. */
const KEYCHAIN_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.state/keychain');

/** Returns the keychain entries, by name, that a phone holds after its member's setup. */
export async function buildKeychainEntries(
	{ keyShare, attempt }: ShareHolder,
	passphrase: string,
): Promise<Record<string, string>> {
	const entries: Record<string, string> = {};
	const keychain = {
		getSecret: (name: string) => Promise.resolve(entries[name] ?? null),
		setSecret: (name: string, value: string) => Promise.resolve(void (entries[name] = value)),
	};
	const keyDerivation = { deriveKey: scryptAsync };
	const keyStore = new KeyStore({ keychain, keyDerivation }, keyShare.state);
	const passphraseKey = await keyStore.deriveNewKey(passphrase);
	await keyStore.saveShare(attempt, passphraseKey, keyShare, { isConfirmed: true });
	return entries;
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
