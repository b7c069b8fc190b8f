import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';
import type { ErrorCode } from './generated';

/** Failures for which the server sent no error body. */
export type TransportErrorCode = 'network_error' | 'unexpected_error';

/** The error of every query and mutation. */
export interface RequestError {
	code: ErrorCode | TransportErrorCode;
	message: string;
	params: Record<string, unknown>;
}

export function isRequestError(value: unknown): value is RequestError {
	return typeof value === 'object' && value !== null && 'code' in value && 'params' in value;
}

export function hasErrorCode(value: unknown, code: RequestError['code']): value is RequestError {
	return isRequestError(value) && value.code === code;
}

export function toRequestError(error: FetchBaseQueryError): RequestError {
	// React Native reports a timeout as FETCH_ERROR, so the two cannot be told apart.
	if (error.status === 'FETCH_ERROR' || error.status === 'TIMEOUT_ERROR') {
		return { code: 'network_error', message: error.error, params: {} };
	}
	if (isRequestError(error.data)) {
		return error.data;
	}
	return { code: 'unexpected_error', message: `Unexpected status ${error.status}`, params: {} };
}
