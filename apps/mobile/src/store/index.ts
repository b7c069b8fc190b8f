import {
	configureStore,
	type Store,
	type ThunkAction,
	type ThunkDispatch,
	type UnknownAction,
} from '@reduxjs/toolkit';
import { api, type ApiContext } from '@tallyseal/api';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';
import type { Services } from '../services';
import { refetchAfterMutation } from './refetch-middleware';
import { PERSISTED_SLICE_NAMES, rootReducer, type RootState } from './root-reducer';
import { selectSessionToken } from './session-slice';

export type { RootState };

const STORAGE_FORMAT_VERSION = 1;

export interface ThunkContext extends ApiContext {
	services: Services;
	/** Resolves when the persisted slices are in storage. */
	flushStorage: () => Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
	Result,
	RootState,
	ThunkContext,
	UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): { store: AppStore; persistor: Persistor } {
	const context: ThunkContext = {
		services,
		serverUrl: services.serverUrl,
		getSessionToken: (): string | null => selectSessionToken(getState()),
		flushStorage: async (): Promise<void> => {
			await persistor.flush();
		},
	};
	const reducer = persistReducer(
		{
			key: 'tallyseal',
			version: STORAGE_FORMAT_VERSION,
			storage: services.storage,
			whitelist: PERSISTED_SLICE_NAMES,
			// After a timeout, redux-persist would overwrite the stored drafts with empty state.
			timeout: 0,
		},
		rootReducer,
	);
	const store = configureStore({
		reducer,
		middleware: (getDefaultMiddleware) =>
			getDefaultMiddleware({
				thunk: { extraArgument: context },
				serializableCheck: false,
				immutableCheck: false,
			}).concat(api.middleware, refetchAfterMutation),
		enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
		// Actions carry passwords, credentials and ballots.
		devTools: false,
	});
	const getState: () => RootState = () => store.getState();
	const persistor = persistStore(store);
	return { store, persistor };
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
