/** Unencrypted key-value storage, in the shape that redux-persist expects. */
export interface KeyValueStorage {
	getItem: (key: string) => Promise<string | null>;
	setItem: (key: string, value: string) => Promise<void>;
	removeItem: (key: string) => Promise<void>;
}

/** Secret storage that stays on this device: no backup and no cloud synchronisation. */
export interface Keychain {
	getSecret: (key: string) => Promise<string | null>;
	/** If it fails or the app is killed meanwhile, `key` keeps its old value or has the new one. */
	setSecret: (key: string, value: string) => Promise<void>;
	deleteSecret: (key: string) => Promise<void>;
}

/** The scrypt parameters of RFC 7914; `dkLen` is the key length in bytes. */
export interface ScryptParameters {
	N: number;
	r: number;
	p: number;
	dkLen: number;
}

export interface KeyDerivation {
	/** Runs scrypt off the JavaScript thread. The caller normalises and encodes `password`. */
	deriveKey: (
		password: Uint8Array,
		salt: Uint8Array,
		parameters: ScryptParameters,
	) => Promise<Uint8Array>;
}
