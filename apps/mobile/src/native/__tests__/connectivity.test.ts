import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () => ({
	configure: jest.fn(),
	addEventListener: jest.fn(),
}));

function emitState(isConnected: boolean | null) {
	(NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({ isConnected });
}

test("turns off the library's requests to a third party", () => {
	createConnectivity();

	expect(jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
});

test('counts an unknown state as online', () => {
	const listener = jest.fn();
	createConnectivity().subscribe(listener);

	emitState(false);
	emitState(null);

	expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('gives a new listener the last known state at once', () => {
	const connectivity = createConnectivity();
	connectivity.subscribe(jest.fn());
	emitState(false);
	const listener = jest.fn();

	connectivity.subscribe(listener);

	expect(listener.mock.calls).toEqual([[false]]);
});
