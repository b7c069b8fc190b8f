import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Notifications } from '../services';

const CHANNEL_ID = 'updates';

/** Notifee parses a notification's text as HTML on Android, and the text can hold users' words. */
function escapeText(text: string): string {
	return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export function createNotifications(): Notifications {
	// A tap only opens the app, but notifee warns about background events without a handler.
	notifee.onBackgroundEvent(() => Promise.resolve());
	return {
		async requestPermission() {
			const { authorizationStatus } = await notifee.requestPermission();
			return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
		},
		async showNotification({ id, title, body }, channelName) {
			// Creating the channel again renames it, so its name follows the app's language.
			await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
			await notifee.displayNotification({
				id,
				title: escapeText(title),
				body: escapeText(body),
				android: {
					channelId: CHANNEL_ID,
					smallIcon: 'ic_notification',
					pressAction: { id: 'default' },
				},
			});
		},
	};
}
