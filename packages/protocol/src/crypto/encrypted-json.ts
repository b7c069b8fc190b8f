import { utf8ToBytes } from '@noble/hashes/utils.js';

import { decryptBytes, encryptBytes } from './encryption';

export function encryptJson(key: Uint8Array, value: unknown): Uint8Array {
	// Escaped to ASCII, because Hermes has no TextDecoder to read it back.
	const asciiJson = JSON.stringify(value).replace(
		/[\u0080-\uffff]/g,
		(character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
	);
	return encryptBytes(key, utf8ToBytes(asciiJson));
}

/** Returns undefined if `ciphertext` was altered or `key` is wrong. */
export function decryptJson(key: Uint8Array, ciphertext: Uint8Array): unknown {
	const plaintext = decryptBytes(key, ciphertext);
	return plaintext ? JSON.parse(String.fromCharCode(...plaintext)) : undefined;
}
