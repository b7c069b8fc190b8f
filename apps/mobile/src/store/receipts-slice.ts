import { createSlice } from '@reduxjs/toolkit';

export const receiptsSlice = createSlice({ name: 'receipts', initialState: {}, reducers: {} });
