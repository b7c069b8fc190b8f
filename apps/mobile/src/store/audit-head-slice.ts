import { createSlice } from '@reduxjs/toolkit';

export const auditHeadSlice = createSlice({ name: 'auditHead', initialState: {}, reducers: {} });
