import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../services';

export function createConnectivity(): Connectivity {
	// By default NetInfo polls a Google address to test reachability.
	NetInfo.configure({ reachabilityShouldRun: () => false });
	// NetInfo's first state arrives asynchronously. An unknown state counts as online, so that a
	// request is tried and not refused.
	let isOnline = true;
	return {
		subscribe(listener) {
			listener(isOnline);
			return NetInfo.addEventListener((state) => {
				isOnline = state.isConnected !== false;
				listener(isOnline);
			});
		},
	};
}
