import { base64, utf8 } from '@scure/base';

import type { Files, LocalFile, PhotoPicker } from '../../apps/mobile/src/services';
import { fetchDownload } from './download';
import { appendToFormData } from './form-data';

/** Creates a file that holds `content` in its URI. */
export function createFakeFile(
	name: string,
	mimeType: string,
	content: string | Uint8Array = name,
): LocalFile {
	const bytes = typeof content === 'string' ? utf8.decode(content) : content;
	return { name, mimeType, uri: `data:${mimeType};base64,${base64.encode(bytes)}` };
}

/** `pickCsvFile` cancels until a test scripts it; `downloadFile` makes a real request. */
export function createFakeFiles(): jest.Mocked<Files> {
	return {
		pickCsvFile: jest.fn(() => Promise.resolve<LocalFile | null>(null)),
		appendToFormData: jest.fn(appendToFormData),
		downloadFile: jest.fn(async (request) => {
			const content = new Uint8Array(await fetchDownload(request));
			return createFakeFile(request.name, request.mimeType, content);
		}),
		clearCache: jest.fn(() => Promise.resolve()),
	};
}

/** `pickPhoto` picks `photo-1.jpg`, then `photo-2.jpg`, and so on. */
export function createFakePhotoPicker(): jest.Mocked<PhotoPicker> {
	let photoCount = 0;
	const getPhoto = (name: string) => createFakeFile(name, 'image/jpeg');
	return {
		pickPhoto: jest.fn((_source, _labels) => {
			photoCount += 1;
			return Promise.resolve({ status: 'picked', photo: getPhoto(`photo-${photoCount}.jpg`) });
		}),
		getPhoto: jest.fn(getPhoto),
		deletePhoto: jest.fn((_name) => Promise.resolve()),
	};
}
