import { mkdir, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { requestCameraPermission } from '../camera-permission';
import { photos } from '../photos';

jest.mock('@dr.pogodin/react-native-fs', () => ({
	DocumentDirectoryPath: '/documents',
	exists: async () => true,
	mkdir: jest.fn(),
	moveFile: jest.fn(),
	unlink: jest.fn(),
}));
jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn(), clean: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
	launchCamera: jest.fn(),
	launchImageLibrary: jest.fn(),
}));
jest.mock('../camera-permission', () => ({ requestCameraPermission: jest.fn() }));
jest.mock('uuid', () => ({ v4: () => 'id' }));

const LABELS = { title: 'Crop', confirm: 'Use photo', cancel: 'Cancel' };
const openCropper = ImageCropPicker.openCropper as jest.Mock;

beforeEach(() => {
	jest.resetAllMocks();
	Platform.OS = 'android';
	jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///cache/in.jpg' }] });
	openCropper.mockResolvedValue({ path: 'file:///cache/cropped.jpg' });
});

afterEach(() => jest.useRealTimers());

test('stores the cropped square outside the cache and the backups', async () => {
	const result = await photos.pickPhoto('library', LABELS);

	expect(openCropper.mock.lastCall[0]).toMatchObject({ width: 1024, height: 1024 });
	expect(mkdir).toHaveBeenCalledWith('/documents/photos', { NSURLIsExcludedFromBackupKey: true });
	expect(moveFile).toHaveBeenCalledWith('/cache/cropped.jpg', '/documents/photos/id.jpg');
	expect(result).toEqual({ status: 'picked', photo: photos.getPhoto('id.jpg') });
});

test.each(['denied', 'blocked', 'unavailable'] as const)(
	'does not open a camera that is %s',
	async (permission) => {
		jest.mocked(requestCameraPermission).mockResolvedValue(permission);

		expect(await photos.pickPhoto('camera', LABELS)).toEqual({ status: permission });
		expect(launchCamera).not.toHaveBeenCalled();
	},
);

test('the library needs no camera permission', async () => {
	await photos.pickPhoto('library', LABELS);

	expect(requestCameraPermission).not.toHaveBeenCalled();
});

test('cancelling the picker gives cancelled', async () => {
	jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

	expect(await photos.pickPhoto('library', LABELS)).toEqual({ status: 'cancelled' });
});

test('cancelling the cropper deletes the uncropped copy', async () => {
	openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

	expect(await photos.pickPhoto('library', LABELS)).toEqual({ status: 'cancelled' });
	expect(unlink).toHaveBeenCalledWith('/cache/in.jpg');
});

test("rejects with the picker's error", async () => {
	jest
		.mocked(launchImageLibrary)
		.mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file type' });

	await expect(photos.pickPhoto('library', LABELS)).rejects.toThrow('Unsupported file type');
});

test('on iOS the cropper opens only after the picker has closed', async () => {
	jest.useFakeTimers();
	Platform.OS = 'ios';

	const result = photos.pickPhoto('library', LABELS);
	await jest.advanceTimersByTimeAsync(0);
	expect(openCropper).not.toHaveBeenCalled();
	await jest.runAllTimersAsync();

	expect((await result).status).toBe('picked');
});
