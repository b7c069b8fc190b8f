import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PollDeviceState {
	/** The random token with which this device answered each poll, by slug. */
	tokens: Record<string, string>;
}

const initialState: PollDeviceState = { tokens: {} };

export const pollDeviceSlice = createSlice({
	name: 'pollDevice',
	initialState,
	reducers: {
		pollTokenCreated(state, { payload }: PayloadAction<{ slug: string; token: string }>) {
			state.tokens[payload.slug] = payload.token;
		},
	},
});

export const { pollTokenCreated } = pollDeviceSlice.actions;
