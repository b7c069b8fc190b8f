import { scryptAsync } from '@noble/hashes/scrypt.js';

import { keyDerivation } from '../key-derivation';

// Both wrap OpenSSL's scrypt, with the same arguments and the same memory limit.
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));

const PASSWORD = Uint8Array.of(1, 2, 3);
const SALT = Uint8Array.of(4, 5, 6);

test("derives noble's key at a cost above the default memory limit", async () => {
	const parameters = { N: 2 ** 15, r: 8, p: 1, dkLen: 32 };

	const key = await keyDerivation.deriveKey(PASSWORD, SALT, parameters);

	expect(key).toEqual(await scryptAsync(PASSWORD, SALT, parameters));
});

test('rejects a cost that is not a power of two', async () => {
	const parameters = { N: 1000, r: 8, p: 1, dkLen: 32 };

	await expect(keyDerivation.deriveKey(PASSWORD, SALT, parameters)).rejects.toThrow(/scrypt/i);
});
