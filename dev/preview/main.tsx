import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/600.css';
import '@fontsource/roboto/700.css';
import './preview.css';

import { createRoot } from 'react-dom/client';
import { Linking } from 'react-native';

import { App } from '../../apps/mobile/src/App';
import { createPreviewServices } from './services';
import { grantCameraPermission } from './settings';

const serverUrl = import.meta.env.VITE_SERVER_URL as string | undefined;
if (!serverUrl) {
	throw new Error('VITE_SERVER_URL must be set to the origin of the API');
}

// react-native-web has no `openSettings`; act as if the user allowed the camera there.
Linking.openSettings = () => Promise.resolve(grantCameraPermission());

createRoot(document.getElementById('root')!).render(
	<App services={createPreviewServices(serverUrl)} />,
);
