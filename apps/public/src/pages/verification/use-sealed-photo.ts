import { buildPhotoUrl } from '@tallyseal/verification';
import { useEffect, useState } from 'react';
import { SERVER_URL } from '../../store';

/** Returns the Subresource Integrity value of a SHA-256 hash in hex. */
function formatIntegrity(hash: string): string {
	return `sha256-${btoa(hash.replace(/../g, (byte) => String.fromCharCode(parseInt(byte, 16))))}`;
}

/** Returns an object URL once the photo has loaded and matches `photoHash`, otherwise null. */
export function useSealedPhoto(photoHash: string | null): string | null {
	const [objectUrl, setObjectUrl] = useState<string | null>(null);

	useEffect(() => {
		const url = buildPhotoUrl(SERVER_URL, photoHash);
		if (url === null || photoHash === null) {
			return;
		}
		const controller = new AbortController();
		const { signal } = controller;
		fetch(url, { integrity: formatIntegrity(photoHash), priority: 'low', signal })
			.then((response) => response.blob())
			.then((blob) => {
				signal.throwIfAborted();
				const blobUrl = URL.createObjectURL(blob);
				signal.addEventListener('abort', () => URL.revokeObjectURL(blobUrl));
				setObjectUrl(blobUrl);
			})
			// The caller shows initials in place of a photo that is missing or altered.
			.catch(() => undefined);
		return () => {
			controller.abort();
			setObjectUrl(null);
		};
	}, [photoHash]);

	return objectUrl;
}
