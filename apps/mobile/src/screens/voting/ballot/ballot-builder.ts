import { type EncryptedBallot, type OfficeSelection, prepareBallot } from '@tallyseal/protocol';

import type { VoterSession } from '../voter-session';

export interface BallotBuilder {
	/** Equal `selections` give the identical ballot again; any others are encrypted with new randomness. */
	build: (selections: OfficeSelection[]) => Promise<EncryptedBallot>;
	discard: () => void;
}

/** Starts the precomputation at once, so that it runs while the voter reads. */
export function createBallotBuilder({ sealed, writeIns }: VoterSession): BallotBuilder {
	let preparation = prepareBallot(sealed, writeIns);
	let isConsumed = false;
	let latest: { selectionsJson: string; built: EncryptedBallot } | null = null;
	return {
		async build(selections) {
			const selectionsJson = JSON.stringify(selections);
			if (latest?.selectionsJson !== selectionsJson) {
				if (isConsumed) {
					preparation = prepareBallot(sealed, writeIns);
				}
				isConsumed = true;
				latest = { selectionsJson, built: await preparation.build(selections) };
			}
			return latest.built;
		},
		discard: () => preparation.discard(),
	};
}
