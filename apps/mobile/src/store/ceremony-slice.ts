import { createSlice } from '@reduxjs/toolkit';

export const ceremonySlice = createSlice({ name: 'ceremony', initialState: {}, reducers: {} });
