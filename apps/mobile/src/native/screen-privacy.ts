import type { ScreenPrivacy } from '../services';
import NativeScreenPrivacy from './specs/NativeScreenPrivacy';

export function createScreenPrivacy(): ScreenPrivacy {
	const requests = new Set<symbol>();
	return {
		hideInAppSwitcher() {
			const request = Symbol();
			requests.add(request);
			NativeScreenPrivacy?.setSecure(true);
			return () => {
				requests.delete(request);
				NativeScreenPrivacy?.setSecure(requests.size > 0);
			};
		},
	};
}
