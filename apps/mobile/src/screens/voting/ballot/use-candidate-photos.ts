import type { Candidate } from '@tallyseal/protocol';
import { buildPhotoUrl } from '@tallyseal/verification';
import { useEffect, useRef, useState } from 'react';

import { useIsOnline } from '../../../hooks';
import { useServices } from '../../../services';

const CONCURRENT_DOWNLOAD_COUNT = 4;

/**
 * Downloads every candidate's photo in the given order, so that the traffic does not show what the
 * user looks at. A photo that fails or differs from its sealed hash is left out, and is tried again
 * on reconnection.
 *
 * @param candidates Must be memoised.
 * @returns Local URIs by candidate id.
 */
export function useCandidatePhotos(
	candidates: Pick<Candidate, 'id' | 'photoHash'>[],
): Partial<Record<string, string>> {
	const { files, serverUrl } = useServices();
	const isOnline = useIsOnline();
	const [photoUris, setPhotoUris] = useState<Record<string, string>>({});
	const downloadedIdsRef = useRef(new Set<string>());

	useEffect(() => {
		if (!isOnline) {
			return;
		}
		const downloadedIds = downloadedIdsRef.current;
		const queue = candidates.flatMap(({ id, photoHash }) => {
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
	}, [candidates, isOnline, files, serverUrl]);

	return photoUris;
}
