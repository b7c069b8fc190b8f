import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { api, type ApiContext, type RequestError } from '@tallyseal/api';
import type { Backend } from './backend';

type Endpoints = typeof api.endpoints;

export type EndpointName = keyof Endpoints;
export type EndpointArguments<Name extends EndpointName> = Endpoints[Name]['Types']['QueryArg'];
export type EndpointResult<Name extends EndpointName> = Endpoints[Name]['Types']['ResultType'];

export type ApiClient = {
	[Name in EndpointName]: (
		endpointArguments: EndpointArguments<Name>,
	) => Promise<EndpointResult<Name>>;
};

interface Endpoint {
	initiate: (
		endpointArguments: unknown,
	) => ThunkAction<Promise<{ data?: unknown; error?: unknown }>, unknown, unknown, UnknownAction>;
}

async function callEndpoint(
	context: ApiContext,
	name: string,
	endpointArguments: unknown,
): Promise<unknown> {
	// A store per call, so that no reply comes from a cache.
	const store = configureStore({
		reducer: { [api.reducerPath]: api.reducer },
		middleware: (getDefaultMiddleware) =>
			getDefaultMiddleware({
				thunk: { extraArgument: context },
				serializableCheck: false,
				immutableCheck: false,
			}).concat(api.middleware),
		enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: false }),
	});
	const endpoint = api.endpoints[name as EndpointName] as Endpoint;
	const { data, error } = await store.dispatch(endpoint.initiate(endpointArguments));
	store.dispatch(api.util.resetApiState());
	if (error !== undefined) {
		const { code, message, params } = error as RequestError;
		throw Object.assign(new Error(`${name}: ${code}: ${message} ${JSON.stringify(params)}`), {
			code,
			params,
		});
	}
	return data;
}

/**
 * Wraps each generated endpoint as an async function with the arguments of its hook. A refusal
 * rejects with an Error that has the server's `code` and `params`.
 */
export function createApiClient(
	{ serverUrl }: Pick<Backend, 'serverUrl'>,
	sessionToken: string | null = null,
): ApiClient {
	const context: ApiContext = { serverUrl, getSessionToken: () => sessionToken };
	return Object.fromEntries(
		Object.keys(api.endpoints).map((name) => [
			name,
			(endpointArguments: unknown) => callEndpoint(context, name, endpointArguments),
		]),
	) as ApiClient;
}
