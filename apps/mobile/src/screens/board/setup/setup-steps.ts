/** The steps of key generation on this device. Each stores its result before it uploads anything. */
import { api } from '@tallyseal/api';
import {
	completeKeyGeneration,
	createSubShares,
	type PassphraseKey,
	provePossession,
	startKeyGeneration,
} from '@tallyseal/protocol';
import type { AppThunk } from '../../../store';
import { SETUP_STAGES, type SetupStage } from '../board-progress';
import type { MemberContext } from '../member-context';

/** Returns the step that needs only the passphrase, or null while there is none. */
export function getAutomaticStep({ board, member, storedKey }: MemberContext): SetupStage | null {
	const step = SETUP_STAGES[member.completedStepCount];
	return storedKey?.kind === 'setup' && step === board.stage ? step : null;
}

export async function createSetupSecrets(
	{ accountId, board, keyStore }: MemberContext,
	passphraseKey: PassphraseKey,
): Promise<void> {
	const { electionId, attempt, threshold, members } = board;
	const seat = { electionId, attempt, threshold, memberCount: members.length, accountId };
	await keyStore.saveSetup(passphraseKey, await startKeyGeneration(seat));
}

export function runSetupStep(
	step: SetupStage,
	{ board: { electionId, attempt }, membership, transcript, keyStore }: MemberContext,
	passphraseKey: PassphraseKey,
): AppThunk {
	return async (dispatch) => {
		const stored = await keyStore.readSetup(attempt, passphraseKey);
		switch (step) {
			case 'packages': {
				const packageSubmission = { attempt, ...stored.boardPackage };
				await dispatch(
					api.endpoints.submitBoardPackage.initiate({ electionId, packageSubmission }),
				).unwrap();
				return;
			}
			case 'sub_shares': {
				const { secrets, subShares } = await createSubShares(stored, transcript);
				await keyStore.saveSetup(passphraseKey, secrets);
				const subShareSubmission = { attempt, subShares };
				await dispatch(
					api.endpoints.submitSubShares.initiate({ electionId, subShareSubmission }),
				).unwrap();
				return;
			}
			case 'confirmations': {
				const keyShare = await completeKeyGeneration(stored, transcript, membership.subShares);
				await keyStore.saveShare(attempt, passphraseKey, keyShare, { isConfirmed: false });
				return;
			}
		}
	};
}

/** Records that the member has compared the fingerprint, and proves that the share is stored. */
export function confirmFingerprint(
	{ board: { electionId, attempt }, member, transcript, keyStore }: MemberContext,
	passphraseKey: PassphraseKey,
): AppThunk {
	return async (dispatch) => {
		const keyShare = await keyStore.readShare(attempt, passphraseKey);
		const proof = await provePossession(keyShare, transcript, 'confirm');
		await keyStore.updateShare(attempt, () => ({ isConfirmed: true }));
		if (member.completedStepCount < SETUP_STAGES.length) {
			const possessionSubmission = { attempt, proof };
			await dispatch(
				api.endpoints.confirmBoardKey.initiate({ electionId, possessionSubmission }),
			).unwrap();
		}
	};
}
