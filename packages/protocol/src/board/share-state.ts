import { getEffectiveClosesAt, isCancelled } from '../tally/amendments';
import type { BoardTranscript } from '../types/board';
import type { SealedConfiguration } from '../types/configuration';
import type { Amendment } from '../types/tally';
import { BoardError } from './errors';
import { computeFingerprint, getTranscript } from './transcript';

/**
 * What a member's device has observed, to detect a server that later contradicts it. It is not
 * secret and is read without the passphrase. Store it beside the sealed share, and move it with it.
 */
export interface ShareState {
	electionId: string;
	accountId: string;
	fingerprint: string;
	/** Null until the device has seen the published election. */
	configSeal: string | null;
	/** The latest close time that the device has seen. */
	closesAt: string | null;
	isCancelled: boolean;
	/** The only totals that this share decrypts, once it has decrypted any. */
	encryptedTotalsHash: string | null;
}

export interface KeyShare {
	/** s_i as hex. Never store or send it unencrypted. */
	share: string;
	state: ShareState;
}

export function assertConfirmedKey(state: ShareState, transcript: BoardTranscript): void {
	if (computeFingerprint(transcript) !== state.fingerprint) {
		throw new BoardError('key_changed', `the board's fingerprint is not ${state.fingerprint}`);
	}
}

/**
 * Returns `state` with the seal, the latest extension and any cancellation of a published election.
 * Call it and store the result whenever the app loads the election.
 * @throws BoardError `key_changed` or `configuration_changed`.
 */
export function observeElection(
	state: ShareState,
	{ configuration, configSeal }: SealedConfiguration,
	amendments: readonly Amendment[],
): ShareState {
	if (configuration.key.holder !== 'board') {
		throw new BoardError('key_changed', 'the configuration has a server key');
	}
	assertConfirmedKey(state, getTranscript(configuration));
	if (state.configSeal !== null && state.configSeal !== configSeal) {
		throw new BoardError('configuration_changed', `configSeal is no longer ${state.configSeal}`);
	}
	const closesAt = getEffectiveClosesAt(configuration, amendments);
	return {
		...state,
		configSeal,
		closesAt: state.closesAt !== null && state.closesAt > closesAt ? state.closesAt : closesAt,
		isCancelled: state.isCancelled || isCancelled(amendments),
	};
}
