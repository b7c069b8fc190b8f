import {
	type LocalFile,
	MAX_PHOTO_SIZE_PX,
	type PhotoPicker,
} from '../../../apps/mobile/src/services';
import { getCameraPermission } from '../settings';
import { chooseFile } from './files';

const KEY_PREFIX = 'photo:';
const JPEG_QUALITY = 0.8;

/** Returns the centred square of `image` as a JPEG data URI. */
async function cropToSquare(image: Blob): Promise<string> {
	const bitmap = await createImageBitmap(image);
	const side = Math.min(bitmap.width, bitmap.height);
	const [left, top] = [(bitmap.width - side) / 2, (bitmap.height - side) / 2];
	const size = Math.min(side, MAX_PHOTO_SIZE_PX);
	const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
	canvas.getContext('2d')!.drawImage(bitmap, left, top, side, side, 0, 0, size, size);
	return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

function getPhoto(name: string): LocalFile {
	return { name, mimeType: 'image/jpeg', uri: localStorage.getItem(KEY_PREFIX + name) ?? 'data:,' };
}

export const photos: PhotoPicker = {
	async pickPhoto(source) {
		const permission = source === 'camera' ? getCameraPermission() : 'granted';
		if (permission !== 'granted') {
			return { status: permission };
		}
		const image = await chooseFile('image/*');
		if (image === null) {
			return { status: 'cancelled' };
		}
		const name = `${crypto.randomUUID()}.jpg`;
		localStorage.setItem(KEY_PREFIX + name, await cropToSquare(image));
		return { status: 'picked', photo: getPhoto(name) };
	},
	getPhoto,
	deletePhoto: (name) => Promise.resolve(localStorage.removeItem(KEY_PREFIX + name)),
};
