import { openLiveConnection } from '../live-connection';
import { FakeWebSocket, getLastSocket } from './fake-web-socket';

function openConnection() {
	const handlers = { onEvent: jest.fn(), onGap: jest.fn() };
	const close = openLiveConnection({
		serverUrl: 'https://vote.example.org',
		token: 'secret',
		...handlers,
	});
	return { ...handlers, close };
}

/** Closes the socket from the server's side, and returns the delay until the next attempt. */
function dropConnection(code = 1006) {
	const startTime = Date.now();
	getLastSocket().onclose?.({ code });
	jest.advanceTimersToNextTimer();
	return Date.now() - startTime;
}

beforeEach(() => {
	jest.useFakeTimers();
	jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
	jest.useRealTimers();
	jest.restoreAllMocks();
});

test('the token is sent as a message, not in the URL', () => {
	openConnection();

	getLastSocket().onopen?.();

	expect(getLastSocket().url).toBe('wss://vote.example.org/live');
	expect(getLastSocket().send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('only events reach onEvent', () => {
	const { onEvent } = openConnection();

	for (const kind of ['ready', 'heartbeat', 'poll_changed']) {
		getLastSocket().receive({ kind });
	}

	expect(onEvent.mock.calls).toEqual([[{ kind: 'poll_changed' }]]);
});

test('the retry delay doubles up to 30 seconds', () => {
	openConnection();

	const delays = Array.from({ length: 7 }, () => dropConnection());

	expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a reconnection reports the gap and resets the delay', () => {
	const { onGap } = openConnection();
	dropConnection();

	getLastSocket().receive({ kind: 'ready' });

	expect(onGap).toHaveBeenCalledTimes(1);
	expect(dropConnection()).toBe(1000);
});

test('an idle socket is replaced', () => {
	openConnection();
	const idleSocket = getLastSocket();

	jest.advanceTimersByTime(61_000);

	expect(idleSocket.close).toHaveBeenCalled();
	expect(FakeWebSocket.instances).toHaveLength(2);
});

test('closing cancels a pending retry', () => {
	const { close } = openConnection();
	getLastSocket().onclose?.({ code: 1006 });

	close();

	expect(jest.getTimerCount()).toBe(0);
});
