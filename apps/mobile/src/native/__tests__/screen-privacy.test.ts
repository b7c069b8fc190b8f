import { createScreenPrivacy } from '../screen-privacy';
import NativeScreenPrivacy from '../specs/NativeScreenPrivacy';

jest.mock('../specs/NativeScreenPrivacy', () => ({ setSecure: jest.fn() }));

test('the window stays secure until every request is released', () => {
	const screenPrivacy = createScreenPrivacy();
	const releaseFirst = screenPrivacy.hideInAppSwitcher();
	const releaseSecond = screenPrivacy.hideInAppSwitcher();

	releaseFirst();
	releaseFirst();
	expect(NativeScreenPrivacy!.setSecure).toHaveBeenLastCalledWith(true);

	releaseSecond();
	expect(NativeScreenPrivacy!.setSecure).toHaveBeenLastCalledWith(false);
});
