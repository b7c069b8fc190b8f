import { baseApi } from './base-api';
export const api = baseApi;
export type ErrorCode = 'invalid_input';
