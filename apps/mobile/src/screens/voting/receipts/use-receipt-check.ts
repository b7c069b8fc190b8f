import { PHONE_BATCH_SIZE, type VerificationProgress } from '@tallyseal/protocol';
import { findReceipt, useVerification, type VerificationState } from '@tallyseal/verification';
import { useEffect, useMemo } from 'react';

import { useServices } from '../../../services';
import { useAppDispatch } from '../../../store';
import { type Receipt, receiptChecked } from '../../../store/receipts-slice';

/** `recorded` means in the record of a closed election that is not decrypted yet. */
type ReceiptOutcome =
	'counted' | 'recorded' | 'missing' | 'mismatch' | 'cancelled' | 'open' | 'unreadable';

export interface ReceiptCheck {
	/** Null until the record has been recounted. */
	outcome: ReceiptOutcome | null;
	progress: VerificationProgress | null;
	checkAgain: () => void;
}

function getOutcome(state: VerificationState, receiptHash: string): ReceiptOutcome | null {
	switch (state.status) {
		case 'recounting':
			return null;
		case 'mismatch':
			return 'mismatch';
		case 'failed':
			return state.reason === 'not_closed' ? 'open' : 'unreadable';
		case 'checkingProofs':
		case 'complete': {
			if (state.record.header.state === 'cancelled') {
				return 'cancelled';
			}
			const status = findReceipt(state.record, receiptHash);
			return status === 'invalid' ? 'missing' : status;
		}
	}
}

/** Verifies the public record against the seal kept with `receipt`, and looks the receipt up locally. */
export function useReceiptCheck({ receiptHash, electionId, configSeal }: Receipt): ReceiptCheck {
	const dispatch = useAppDispatch();
	const { serverUrl } = useServices();
	const environment = useMemo(
		() => ({ serverUrl, batchSize: PHONE_BATCH_SIZE, getExpectedConfigSeal: () => configSeal }),
		[serverUrl, configSeal],
	);
	const { state, restart } = useVerification({ electionId }, environment);
	const outcome = getOutcome(state, receiptHash);

	useEffect(() => {
		if (outcome !== null && outcome !== 'unreadable') {
			dispatch(receiptChecked({ receiptHash, isCounted: outcome === 'counted' }));
		}
	}, [outcome, receiptHash, dispatch]);

	return {
		outcome,
		progress: state.status === 'recounting' ? state.progress : null,
		checkAgain: restart,
	};
}
