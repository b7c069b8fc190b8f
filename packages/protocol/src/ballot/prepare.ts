import { decodePoint } from '../crypto/group';
import { runSliced } from '../slices';
import type { OfficeSelection, OfficeWriteIns } from '../types/ballot';
import type { SealedConfiguration } from '../types/configuration';
import { encryptBallot, type EncryptedBallot } from './encrypt';
import { layOutBallot } from './layout';
import { precomputeValues } from './precomputation';

export interface PreparedBallot {
	/** Resolves when precomputation has ended, for whatever reason. `build` reports any failure. */
	ready: Promise<void>;
	/**
	 * Builds the ballot, after waiting for precomputation. Succeeds at most once: a retry must send
	 * the same result, and an edit needs a new `prepareBallot`.
	 * @throws SelectionError without consuming the values.
	 */
	build(selections: readonly OfficeSelection[]): Promise<EncryptedBallot>;
	/** Stops any computation; a pending or later `build` rejects with `AbortedError`. */
	discard(): void;
}

/** Starts the expensive part of encrypting one ballot, in slices, while the voter reads. */
export function prepareBallot(
	{ configuration, configSeal }: SealedConfiguration,
	writeIns: readonly OfficeWriteIns[] = [],
): PreparedBallot {
	const signal = { aborted: false };
	const publicKey = decodePoint(configuration.key.publicKey);
	const blankLayouts = layOutBallot(configuration, writeIns, []);
	const precomputation = runSliced(precomputeValues(publicKey, blankLayouts), signal);
	let isConsumed = false;

	return {
		ready: precomputation.then(
			() => undefined,
			() => undefined,
		),
		async build(selections) {
			const layouts = layOutBallot(configuration, writeIns, selections);
			if (isConsumed) throw new Error('build was already called on this PreparedBallot');
			isConsumed = true;
			return runSliced(encryptBallot(configSeal, layouts, await precomputation), signal);
		},
		discard() {
			signal.aborted = true;
		},
	};
}
