import { api } from '@tallyseal/api';
import { type StandIn, startStandIn } from '@tallyseal/dev/api-stand-in/server';
import { createFakeServices } from '@tallyseal/dev/fakes';
import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import { AppRoot } from '../AppRoot';
import { navigationRef } from '../navigation/navigation-ref';
import type { RootParamList, RouteName } from '../navigation/types';
import type { Services } from '../services';
import { type AppStore, createAppStore } from '../store';

const stores: AppStore[] = [];
const standIns: StandIn[] = [];

afterEach(async () => {
	cleanup();
	// Resetting cancels RTK Query's cache timers, which would keep Jest running.
	stores.splice(0).forEach((store) => store.dispatch(api.util.resetApiState()));
	await Promise.all(standIns.splice(0).map((standIn) => standIn.stop()));
});

/** Starts an in-memory API for this test, and creates fake phone services that point at it. */
export async function createTestDevice() {
	const standIn = await startStandIn();
	standIns.push(standIn);
	return { standIn, services: createFakeServices({ serverUrl: standIn.serverUrl }) };
}

/** Renders the whole app. Rendering again with the same `services` simulates a restart. */
export async function renderApp(services: Services) {
	const { store, persistor } = createAppStore(services);
	stores.push(store);
	render(<AppRoot services={services} store={store} persistor={persistor} />);
	await waitFor(() => expect(navigationRef.isReady()).toBe(true));
	return { store, persistor };
}

export function navigateTo<Name extends RouteName>(name: Name, params?: RootParamList[Name]) {
	act(() => navigationRef.navigate(...([name, params] as never)));
}
