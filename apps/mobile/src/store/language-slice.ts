import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@tallyseal/i18n';

/** `selected` is null while the app follows the device's language. */
const initialState: { selected: Language | null } = { selected: null };

export const languageSlice = createSlice({
	name: 'language',
	initialState,
	reducers: {
		languageSelected(state, { payload }: PayloadAction<Language>) {
			state.selected = payload;
		},
	},
});

export const { languageSelected } = languageSlice.actions;
