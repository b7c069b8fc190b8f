import { scryptAsync } from '@noble/hashes/scrypt.js';

import type {
	CameraPermission,
	Clipboard,
	Connectivity,
	Files,
	KeyValueStorage,
	Notifications,
	PhotoPicker,
	Scanner,
	ScreenPrivacy,
	Services,
	Sharing,
} from '../../apps/mobile/src/services';
import { createFakeFiles, createFakePhotoPicker } from './files';
import { createScriptedPushGateway } from './push';
import { FakeDateTimePicker, FakePdfView, FakeScannerView } from './views';

export { createFakeFile } from './files';
export { createScriptedPushGateway, SAMPLE_PUSH_MESSAGES } from './push';

/** Replaces the caller's scrypt cost `N`, so that a derivation takes milliseconds. */
const SCRYPT_COST = 16;

export interface FakeServices extends Services {
	scanner: Scanner & jest.Mocked<Pick<Scanner, 'requestPermission'>>;
	photos: jest.Mocked<PhotoPicker>;
	files: jest.Mocked<Files>;
	sharing: jest.Mocked<Sharing>;
	notifications: jest.Mocked<Notifications>;
	connectivity: Connectivity & { setOnline: (isOnline: boolean) => void };
	screenPrivacy: ScreenPrivacy & { isHidden: () => boolean };
}

function createMemoryStorage(): KeyValueStorage {
	const items = new Map<string, string>();
	return {
		getItem: (key) => Promise.resolve(items.get(key) ?? null),
		setItem: (key, value) => Promise.resolve(void items.set(key, value)),
		removeItem: (key) => Promise.resolve(void items.delete(key)),
	};
}

function createFakeClipboard(): Clipboard {
	let content = '';
	return {
		getText: () => Promise.resolve(content),
		setText(text) {
			content = text;
			return Promise.resolve();
		},
	};
}

function createFakeConnectivity(): FakeServices['connectivity'] {
	const listeners = new Set<(isOnline: boolean) => void>();
	let isOnline = true;
	return {
		subscribe(listener) {
			listeners.add(listener);
			listener(isOnline);
			return () => listeners.delete(listener);
		},
		setOnline(value) {
			isOnline = value;
			listeners.forEach((listener) => listener(value));
		},
	};
}

function createFakeScreenPrivacy(): FakeServices['screenPrivacy'] {
	let requestCount = 0;
	return {
		hideInAppSwitcher() {
			requestCount += 1;
			return () => {
				requestCount -= 1;
			};
		},
		isHidden: () => requestCount > 0,
	};
}

/**
 * Creates in-memory services for Jest. Pickers, sharing and permissions are Jest mocks that a test
 * scripts with `mockResolvedValue`. Rendering again with the same object simulates a restart.
 */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
	const secrets = createMemoryStorage();
	return {
		serverUrl: 'http://127.0.0.1:0',
		storage: createMemoryStorage(),
		keychain: {
			getSecret: secrets.getItem,
			setSecret: secrets.setItem,
			deleteSecret: secrets.removeItem,
		},
		keyDerivation: {
			deriveKey: (password, salt, parameters) =>
				scryptAsync(password, salt, { ...parameters, N: SCRYPT_COST }),
		},
		scanner: {
			requestPermission: jest.fn(() => Promise.resolve<CameraPermission>('granted')),
			View: FakeScannerView,
		},
		photos: createFakePhotoPicker(),
		files: createFakeFiles(),
		sharing: {
			shareText: jest.fn((_text) => Promise.resolve()),
			shareFile: jest.fn((_file) => Promise.resolve()),
			saveFile: jest.fn((_file) => Promise.resolve(true)),
		},
		DateTimePicker: FakeDateTimePicker,
		PdfView: FakePdfView,
		clipboard: createFakeClipboard(),
		connectivity: createFakeConnectivity(),
		notifications: {
			requestPermission: jest.fn(() => Promise.resolve(true)),
			showNotification: jest.fn((_message, _channelName) => Promise.resolve()),
		},
		push: createScriptedPushGateway([]),
		locale: { getLanguageTags: () => ['en-GB'], getTimeZone: () => 'Europe/London' },
		screenPrivacy: createFakeScreenPrivacy(),
		...overrides,
	};
}
