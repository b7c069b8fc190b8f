/** One account's secrets for one election, as a single keychain entry that is replaced atomically. */
import {
	createPassphraseKey,
	type KeyShare,
	type PassphraseKey,
	type SealedSecrets,
	sealSecrets,
	type SetupSecrets,
	type ShareState,
	unsealSecrets,
	unsealSecretsWithKey,
} from '@tallyseal/protocol';
import type { Keychain, KeyDerivation } from '../../../services/storage';
import { getLockoutSeconds, type Lockout, LockoutError, NO_LOCKOUT } from './lockout';

export interface StoredShare {
	kind: 'share';
	sealed: SealedSecrets;
	state: ShareState;
	/** Whether the member compared the fingerprint. The server's status is not trusted for this. */
	isConfirmed: boolean;
}

export type StoredKey = { kind: 'setup'; sealed: SealedSecrets } | StoredShare;

export interface StoredKeys {
	/** A share outlives its attempt, because a server could announce a restart falsely. */
	keysByAttempt: Partial<Record<string, StoredKey>>;
	lockout: Lockout;
}

export interface KeyOwner {
	accountId: string;
	electionId: string;
}

const changeListeners = new Set<() => void>();

/** Updates run one at a time, so that none overwrites another's result. */
let lastUpdate: Promise<unknown> = Promise.resolve();

export function subscribeToKeyChanges(listener: () => void): () => void {
	changeListeners.add(listener);
	return () => changeListeners.delete(listener);
}

function getKey({ keysByAttempt }: StoredKeys, attempt: number): StoredKey {
	const key = keysByAttempt[attempt];
	if (key === undefined) {
		throw new Error(`The keychain has no key for attempt ${attempt}`);
	}
	return key;
}

function getShare(keys: StoredKeys, attempt: number): StoredShare {
	const key = getKey(keys, attempt);
	if (key.kind !== 'share') {
		throw new Error(`The keychain has no share for attempt ${attempt}`);
	}
	return key;
}

export class KeyStore {
	private readonly entryName: string;

	constructor(
		private readonly services: {
			keychain: Keychain;
			keyDerivation: KeyDerivation;
		},
		{ accountId, electionId }: KeyOwner,
	) {
		this.entryName = `board-keys:${accountId}:${electionId}`;
	}

	async readKeys(): Promise<StoredKeys> {
		const text = await this.services.keychain.getSecret(this.entryName);
		return text === null
			? { keysByAttempt: {}, lockout: NO_LOCKOUT }
			: (JSON.parse(text) as StoredKeys);
	}

	deriveNewKey(passphrase: string): Promise<PassphraseKey> {
		return createPassphraseKey(passphrase, this.services.keyDerivation.deriveKey);
	}

	/** @throws BoardError `wrong_passphrase`, or LockoutError. */
	async unlockKey(attempt: number, passphrase: string): Promise<PassphraseKey> {
		// The failure is counted first, so that closing the app during an attempt does not undo it.
		const keys = await this.updateKeys((current) => {
			const remainingSeconds = getLockoutSeconds(current.lockout, Date.now());
			if (remainingSeconds > 0) {
				throw new LockoutError(remainingSeconds);
			}
			current.lockout = { failureCount: current.lockout.failureCount + 1, failedAt: Date.now() };
		});
		const { deriveKey } = this.services.keyDerivation;
		const { key } = await unsealSecrets(getKey(keys, attempt).sealed, passphrase, deriveKey);
		await this.updateKeys((current) => {
			current.lockout = NO_LOCKOUT;
		});
		return key;
	}

	async readSetup(attempt: number, passphraseKey: PassphraseKey): Promise<SetupSecrets> {
		const key = getKey(await this.readKeys(), attempt);
		if (key.kind !== 'setup') {
			throw new Error(`The setup of attempt ${attempt} is complete`);
		}
		return unsealSecretsWithKey<SetupSecrets>(key.sealed, passphraseKey);
	}

	async readShare(attempt: number, passphraseKey: PassphraseKey): Promise<KeyShare> {
		const { sealed, state } = getShare(await this.readKeys(), attempt);
		return { share: unsealSecretsWithKey<string>(sealed, passphraseKey), state };
	}

	saveSetup(passphraseKey: PassphraseKey, secrets: SetupSecrets): Promise<void> {
		const sealed = sealSecrets(passphraseKey, secrets);
		return this.saveKey(secrets.seat.attempt, { kind: 'setup', sealed });
	}

	saveShare(
		attempt: number,
		passphraseKey: PassphraseKey,
		{ share, state }: KeyShare,
		{ isConfirmed }: Pick<StoredShare, 'isConfirmed'>,
	): Promise<void> {
		const sealed = sealSecrets(passphraseKey, share);
		return this.saveKey(attempt, { kind: 'share', sealed, state, isConfirmed });
	}

	async updateShare(
		attempt: number,
		getChanges: (share: StoredShare) => Partial<Pick<StoredShare, 'state' | 'isConfirmed'>>,
	): Promise<void> {
		await this.updateKeys((keys) => {
			const share = getShare(keys, attempt);
			Object.assign(share, getChanges(share));
		});
	}

	/** Only ever call this because the member asked for it. */
	async deleteKey(attempt: number): Promise<void> {
		await this.updateKeys(({ keysByAttempt }) => {
			delete keysByAttempt[attempt];
		});
	}

	/** Stores `key`, and discards the unfinished setups of all attempts. It replaces no share. */
	private async saveKey(attempt: number, key: StoredKey): Promise<void> {
		await this.updateKeys((keys) => {
			if (keys.keysByAttempt[attempt]?.kind === 'share') {
				throw new Error(`The keychain already has a share for attempt ${attempt}`);
			}
			const shares = Object.entries(keys.keysByAttempt).filter(
				([, stored]) => stored?.kind === 'share',
			);
			keys.keysByAttempt = { ...Object.fromEntries(shares), [attempt]: key };
		});
	}

	private updateKeys(mutateKeys: (keys: StoredKeys) => void): Promise<StoredKeys> {
		const update = lastUpdate.then(async () => {
			const keys = await this.readKeys();
			mutateKeys(keys);
			await this.services.keychain.setSecret(this.entryName, JSON.stringify(keys));
			changeListeners.forEach((listener) => listener());
			return keys;
		});
		lastUpdate = update.catch(() => undefined);
		return update;
	}
}
