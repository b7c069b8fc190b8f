// First, because noble and uuid need `crypto.getRandomValues`.
import 'react-native-get-random-values';
import './intl-polyfills';

import { getTimeZone } from 'react-native-localize';

interface PolyfilledDateTimeFormat {
	__setDefaultTimeZone: (timeZone: string) => void;
}

// The polyfill cannot read the device's zone and would default to UTC.
try {
	(Intl.DateTimeFormat as unknown as PolyfilledDateTimeFormat).__setDefaultTimeZone(getTimeZone());
} catch (error) {
	// A zone newer than the polyfill's data must not stop the app from starting.
	console.warn('The default time zone stays UTC', error);
}
