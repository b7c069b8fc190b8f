import notifee from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifications } from '../notifications';

jest.mock('@notifee/react-native', () => ({
	__esModule: true,
	AuthorizationStatus: { AUTHORIZED: 1 },
	default: {
		createChannel: jest.fn(),
		displayNotification: jest.fn(),
		onBackgroundEvent: jest.fn(),
		requestPermission: jest.fn(),
	},
}));

test.each([
	{ platform: 'android', expected: "O'Brien &amp; Sons &lt;Ltd>" },
	{ platform: 'ios', expected: "O'Brien & Sons <Ltd>" },
] as const)('markup in a message stays text on $platform', async ({ platform, expected }) => {
	Platform.OS = platform;
	const text = "O'Brien & Sons <Ltd>";

	await createNotifications().showNotification({ id: '1', title: text, body: text }, 'Updates');

	expect(notifee.displayNotification).toHaveBeenLastCalledWith(
		expect.objectContaining({ title: expected, body: expected }),
	);
});

test.each([
	{ name: 'denied', authorizationStatus: 0, expected: false },
	{ name: 'authorised', authorizationStatus: 1, expected: true },
	{ name: 'provisional', authorizationStatus: 2, expected: true },
])('the permission $name gives $expected', async ({ authorizationStatus, expected }) => {
	(notifee.requestPermission as jest.Mock).mockResolvedValue({ authorizationStatus });

	expect(await createNotifications().requestPermission()).toBe(expected);
});
