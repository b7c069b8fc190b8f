import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services';
import { useAppDispatch } from '../store';

/** Tells RTK Query about connectivity and foreground changes, so that it refetches after them. */
export function useDeviceListeners(): void {
	const dispatch = useAppDispatch();
	const { connectivity } = useServices();
	useEffect(
		() =>
			setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOffline, onOnline }) => {
				const unsubscribe = connectivity.subscribe((isOnline) =>
					dispatch(isOnline ? onOnline() : onOffline()),
				);
				const subscription = AppState.addEventListener('change', (state) =>
					dispatch(state === 'active' ? onFocus() : onFocusLost()),
				);
				return () => {
					unsubscribe();
					subscription.remove();
				};
			}),
		[connectivity, dispatch],
	);
}
