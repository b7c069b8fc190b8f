import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../../services';
import { type KeyOwner, KeyStore, type StoredKeys, subscribeToKeyChanges } from './key-store';

interface StoredKeysQuery {
	keyStore: KeyStore;
	/** Undefined until the keychain has answered. */
	storedKeys?: StoredKeys;
	error?: unknown;
	reload: () => void;
}

export function useStoredKeys({ accountId, electionId }: KeyOwner): StoredKeysQuery {
	const services = useServices();
	const keyStore = useMemo(
		() => new KeyStore(services, { accountId, electionId }),
		[services, accountId, electionId],
	);
	const [result, setResult] = useState<Pick<StoredKeysQuery, 'storedKeys' | 'error'>>({});
	const [readCount, setReadCount] = useState(0);
	const reload = (): void => setReadCount((count) => count + 1);

	useEffect(() => subscribeToKeyChanges(reload), []);
	useEffect(() => {
		let isCurrent = true;
		keyStore.readKeys().then(
			(storedKeys) => isCurrent && setResult({ storedKeys }),
			(error: unknown) => isCurrent && setResult({ error }),
		);
		return () => {
			isCurrent = false;
		};
	}, [keyStore, readCount]);

	return { keyStore, ...result, reload };
}
