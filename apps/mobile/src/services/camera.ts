import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { LocalFile } from './files';

/**
 * `denied` can be requested again, `blocked` can be changed only in the system settings, and
 * `unavailable` means that the device has no usable camera.
 */
export type CameraPermission = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface ScannerViewProps {
	/** Pauses the camera when false. The view also pauses while the app is in the background. */
	isActive: boolean;
	/** Receives a QR code's text once; the same text repeats only after `isActive` was false. */
	onScan: (text: string) => void;
	onError: (error: Error) => void;
	style?: StyleProp<ViewStyle>;
}

export interface Scanner {
	/** Shows the system prompt if necessary. Call it from a tap. */
	requestPermission: () => Promise<CameraPermission>;
	/** The viewfinder. Mount it only after `requestPermission` resolved to `granted`. */
	View: ComponentType<ScannerViewProps>;
}

export const MAX_PHOTO_SIZE_PX = 1024;

export type PhotoSource = 'camera' | 'library';

export interface PhotoCropperLabels {
	title: string;
	confirm: string;
	cancel: string;
}

export type PhotoResult =
	| { status: 'picked'; photo: LocalFile }
	| { status: 'cancelled' | Exclude<CameraPermission, 'granted'> };

export interface PhotoPicker {
	/**
	 * Returns a square JPEG of at most `MAX_PHOTO_SIZE_PX`, stored until `deletePhoto`.
	 * Rejects if the chosen file is not an image.
	 */
	pickPhoto: (source: PhotoSource, labels: PhotoCropperLabels) => Promise<PhotoResult>;
	/**
	 * Returns the stored photo with this `name`. Persist the name and not the URI: iOS moves the
	 * app's directories on update.
	 */
	getPhoto: (name: string) => LocalFile;
	/** Resolves also if no photo has this `name`. */
	deletePhoto: (name: string) => Promise<void>;
}
