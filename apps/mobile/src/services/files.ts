import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A file that the app can read. `uri` is also a valid `Image` source. */
export interface LocalFile {
	uri: string;
	name: string;
	mimeType: string;
}

export interface DownloadRequest {
	/** An absolute URL. */
	url: string;
	/** The file name that the user sees when sharing or saving, with its extension. */
	name: string;
	mimeType: string;
	headers?: Record<string, string>;
	/** The SHA-256 that the content must have, in lower-case hexadecimal. */
	sha256?: string;
}

/** The server answered a download with a status outside 200 to 299. */
export class DownloadError extends Error {
	constructor(readonly status: number) {
		super(`Download failed with HTTP status ${status}`);
		this.name = 'DownloadError';
	}
}

/** A download's content differs from the `sha256` of its request. */
export class HashMismatchError extends Error {
	constructor(expectedSha256: string) {
		super(`The download does not have the SHA-256 ${expectedSha256}`);
		this.name = 'HashMismatchError';
	}
}

export interface Files {
	/** Lets the user choose a CSV or text file and copies it to the cache; null on cancel. */
	pickCsvFile: () => Promise<LocalFile | null>;
	/** Adds `file` to a multipart body as the part `fieldName`. */
	appendToFormData: (formData: FormData, fieldName: string, file: LocalFile) => Promise<void>;
	/** Downloads to the cache. Rejects with `DownloadError`, `HashMismatchError` or a network error. */
	downloadFile: (request: DownloadRequest) => Promise<LocalFile>;
	/** Deletes every picked and downloaded file. */
	clearCache: () => Promise<void>;
}

export interface Sharing {
	/** Opens the share sheet. Resolves also when the user dismisses it. */
	shareText: (text: string) => Promise<void>;
	shareFile: (file: LocalFile) => Promise<void>;
	/** Lets the user choose where to keep a copy. Resolves to false on cancel. */
	saveFile: (file: LocalFile) => Promise<boolean>;
}

export interface PdfViewProps {
	file: LocalFile;
	accessibilityLabel: string;
	onError: (error: Error) => void;
	style?: StyleProp<ViewStyle>;
}

export type PdfView = ComponentType<PdfViewProps>;
