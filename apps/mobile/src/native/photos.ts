import { DocumentDirectoryPath, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { v4 as createUuid } from 'uuid';

import {
	type LocalFile,
	MAX_PHOTO_SIZE_PX,
	type PhotoCropperLabels,
	type PhotoPicker,
	type PhotoResult,
} from '../services';
import { requestCameraPermission } from './camera-permission';
import { hasErrorCode } from './errors';
import { deletePath, toFileUri, toPath } from './file-system';

// Not the cache, which the system may empty while an offline draft still needs its photos.
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
const JPEG_QUALITY = 0.85;
const IOS_PICKER_DISMISSAL_MS = 600;
const PICKER_OPTIONS = { mediaType: 'photo', assetRepresentationMode: 'compatible' } as const;

function getPhoto(name: string): LocalFile {
	return { uri: toFileUri(`${PHOTO_DIRECTORY}/${name}`), name, mimeType: 'image/jpeg' };
}

async function storePhoto(temporaryPath: string): Promise<LocalFile> {
	const photo = getPhoto(`${createUuid()}.jpg`);
	await mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
	await moveFile(temporaryPath, toPath(photo.uri));
	return photo;
}

async function cropPhoto(uri: string, labels: PhotoCropperLabels): Promise<PhotoResult> {
	try {
		const image = await ImageCropPicker.openCropper({
			path: uri,
			mediaType: 'photo',
			width: MAX_PHOTO_SIZE_PX,
			height: MAX_PHOTO_SIZE_PX,
			compressImageQuality: JPEG_QUALITY,
			cropperToolbarTitle: labels.title,
			cropperChooseText: labels.confirm,
			cropperCancelText: labels.cancel,
		});
		const photo = await storePhoto(toPath(image.path));
		await ImageCropPicker.clean();
		return { status: 'picked', photo };
	} catch (error) {
		if (hasErrorCode(error, 'E_PICKER_CANCELLED')) {
			return { status: 'cancelled' };
		}
		// Up to Android 10 the cropper asks for the storage permission.
		if (hasErrorCode(error, 'E_NO_LIBRARY_PERMISSION')) {
			return { status: 'denied' };
		}
		throw error;
	}
}

export const photos: PhotoPicker = {
	async pickPhoto(source, labels) {
		// The system's photo picker needs no permission.
		const permission = source === 'camera' ? await requestCameraPermission() : 'granted';
		if (permission !== 'granted') {
			return { status: permission };
		}
		const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
		const response = await launchPicker(PICKER_OPTIONS);
		if (response.didCancel) {
			return { status: 'cancelled' };
		}
		if (response.errorCode === 'camera_unavailable') {
			return { status: 'unavailable' };
		}
		const uri = response.assets?.[0]?.uri;
		if (uri === undefined) {
			throw new Error(
				`The picker returned no image: ${response.errorMessage ?? response.errorCode}`,
			);
		}
		// iOS's library picker answers while it is still closing, and the cropper cannot be presented
		// until it has closed. The library gives no event for that.
		if (Platform.OS === 'ios' && source === 'library') {
			await new Promise<void>((resolve) => setTimeout(resolve, IOS_PICKER_DISMISSAL_MS));
		}
		try {
			return await cropPhoto(uri, labels);
		} finally {
			// The picker's temporary copy can hold the photo's location.
			await deletePath(toPath(uri));
		}
	},
	getPhoto,
	deletePhoto: (name) => deletePath(`${PHOTO_DIRECTORY}/${name}`),
};
