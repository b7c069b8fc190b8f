import { scryptAsync } from '@noble/hashes/scrypt.js';

import type { Connectivity, KeyValueStorage, Services } from '../../apps/mobile/src/services';
import { createScriptedPushGateway, SAMPLE_PUSH_MESSAGES } from '../fakes/push';
import { getSeededSecret } from './seeded-keys';
import { getCameraPermission, isPushScripted } from './settings';
import { DateTimePicker } from './stand-ins/DateTimePicker';
import { files } from './stand-ins/files';
import { notifications } from './stand-ins/notifications';
import { PdfView } from './stand-ins/PdfView';
import { photos } from './stand-ins/photos';
import { ScannerView } from './stand-ins/ScannerView';
import { sharing } from './stand-ins/sharing';

function createLocalStorage(keyPrefix: string): KeyValueStorage {
	return {
		getItem: (key) => Promise.resolve(localStorage.getItem(keyPrefix + key)),
		setItem: (key, value) => Promise.resolve(localStorage.setItem(keyPrefix + key, value)),
		removeItem: (key) => Promise.resolve(localStorage.removeItem(keyPrefix + key)),
	};
}

const connectivity: Connectivity = {
	subscribe(listener) {
		const controller = new AbortController();
		const reportStatus = () => listener(navigator.onLine);
		addEventListener('online', reportStatus, { signal: controller.signal });
		addEventListener('offline', reportStatus, { signal: controller.signal });
		reportStatus();
		return () => controller.abort();
	},
};

export function createPreviewServices(serverUrl: string): Services {
	const secrets = createLocalStorage('keychain:');
	return {
		serverUrl,
		storage: createLocalStorage('storage:'),
		keychain: {
			getSecret: async (key) => (await secrets.getItem(key)) ?? getSeededSecret(key),
			setSecret: secrets.setItem,
			deleteSecret: secrets.removeItem,
		},
		keyDerivation: { deriveKey: scryptAsync },
		scanner: { requestPermission: () => Promise.resolve(getCameraPermission()), View: ScannerView },
		photos,
		files,
		sharing,
		DateTimePicker,
		PdfView,
		clipboard: {
			getText: () => navigator.clipboard.readText(),
			setText: (text) => navigator.clipboard.writeText(text),
		},
		connectivity,
		notifications,
		push: createScriptedPushGateway(isPushScripted() ? SAMPLE_PUSH_MESSAGES : []),
		locale: {
			getLanguageTags: () => [...navigator.languages],
			getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
		},
		// A browser has no app switcher.
		screenPrivacy: { hideInAppSwitcher: () => () => {} },
	};
}
