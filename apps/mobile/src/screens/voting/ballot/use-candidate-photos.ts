import type { Office } from '@tallyseal/protocol';
import { buildPhotoUrl } from '@tallyseal/verification';
import { useEffect, useRef, useState } from 'react';

import { useIsOnline } from '../../../hooks';
import { useServices } from '../../../services';

const CONCURRENT_DOWNLOAD_COUNT = 4;

/**
 * Downloads every candidate's photo in configuration order, so that the traffic does not show what
 * the voter looks at. A photo that fails or differs from its sealed hash is left out, and is tried
 * again on reconnection.
 *
 * @returns Local URIs by candidate id.
 */
export function useCandidatePhotos(offices: Office[]): Partial<Record<string, string>> {
	const { files, serverUrl } = useServices();
	const isOnline = useIsOnline();
	const [photoUris, setPhotoUris] = useState<Record<string, string>>({});
	const downloadedIdsRef = useRef(new Set<string>());

	useEffect(() => {
		if (!isOnline) {
			return;
		}
		const downloadedIds = downloadedIdsRef.current;
		const queue = offices
			.flatMap(({ candidates }) => candidates)
			.flatMap(({ id, photoHash }) => {
				const url = buildPhotoUrl(serverUrl, photoHash);
				return url && photoHash && !downloadedIds.has(id) ? [{ id, url, sha256: photoHash }] : [];
			});
		const drainQueue = async (): Promise<void> => {
			for (let photo = queue.shift(); photo; photo = queue.shift()) {
				const { id, url, sha256 } = photo;
				const file = await files
					.downloadFile({ url, name: 'photo.jpg', mimeType: 'image/jpeg', sha256 })
					.catch(() => null);
				if (file) {
					downloadedIds.add(id);
					setPhotoUris((uris) => ({ ...uris, [id]: file.uri }));
				}
			}
		};
		for (let index = 0; index < CONCURRENT_DOWNLOAD_COUNT; index++) {
			void drainQueue();
		}
		return () => {
			queue.length = 0;
		};
	}, [offices, isOnline, files, serverUrl]);

	return photoUris;
}
