import { configureStore } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { api, type ApiContext } from '@tallyseal/api';

/** The API serves these pages, so it has their origin. */
export const SERVER_URL = location.origin;

const context: ApiContext = { serverUrl: SERVER_URL, getSessionToken: () => null };

export const store = configureStore({
	reducer: { [api.reducerPath]: api.reducer },
	middleware: (getDefaultMiddleware) =>
		getDefaultMiddleware({ thunk: { extraArgument: context } }).concat(api.middleware),
	// Actions carry tokens and passwords.
	devTools: false,
});

setupListeners(store.dispatch);
