import { createContext, type ReactElement, type ReactNode, useContext } from 'react';

import type { PhotoPicker, Scanner } from './camera';
import type { DateTimePicker } from './date-time';
import type { Clipboard, Connectivity, DeviceLocale, ScreenPrivacy } from './device';
import type { Files, PdfView, Sharing } from './files';
import type { LocalPushGateway, Notifications } from './notifications';
import type { Keychain, KeyDerivation, KeyValueStorage } from './storage';

/** Everything that the app needs of the phone. The entry point supplies the implementations. */
export interface Services {
	/** The API's origin, without a trailing slash. */
	serverUrl: string;
	storage: KeyValueStorage;
	keychain: Keychain;
	keyDerivation: KeyDerivation;
	scanner: Scanner;
	photos: PhotoPicker;
	files: Files;
	sharing: Sharing;
	DateTimePicker: DateTimePicker;
	PdfView: PdfView;
	clipboard: Clipboard;
	connectivity: Connectivity;
	notifications: Notifications;
	push: LocalPushGateway;
	locale: DeviceLocale;
	screenPrivacy: ScreenPrivacy;
}

const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
	services: Services;
	children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
	return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
	const services = useContext(ServicesContext);
	if (services === null) {
		throw new Error('useServices() was called outside a ServicesProvider');
	}
	return services;
}
