/** A translated message for the user. A later message with the same `id` replaces it. */
export interface PushMessage {
	id: string;
	title: string;
	body: string;
}

export interface PushGateway {
	/** Starts delivery for the session with this `token`; null stops it. */
	register: (token: string | null) => Promise<void>;
	/** Returns the function that removes `handler`. */
	onMessage: (handler: (message: PushMessage) => void) => () => void;
}

/** A gateway without a push vendor: the app feeds it from the live-updates WebSocket. */
export interface LocalPushGateway extends PushGateway {
	/** Passes `message` to every handler, or drops it if no token is registered. */
	deliverMessage: (message: PushMessage) => void;
}

export interface Notifications {
	/** Shows the system prompt if necessary, and resolves to whether notifications are allowed. */
	requestPermission: () => Promise<boolean>;
	/** `channelName` is the translated name of the category in Android's settings. */
	showNotification: (message: PushMessage, channelName: string) => Promise<void>;
}

export function createLocalPushGateway(): LocalPushGateway {
	const handlers = new Set<(message: PushMessage) => void>();
	let isRegistered = false;
	return {
		register(token) {
			isRegistered = token !== null;
			return Promise.resolve();
		},
		onMessage(handler) {
			handlers.add(handler);
			return () => handlers.delete(handler);
		},
		deliverMessage(message) {
			if (isRegistered) {
				handlers.forEach((handler) => handler(message));
			}
		},
	};
}
