import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CeremonyCheckpoint } from '@tallyseal/protocol';

/** How far this device has verified each election's ballots, by election id. */
type CeremonyState = Record<string, CeremonyCheckpoint>;

const initialState: CeremonyState = {};

export const ceremonySlice = createSlice({
	name: 'ceremony',
	initialState,
	reducers: {
		checkpointReached(
			state,
			{ payload }: PayloadAction<{ electionId: string; checkpoint: CeremonyCheckpoint }>,
		) {
			state[payload.electionId] = payload.checkpoint;
		},
		ceremonyFinished(state, { payload: electionId }: PayloadAction<string>) {
			delete state[electionId];
		},
	},
	selectors: { selectCheckpoint: (state, electionId: string) => state[electionId] },
});

export const { checkpointReached, ceremonyFinished } = ceremonySlice.actions;
export const { selectCheckpoint } = ceremonySlice.selectors;
