import { api } from '@tallyseal/api';
import type { EncryptedBallot } from '@tallyseal/protocol';

import type { AppThunk } from '../../../store';
import { ballotSent, type Receipt, receiptConfirmed } from '../../../store/receipts-slice';
import { recoverReceipt } from '../receipts/receipt-recovery';
import type { VoterSession } from '../voter-session';

export type CastOutcome =
	/** `isEarlierAttempt` means that the stored ballot has the choices from before an edit. */
	| { status: 'cast'; receipt: Receipt; isEarlierAttempt: boolean }
	| { status: 'failed'; error: unknown };

function createReceipt({ sealed, closesAt }: VoterSession, receiptHash: string): Receipt {
	const { electionId, title, organisationName, timeZone, allowWriteIns } = sealed.configuration;
	return {
		receiptHash,
		electionId,
		configSeal: sealed.configSeal,
		electionTitle: title,
		organisationName,
		closesAt,
		timeZone,
		allowWriteIns,
		isCounted: false,
	};
}

/**
 * Sends the ballot once. After any failure it asks whether one of `sentReceiptHashes`, every ballot
 * of this visit including this one, is stored, because a reply may have been lost.
 */
export function sendBallot(
	session: VoterSession,
	{ ballot, receiptHash }: EncryptedBallot,
	sentReceiptHashes: Iterable<string>,
): AppThunk<Promise<CastOutcome>> {
	return async (dispatch, _getState, { flushStorage }) => {
		const receipt = createReceipt(session, receiptHash);
		// Stored first, so that the receipt can be recovered if the app is closed before the reply.
		dispatch(ballotSent({ receipt, sentAtMs: Date.now() }));
		await flushStorage();

		const { error } = await dispatch(
			api.endpoints.castBallot.initiate(
				{
					electionId: receipt.electionId,
					ballotSubmission: { credential: session.credential, ballot },
				},
				{ track: false },
			),
		);
		if (error === undefined) {
			dispatch(receiptConfirmed(receipt));
			return { status: 'cast', receipt, isEarlierAttempt: false };
		}
		for (const sentHash of sentReceiptHashes) {
			const sentReceipt = createReceipt(session, sentHash);
			if (await dispatch(recoverReceipt(sentReceipt))) {
				return { status: 'cast', receipt: sentReceipt, isEarlierAttempt: sentHash !== receiptHash };
			}
		}
		return { status: 'failed', error };
	};
}
