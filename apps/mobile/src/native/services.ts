import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import { getLocales, getTimeZone } from 'react-native-localize';

import { createLocalPushGateway, type Services } from '../services';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { requestCameraPermission } from './camera-permission';
import { createConnectivity } from './connectivity';
import { files } from './files';
import { IosDateTimePicker } from './IosDateTimePicker';
import { keyDerivation } from './key-derivation';
import { keychain } from './keychain';
import { createNotifications } from './notifications';
import { PdfView } from './PdfView';
import { photos } from './photos';
import { ScannerView } from './ScannerView';
import { createScreenPrivacy } from './screen-privacy';
import { sharing } from './sharing';

export function createNativeServices(serverUrl: string): Services {
	return {
		serverUrl,
		// The default instance is excluded from iCloud backups.
		storage: AsyncStorage,
		keychain,
		keyDerivation,
		scanner: { requestPermission: requestCameraPermission, View: ScannerView },
		photos,
		files,
		sharing,
		DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
		PdfView,
		clipboard: {
			getText: () => Clipboard.getString(),
			setText: (text) => Promise.resolve(Clipboard.setString(text)),
		},
		connectivity: createConnectivity(),
		notifications: createNotifications(),
		push: createLocalPushGateway(),
		locale: {
			getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
			getTimeZone,
		},
		screenPrivacy: createScreenPrivacy(),
	};
}
