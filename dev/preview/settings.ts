// The simulated phone's settings. Set them in `localStorage`, from the browser console or a test.
import type { CameraPermission } from '../../apps/mobile/src/services';

const CAMERA_PERMISSION_KEY = 'preview:cameraPermission';

export function getCameraPermission(): CameraPermission {
	return (localStorage.getItem(CAMERA_PERMISSION_KEY) as CameraPermission | null) ?? 'granted';
}

export function grantCameraPermission(): void {
	localStorage.removeItem(CAMERA_PERMISSION_KEY);
}

export function isPushScripted(): boolean {
	return localStorage.getItem('preview:scriptedPush') === 'true';
}

export function getFontScale(): number {
	return Number(localStorage.getItem('preview:fontScale') ?? 1);
}
