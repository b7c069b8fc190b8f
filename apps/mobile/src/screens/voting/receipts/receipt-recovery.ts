import { api } from '@tallyseal/api';
import { useEffect } from 'react';

import { useIsOnline } from '../../../hooks';
import { type AppThunk, useAppDispatch } from '../../../store';
import {
	type Receipt,
	receiptConfirmed,
	receiptDeleted,
	selectPendingReceipts,
} from '../../../store/receipts-slice';

/** Longer than any request can be in flight. */
const PENDING_RECEIPT_TIMEOUT_MS = 10 * 60 * 1000;

/** Keeps `receipt` if the server stores its ballot. Resolves to null when the server gives no answer. */
export function recoverReceipt(receipt: Receipt): AppThunk<Promise<boolean | null>> {
	return async (dispatch) => {
		const { electionId, receiptHash } = receipt;
		const { data } = await dispatch(
			api.endpoints.lookUpReceipt.initiate(
				{ electionId, receiptLookup: { receiptHash } },
				{ track: false },
			),
		);
		if (data?.stored) {
			dispatch(receiptConfirmed(receipt));
		}
		return data?.stored ?? null;
	};
}

function recoverPendingReceipts(): AppThunk {
	return async (dispatch, getState) => {
		for (const { receipt, sentAtMs } of selectPendingReceipts(getState())) {
			const isStored = await dispatch(recoverReceipt(receipt));
			if (isStored === false && Date.now() - sentAtMs > PENDING_RECEIPT_TIMEOUT_MS) {
				dispatch(receiptDeleted(receipt.receiptHash));
			}
		}
	};
}

/** Settles the receipts of ballots whose reply never arrived, whenever the phone is online. */
export function useReceiptRecovery(): void {
	const dispatch = useAppDispatch();
	const isOnline = useIsOnline();
	useEffect(() => {
		if (isOnline) {
			void dispatch(recoverPendingReceipts());
		}
	}, [dispatch, isOnline]);
}
