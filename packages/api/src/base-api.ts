import { createAction } from '@reduxjs/toolkit';
import {
	type BaseQueryFn,
	createApi,
	type FetchArgs,
	fetchBaseQuery,
} from '@reduxjs/toolkit/query/react';
import { ANONYMOUS_ENDPOINT_NAMES } from './generated-anonymous-endpoints';
import { type RequestError, toRequestError } from './request-error';

const REQUEST_TIMEOUT_MS = 20_000;
const BULK_REQUEST_TIMEOUT_MS = 300_000;

/** These upload a large file or process up to 250,000 rows. */
const BULK_ENDPOINT_NAMES = new Set([
	'addVoters',
	'approveAllRegistrants',
	'confirmMemberImport',
	'previewMemberImport',
	'publishElection',
	'rejectAllRegistrants',
	'uploadMemberFile',
	'uploadPhoto',
]);

/** The store supplies this as the thunk middleware's extra argument. */
export interface ApiContext {
	serverUrl: string;
	getSessionToken: () => string | null;
}

/** Dispatched when the server answers 401 to a request that carried the current session token. */
export const sessionRejected = createAction<RequestError>('api/sessionRejected');

const sendRequest: BaseQueryFn<FetchArgs, unknown, RequestError> = async (request, queryApi) => {
	const { serverUrl, getSessionToken } = queryApi.extra as ApiContext;
	// An organiser may vote on the same phone; that request must not identify their account.
	const token = ANONYMOUS_ENDPOINT_NAMES.includes(queryApi.endpoint) ? null : getSessionToken();
	const result = await fetchBaseQuery({
		baseUrl: serverUrl,
		timeout: BULK_ENDPOINT_NAMES.has(queryApi.endpoint)
			? BULK_REQUEST_TIMEOUT_MS
			: REQUEST_TIMEOUT_MS,
		prepareHeaders: (headers) => {
			if (token !== null) {
				headers.set('Authorization', `Bearer ${token}`);
			}
		},
	})(request, queryApi, {});
	if (result.error === undefined) {
		return { data: result.data };
	}
	const error = toRequestError(result.error);
	if (result.error.status === 401 && token !== null && token === getSessionToken()) {
		queryApi.dispatch(sessionRejected(error));
	}
	return { error };
};

export const baseApi = createApi({
	baseQuery: sendRequest,
	tagTypes: ['ServerData'],
	refetchOnMountOrArgChange: true,
	refetchOnReconnect: true,
	refetchOnFocus: true,
	endpoints: () => ({}),
});

/** Creates the action that refetches every query in use and drops the cached rest. */
export function invalidateServerData(): ReturnType<typeof baseApi.util.invalidateTags> {
	return baseApi.util.invalidateTags(['ServerData']);
}
