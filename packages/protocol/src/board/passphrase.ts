/** Seals a member's secrets under a key that the platform derives from their passphrase. */
import { bytesToHex, hexToBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { decryptJson, encryptJson } from '../crypto/encrypted-json';
import { ENCRYPTION_KEY_BYTE_LENGTH } from '../crypto/encryption';
import { BoardError } from './errors';

export const MIN_PASSPHRASE_LENGTH = 12;

const SALT_BYTE_LENGTH = 16;

export interface ScryptParameters {
	N: number;
	r: number;
	p: number;
	dkLen: number;
}

/** 64 MiB of memory, which an entry-level phone can spare. */
const SCRYPT_PARAMETERS: ScryptParameters = {
	N: 2 ** 16,
	r: 8,
	p: 2,
	dkLen: ENCRYPTION_KEY_BYTE_LENGTH,
};

/** scrypt, supplied by the platform: JavaScript is too slow for it on Hermes. */
export type DeriveKey = (
	password: Uint8Array,
	salt: Uint8Array,
	parameters: ScryptParameters,
) => Promise<Uint8Array>;

interface KeyOrigin {
	salt: string;
	parameters: ScryptParameters;
}

/** Keep it in memory only, while the screen is unlocked, to seal again without the passphrase. */
export interface PassphraseKey extends KeyOrigin {
	bytes: Uint8Array;
}

/** Plain JSON for the keychain. */
export interface SealedSecrets extends KeyOrigin {
	ciphertext: string;
}

export function isPassphraseLongEnough(passphrase: string): boolean {
	return [...passphrase.normalize('NFKC')].length >= MIN_PASSPHRASE_LENGTH;
}

async function derivePassphraseKey(
	passphrase: string,
	{ salt, parameters }: KeyOrigin,
	deriveKey: DeriveKey,
): Promise<PassphraseKey> {
	// Keyboards differ in whether they compose accented letters.
	const password = utf8ToBytes(passphrase.normalize('NFKC'));
	return { salt, parameters, bytes: await deriveKey(password, hexToBytes(salt), parameters) };
}

export async function createPassphraseKey(
	passphrase: string,
	deriveKey: DeriveKey,
): Promise<PassphraseKey> {
	if (!isPassphraseLongEnough(passphrase)) {
		throw new RangeError(`passphrase must have at least ${MIN_PASSPHRASE_LENGTH} characters`);
	}
	const salt = bytesToHex(randomBytes(SALT_BYTE_LENGTH));
	return derivePassphraseKey(passphrase, { salt, parameters: SCRYPT_PARAMETERS }, deriveKey);
}

/** `secrets` is any JSON value, such as `SetupSecrets` or a share. */
export function sealSecrets(
	{ salt, parameters, bytes }: PassphraseKey,
	secrets: unknown,
): SealedSecrets {
	return { salt, parameters, ciphertext: bytesToHex(encryptJson(bytes, secrets)) };
}

/**
 * `Secrets` is the type that was passed to `sealSecrets`; the cipher authenticates it.
 * @throws BoardError `wrong_passphrase`.
 */
export function unsealSecretsWithKey<Secrets>(sealed: SealedSecrets, key: PassphraseKey): Secrets {
	const secrets = decryptJson(key.bytes, hexToBytes(sealed.ciphertext));
	if (secrets === undefined) throw new BoardError('wrong_passphrase', 'decryption failed');
	return secrets as Secrets;
}

/** Derives the key from `passphrase`, then acts as `unsealSecretsWithKey`. */
export async function unsealSecrets<Secrets>(
	sealed: SealedSecrets,
	passphrase: string,
	deriveKey: DeriveKey,
): Promise<{ key: PassphraseKey; secrets: Secrets }> {
	const key = await derivePassphraseKey(passphrase, sealed, deriveKey);
	return { key, secrets: unsealSecretsWithKey<Secrets>(sealed, key) };
}
