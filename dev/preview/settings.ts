// The simulated phone's settings. Set them in `localStorage`, from the browser console or a test.
import type { CameraPermission } from '../../apps/mobile/src/services';

export function getCameraPermission(): CameraPermission {
	return (localStorage.getItem('preview:cameraPermission') as CameraPermission | null) ?? 'granted';
}

export function isPushScripted(): boolean {
	return localStorage.getItem('preview:scriptedPush') === 'true';
}
