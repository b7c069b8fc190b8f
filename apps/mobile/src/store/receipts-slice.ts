import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What the phone keeps of a ballot. It holds neither the choices nor the credential. */
export interface Receipt {
	receiptHash: string;
	electionId: string;
	/** The seal of the configuration that the voter saw. */
	configSeal: string;
	electionTitle: string;
	organisationName: string;
	closesAt: string;
	timeZone: string;
	allowWriteIns: boolean;
	/** True while this phone's latest check found the ballot in a tallied record. */
	isCounted: boolean;
}

/** The receipt of a ballot that was sent and that the server has not acknowledged. */
export interface PendingReceipt {
	receipt: Receipt;
	sentAtMs: number;
}

interface ReceiptsState {
	/** Newest first. */
	confirmed: Receipt[];
	pending: PendingReceipt[];
}

const initialState: ReceiptsState = { confirmed: [], pending: [] };

function removeReceipt(state: ReceiptsState, receiptHash: string): void {
	state.confirmed = state.confirmed.filter((receipt) => receipt.receiptHash !== receiptHash);
	state.pending = state.pending.filter(({ receipt }) => receipt.receiptHash !== receiptHash);
}

export const receiptsSlice = createSlice({
	name: 'receipts',
	initialState,
	reducers: {
		ballotSent(state, { payload }: PayloadAction<PendingReceipt>) {
			removeReceipt(state, payload.receipt.receiptHash);
			state.pending.push(payload);
		},
		receiptConfirmed(state, { payload }: PayloadAction<Receipt>) {
			removeReceipt(state, payload.receiptHash);
			state.confirmed.unshift(payload);
		},
		receiptChecked(state, { payload }: PayloadAction<Pick<Receipt, 'receiptHash' | 'isCounted'>>) {
			const receipt = state.confirmed.find(
				({ receiptHash }) => receiptHash === payload.receiptHash,
			);
			if (receipt) {
				receipt.isCounted = payload.isCounted;
			}
		},
		receiptDeleted(state, { payload: receiptHash }: PayloadAction<string>) {
			removeReceipt(state, receiptHash);
		},
	},
	selectors: {
		selectReceipts: (state) => state.confirmed,
		selectPendingReceipts: (state) => state.pending,
	},
});

export const { ballotSent, receiptChecked, receiptConfirmed, receiptDeleted } =
	receiptsSlice.actions;
export const { selectPendingReceipts, selectReceipts } = receiptsSlice.selectors;
