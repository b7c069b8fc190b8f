import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Persistor } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import { ErrorBoundary, OverlayProvider } from './components';
import { useDeviceListeners } from './hooks/use-device-listeners';
import { LanguageProvider } from './LanguageProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { SessionEffects } from './screens/account/SessionEffects';
import { DraftSync } from './screens/editor/DraftSync';
import { type Services, ServicesProvider } from './services';
import { type AppStore, useAppSelector } from './store';
import { selectIsSessionRestored } from './store/session-slice';

interface AppRootProps {
	services: Services;
	store: AppStore;
	persistor: Persistor;
}

function AppContent(): ReactElement {
	useDeviceListeners();
	const isSessionRestored = useAppSelector(selectIsSessionRestored);
	return (
		<>
			<SessionEffects />
			<DraftSync />
			{isSessionRestored && <RootNavigator />}
		</>
	);
}

export function AppRoot({ services, store, persistor }: AppRootProps): ReactElement {
	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<ServicesProvider services={services}>
					<Provider store={store}>
						<PersistGate persistor={persistor}>
							<LanguageProvider>
								<ErrorBoundary>
									<OverlayProvider>
										<AppContent />
									</OverlayProvider>
								</ErrorBoundary>
							</LanguageProvider>
						</PersistGate>
					</Provider>
				</ServicesProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
