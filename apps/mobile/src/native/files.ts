import { CachesDirectoryPath, hash, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

import { DownloadError, type Files, HashMismatchError } from '../services';
import { catchCancel } from './errors';
import { deletePath, toFileUri, toPath } from './file-system';

// Inside the cache, because react-native-share's Android file provider exposes nothing else.
const CACHE_DIRECTORY = `${CachesDirectoryPath}/files`;
const DOWNLOAD_TIMEOUT_MS = 60_000;
// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_FILE_NAME_LENGTH = 60;

// Android's providers disagree on the type of a CSV file, so the server judges the content.
const CSV_FILE_TYPES = Platform.select<string[]>({
	ios: ['public.delimited-values-text', types.plainText],
	default: [types.allFiles],
});

/** Makes user text safe as one path segment, and keeps the extension when it shortens `name`. */
function sanitiseFileName(name: string): string {
	const characters = [...name.replace(/[\p{Cc}/\\:*?"<>|]|^\.+/gu, '_')];
	const extensionLength = /\.\w{1,8}$/.exec(name)?.[0].length ?? 0;
	const stemLength = characters.length - extensionLength;
	return [
		...characters.slice(0, Math.min(stemLength, MAX_FILE_NAME_LENGTH - extensionLength)),
		...characters.slice(stemLength),
	].join('');
}

/** Returns a path in a new directory, so that files with the same name never replace each other. */
async function createCachePath(fileName: string): Promise<string> {
	const directory = `${CACHE_DIRECTORY}/${createUuid()}`;
	await mkdir(directory);
	return `${directory}/${fileName}`;
}

export const files: Files = {
	async pickCsvFile() {
		const documents = await catchCancel(
			pick({ type: CSV_FILE_TYPES }),
			errorCodes.OPERATION_CANCELED,
		);
		if (documents === null) {
			return null;
		}
		const name = documents[0].name ?? 'import.csv';
		const fileName = sanitiseFileName(name);
		const [copy] = await keepLocalCopy({
			files: [{ uri: documents[0].uri, fileName }],
			destination: 'cachesDirectory',
		});
		if (copy.status === 'error') {
			throw new Error(`Copying the picked file failed: ${copy.copyError}`);
		}
		const path = await createCachePath(fileName);
		await moveFile(toPath(copy.localUri), path);
		return { uri: toFileUri(path), name, mimeType: 'text/csv' };
	},

	appendToFormData(formData, fieldName, { uri, name, mimeType }) {
		formData.append(fieldName, { uri, name, type: mimeType });
		return Promise.resolve();
	},

	async downloadFile({ url, name, mimeType, headers, sha256 }) {
		const fileName = sanitiseFileName(name);
		const path = await createCachePath(fileName);
		try {
			const client = ReactNativeBlobUtil.config({ path, timeout: DOWNLOAD_TIMEOUT_MS });
			// The library resolves for any HTTP status and writes an error body to `path` too.
			const { status } = (await client.fetch('GET', url, headers)).info();
			if (status < 200 || status > 299) {
				throw new DownloadError(status);
			}
			if (sha256 !== undefined && (await hash(path, 'sha256')) !== sha256) {
				throw new HashMismatchError(sha256);
			}
		} catch (error) {
			await deletePath(path);
			throw error;
		}
		return { uri: toFileUri(path), name: fileName, mimeType };
	},

	clearCache: () => deletePath(CACHE_DIRECTORY),
};
