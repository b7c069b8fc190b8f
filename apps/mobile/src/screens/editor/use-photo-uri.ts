import { buildPhotoUrl } from '@tallyseal/verification';
import { useServices } from '../../services';
import type { LocalCandidate } from '../../store/drafts-slice';

/** Returns a function that gives the image source of a candidate's photo, uploaded or not. */
export function usePhotoUri(): (candidate: LocalCandidate) => string | null {
	const { photos, serverUrl } = useServices();
	return ({ photoName, photoHash }) => {
		if (photoName) {
			return photos.getPhoto(photoName).uri;
		}
		return buildPhotoUrl(serverUrl, photoHash);
	};
}
