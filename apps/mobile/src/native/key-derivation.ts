import { scrypt } from 'react-native-quick-crypto';

import type { KeyDerivation } from '../services';

export const keyDerivation: KeyDerivation = {
	deriveKey(password, salt, { N, r, p, dkLen }) {
		// OpenSSL needs 128 * r * (N + p + 2) bytes and refuses more than 32 MiB by default.
		const maxmem = 128 * r * (N + p + 2);
		return new Promise((resolve, reject) => {
			scrypt(password, salt, dkLen, { N, r, p, maxmem }, (error, key) =>
				key === undefined
					? reject(error ?? new Error('scrypt returned no key'))
					: resolve(new Uint8Array(key)),
			);
		});
	},
};
