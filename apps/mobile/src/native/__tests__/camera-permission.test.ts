import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';

import { requestCameraPermission } from '../camera-permission';

jest.mock('react-native-vision-camera', () => ({
	getDefaultCameraDevice: jest.fn(),
	VisionCamera: { requestCameraPermission: jest.fn() },
}));

beforeEach(() => {
	jest.resetAllMocks();
	(getDefaultCameraDevice as jest.Mock).mockResolvedValue({ id: 'back' });
});

test.each([
	{ status: 'authorized', expected: 'granted' },
	{ status: 'not-determined', expected: 'denied' },
	{ status: 'denied', expected: 'blocked' },
	{ status: 'restricted', expected: 'unavailable' },
])('the status $status after the prompt gives $expected', async ({ status, expected }) => {
	jest.mocked(VisionCamera.requestCameraPermission).mockImplementation(async () => {
		Object.assign(VisionCamera, { cameraPermissionStatus: status });
		return status === 'authorized';
	});

	expect(await requestCameraPermission()).toBe(expected);
});

test('a device without a camera gives unavailable and shows no prompt', async () => {
	jest.mocked(getDefaultCameraDevice).mockResolvedValue(undefined);

	expect(await requestCameraPermission()).toBe('unavailable');
	expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});
