import { sha256 as computeSha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import {
	DownloadError,
	type DownloadRequest,
	HashMismatchError,
} from '../../apps/mobile/src/services';

/** Fetches the body of a download, and rejects as the phone's `downloadFile` does. */
export async function fetchDownload({
	url,
	headers,
	sha256,
}: DownloadRequest): Promise<ArrayBuffer> {
	const response = await fetch(url, { headers });
	if (!response.ok) {
		throw new DownloadError(response.status);
	}
	const content = await response.arrayBuffer();
	if (sha256 !== undefined && bytesToHex(computeSha256(new Uint8Array(content))) !== sha256) {
		throw new HashMismatchError(sha256);
	}
	return content;
}
