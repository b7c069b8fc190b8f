import type { BoardPublication } from '@tallyseal/api';
import {
	BoardError,
	observeElection,
	openConfiguration,
	type ShareState,
} from '@tallyseal/protocol';
import type { StoredKeys } from './key-store';

/** Returns `state` with the seal, extensions and cancellation of `publication`. */
export function observePublication(state: ShareState, publication: BoardPublication): ShareState {
	const sealed = openConfiguration(publication.configurationJson, publication.configSeal);
	return observeElection(state, sealed, publication.amendments);
}

export type Observation =
	/** The server contradicts what this device remembers. */
	| { conflict: unknown; isStateOutdated?: undefined }
	/** `isStateOutdated`: the publication holds something that the stored share has yet to remember. */
	| { conflict?: undefined; isStateOutdated: boolean };

export function compareWithStoredKeys(
	attempt: number,
	publication: BoardPublication | null,
	keysByAttempt: StoredKeys['keysByAttempt'],
): Observation {
	const isRestartedAfterPublish = Object.entries(keysByAttempt).some(
		([storedAttempt, key]) =>
			key?.kind === 'share' &&
			key.state.configSeal !== null &&
			(Number(storedAttempt) !== attempt || publication === null),
	);
	if (isRestartedAfterPublish) {
		return { conflict: new BoardError('key_changed', 'the board restarted after Publish') };
	}
	const key = keysByAttempt[attempt];
	if (key?.kind !== 'share' || publication === null) {
		return { isStateOutdated: false };
	}
	try {
		const observed = observePublication(key.state, publication);
		return { isStateOutdated: JSON.stringify(observed) !== JSON.stringify(key.state) };
	} catch (conflict) {
		return { conflict };
	}
}
