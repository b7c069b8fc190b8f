import type { Files, LocalFile } from '../../../apps/mobile/src/services';
import { fetchDownload } from '../../fakes/download';
import { appendToFormData } from '../../fakes/form-data';

const objectUrls: string[] = [];

function cacheFile(content: Blob | ArrayBuffer, name: string, mimeType: string): LocalFile {
	const uri = URL.createObjectURL(new Blob([content], { type: mimeType }));
	objectUrls.push(uri);
	return { uri, name, mimeType };
}

/** Opens the browser's file chooser. Resolves to null on cancel. */
export function chooseFile(accept: string): Promise<File | null> {
	const input = Object.assign(document.createElement('input'), { type: 'file', accept });
	input.hidden = true;
	document.body.append(input);
	return new Promise((resolve) => {
		input.onchange = input.oncancel = () => {
			input.remove();
			resolve(input.files?.[0] ?? null);
		};
		input.click();
	});
}

export const files: Files = {
	async pickCsvFile() {
		const file = await chooseFile('.csv,.tsv,.txt');
		return file && cacheFile(file, file.name, file.type || 'text/csv');
	},
	appendToFormData,
	async downloadFile(request) {
		return cacheFile(await fetchDownload(request), request.name, request.mimeType);
	},
	clearCache() {
		objectUrls.splice(0).forEach((uri) => URL.revokeObjectURL(uri));
		return Promise.resolve();
	},
};
