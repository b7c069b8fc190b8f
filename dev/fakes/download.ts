import { DownloadError, type DownloadRequest } from '../../apps/mobile/src/services';

/** Fetches the body of a download, and rejects as the phone's `downloadFile` does. */
export async function fetchDownload({ url, headers }: DownloadRequest): Promise<ArrayBuffer> {
	const response = await fetch(url, { headers });
	if (!response.ok) {
		throw new DownloadError(response.status);
	}
	return response.arrayBuffer();
}
