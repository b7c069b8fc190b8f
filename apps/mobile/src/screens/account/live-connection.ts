const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
/** The server sends a heartbeat every 25 seconds. */
const IDLE_TIMEOUT_MS = 60_000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

export interface LiveEvent {
	kind: string;
	electionId?: string | null;
}

interface LiveConnectionOptions {
	serverUrl: string;
	token: string;
	onEvent: (event: LiveEvent) => void;
	/** Called when events may have been missed: on each connection, and when `token` is refused. */
	onGap: () => void;
}

/** Keeps the live-updates socket open until the returned function is called. */
export function openLiveConnection({
	serverUrl,
	token,
	onEvent,
	onGap,
}: LiveConnectionOptions): () => void {
	let socket: WebSocket;
	let timer: ReturnType<typeof setTimeout> | undefined;
	let retryDelayMs = INITIAL_RETRY_DELAY_MS;

	function setTimer(callback: () => void, delayMs: number): void {
		clearTimeout(timer);
		timer = setTimeout(callback, delayMs);
	}

	function disconnect(): void {
		clearTimeout(timer);
		socket.onopen = socket.onmessage = socket.onclose = null;
		socket.close();
	}

	function scheduleReconnect(): void {
		disconnect();
		// The jitter spreads out the reconnections after a server restart.
		setTimer(connect, retryDelayMs * (0.5 + Math.random() / 2));
		retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
	}

	function connect(): void {
		socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/live`);
		setTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
		socket.onopen = () => socket.send(JSON.stringify({ token }));
		socket.onmessage = ({ data }) => {
			setTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
			const message = JSON.parse(data as string) as LiveEvent;
			if (message.kind === 'ready') {
				retryDelayMs = INITIAL_RETRY_DELAY_MS;
				onGap();
			} else if (message.kind !== 'heartbeat') {
				onEvent(message);
			}
		};
		socket.onclose = ({ code }) => {
			scheduleReconnect();
			if (code === POLICY_VIOLATION_CLOSE_CODE) {
				onGap();
			}
		};
	}

	connect();
	return disconnect;
}
