import type { Notifications } from '../../../apps/mobile/src/services';

const DISPLAY_DURATION_MS = 4000;

export const notifications: Notifications = {
	requestPermission: () => Promise.resolve(true),
	showNotification({ title, body }) {
		const banner = Object.assign(document.createElement('div'), {
			className: 'notification',
			role: 'log',
			ariaLabel: 'System notification',
			textContent: `${title}\n${body}`,
		});
		document.body.append(banner);
		setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
		return Promise.resolve();
	},
};
