import { useCheckBoardKeyMutation } from '@tallyseal/api';
import { type PassphraseKey, provePossession } from '@tallyseal/protocol';
import type { MemberContext } from '../member-context';

/** Returns a function that reads the stored share and proves to the server that it is intact. */
export function useKeyCheck({
	board: { electionId, attempt },
	membership,
	transcript,
	keyStore,
}: MemberContext): (passphraseKey: PassphraseKey) => Promise<void> {
	const [checkBoardKey] = useCheckBoardKeyMutation();
	return async (passphraseKey) => {
		const keyShare = await keyStore.readShare(attempt, passphraseKey);
		const proof = await provePossession(keyShare, transcript, `check:${membership.checkNonce}`);
		await checkBoardKey({ electionId, possessionSubmission: { attempt, proof } }).unwrap();
	};
}
