import { useSyncExternalStore } from 'react';

function subscribeToFragment(onChange: () => void): () => void {
	addEventListener('hashchange', onChange);
	return () => removeEventListener('hashchange', onChange);
}

/** Follows the address bar. Opening a link that differs only in its fragment reloads nothing. */
export function useCurrentUrl(): string {
	return useSyncExternalStore(subscribeToFragment, () => location.href);
}
