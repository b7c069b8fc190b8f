import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SavedPollAnswer } from '@tallyseal/api';

const initialState: { answersBySlug: Record<string, SavedPollAnswer> } = { answersBySlug: {} };

export const pollDeviceSlice = createSlice({
	name: 'pollDevice',
	initialState,
	reducers: {
		pollAnswerSaved(state, { payload }: PayloadAction<{ slug: string; answer: SavedPollAnswer }>) {
			state.answersBySlug[payload.slug] = payload.answer;
		},
	},
});

export const { pollAnswerSaved } = pollDeviceSlice.actions;
