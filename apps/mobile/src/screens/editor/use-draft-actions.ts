import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useAppDispatch } from '../../store';
import type { DraftDocument } from '../../store/drafts-slice';
import { truncateLine } from './draft-document';
import { copyDraft } from './draft-edits';
import { usePhotoUri } from './use-photo-uri';

interface DraftActions {
	previewBallot: (document: DraftDocument) => void;
	/** Opens a new draft with the ballot and settings of `document`, and without its times. */
	duplicateElection: (document: DraftDocument) => void;
}

export function useCopyTitle(): (title: string) => string {
	const { t } = useTranslation('editor');
	return (title) => truncateLine(t('duplicate.title', { title: title || t('untitled.election') }));
}

export function useDraftActions(): DraftActions {
	const { t } = useTranslation('editor');
	const dispatch = useAppDispatch();
	const navigation = useRootNavigation();
	const showToast = useToast();
	const getPhotoUri = usePhotoUri();
	const getCopyTitle = useCopyTitle();
	return {
		previewBallot: ({ title, allowWriteIns, randomCandidateOrder, offices }) =>
			navigation.navigate('BallotPreview', {
				title,
				allowWriteIns,
				randomCandidateOrder,
				offices: offices.map((office) => ({
					...office,
					candidates: office.candidates.map((candidate) => ({
						...candidate,
						photoUri: getPhotoUri(candidate),
					})),
				})),
			}),
		duplicateElection(document) {
			const title = getCopyTitle(document.title);
			const electionId = dispatch(
				copyDraft({ ...document, title, localOpensAt: null, localClosesAt: null }),
			);
			navigation.push('ElectionEditor', { electionId });
			showToast(t('duplicate.done'));
		},
	};
}
