/** Builds ballots as a dishonest voter could, without the checks of `prepareBallot`. */
import { getItem } from '../arrays';
import { encryptBallot, type EncryptedBallot } from '../ballot/encrypt';
import { layOutBallot, type OfficeLayout } from '../ballot/layout';
import { type Nonce, precomputeValues } from '../ballot/precomputation';
import { decodePoint, GENERATOR } from '../crypto/group';
import { runSliced } from '../slices';
import type { Ballot } from '../types/ballot';
import type { SealedConfiguration } from '../types/configuration';
import { hashBallot } from './ballots';

export interface Forgery {
	/** Changes the first office of a blank ballot before it is encrypted. */
	alterOffice?: (layout: OfficeLayout) => void;
	/** Changes the randomness of the first ciphertext. */
	alterNonce?: (nonce: Nonce) => void;
}

export async function forgeBallot(
	{ configuration, configSeal }: SealedConfiguration,
	{ alterOffice, alterNonce }: Forgery,
): Promise<EncryptedBallot> {
	const layouts = layOutBallot(configuration, [], []);
	alterOffice?.(getItem(layouts, 0));
	// A false statement has no true branch, so it takes more simulated challenges.
	const paddedLayouts = [...layouts, getItem(layouts, 0)];
	const values = await runSliced(
		precomputeValues(decodePoint(configuration.key.publicKey), paddedLayouts),
	);
	alterNonce?.(getItem(values.nonces, values.nonces.length - 1));
	return runSliced(encryptBallot(configSeal, layouts, values));
}

/** Selects one more candidate than the first office has seats. */
export const OVERVOTE: Forgery = {
	alterOffice(layout) {
		layout.selectedOptionIds = new Set(layout.approvedOptionIds.slice(0, layout.seats + 1));
	},
};

/** Encrypts two votes for the first option, and proves it as one. */
export const DOUBLE_VOTE: Forgery = {
	alterOffice(layout) {
		layout.selectedOptionIds.add(getItem(layout.approvedOptionIds, 0));
	},
	alterNonce(nonce) {
		nonce.timesPublicKey = nonce.timesPublicKey.add(GENERATOR);
	},
};

/** Returns a changed copy of `ballot` with the receipt hash that it then has. */
export async function alterBallot(
	{ configSeal }: SealedConfiguration,
	{ ballot }: EncryptedBallot,
	alter: (ballot: Ballot) => void,
): Promise<EncryptedBallot> {
	const copy = JSON.parse(JSON.stringify(ballot)) as Ballot;
	alter(copy);
	return {
		ballot: copy,
		receiptHash: await hashBallot(configSeal, copy.offices),
	};
}

/** Changes one hex digit; a negative `index` counts from the end. */
export function flipHexDigit(hex: string, index: number): string {
	const offset = index < 0 ? hex.length + index : index;
	return hex.slice(0, offset) + (hex[offset] === '0' ? '1' : '0') + hex.slice(offset + 1);
}
