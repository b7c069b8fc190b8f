import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';

import type { CameraPermission } from '../services';

export async function requestCameraPermission(): Promise<CameraPermission> {
	if ((await getDefaultCameraDevice('back')) === undefined) {
		return 'unavailable';
	}
	// Always request: on Android the stored status stays `denied` after the user has chosen
	// "Ask every time" in the system settings.
	await VisionCamera.requestCameraPermission();
	switch (VisionCamera.cameraPermissionStatus) {
		case 'authorized':
			return 'granted';
		case 'not-determined':
			return 'denied';
		case 'denied':
			return 'blocked';
		case 'restricted':
			return 'unavailable';
	}
}
