import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';

export const ENCRYPTION_KEY_BYTE_LENGTH = 32;

const createCipher = managedNonce(xchacha20poly1305);

/** Returns a random 24-byte nonce followed by the XChaCha20-Poly1305 ciphertext. */
export function encryptBytes(key: Uint8Array, plaintext: Uint8Array): Uint8Array {
	return createCipher(key).encrypt(plaintext);
}

/** Returns null if `ciphertext` was altered or `key` is wrong. */
export function decryptBytes(key: Uint8Array, ciphertext: Uint8Array): Uint8Array | null {
	try {
		return createCipher(key).decrypt(ciphertext);
	} catch {
		return null;
	}
}
