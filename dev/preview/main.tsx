import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/600.css';
import '@fontsource/roboto/700.css';
import './preview.css';

import { createRoot } from 'react-dom/client';
import { Linking } from 'react-native';

import { AppRoot } from '../../apps/mobile/src/AppRoot';
import { createAppStore } from '../../apps/mobile/src/store';
import { installScreenshotHook } from './screenshot-hook';
import { createPreviewServices } from './services';
import { grantCameraPermission } from './settings';

const serverUrl = import.meta.env.VITE_SERVER_URL as string | undefined;
if (!serverUrl) {
	throw new Error('VITE_SERVER_URL must be set to the origin of the API');
}

// react-native-web has no `openSettings`; act as if the user allowed the camera there.
Linking.openSettings = () => Promise.resolve(grantCameraPermission());

const services = createPreviewServices(serverUrl);
const { store, persistor } = createAppStore(services);
installScreenshotHook(store);

createRoot(document.getElementById('root')!).render(
	<AppRoot services={services} store={store} persistor={persistor} />,
);
