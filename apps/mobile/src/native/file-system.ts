import { exists, unlink } from '@dr.pogodin/react-native-fs';

export function toFileUri(path: string): string {
	return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function toPath(fileUri: string): string {
	return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

/** Deletes a file, or a directory with its contents. Resolves also if `path` does not exist. */
export async function deletePath(path: string): Promise<void> {
	if (await exists(path)) {
		await unlink(path);
	}
}
