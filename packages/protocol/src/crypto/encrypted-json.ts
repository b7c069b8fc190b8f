import { utf8 } from '@scure/base';

import { decryptBytes, encryptBytes } from './encryption';

export function encryptJson(key: Uint8Array, value: unknown): Uint8Array {
	return encryptBytes(key, utf8.decode(JSON.stringify(value)));
}

/** Returns undefined if `ciphertext` was altered or `key` is wrong. */
export function decryptJson(key: Uint8Array, ciphertext: Uint8Array): unknown {
	const plaintext = decryptBytes(key, ciphertext);
	return plaintext ? JSON.parse(utf8.encode(plaintext)) : undefined;
}
