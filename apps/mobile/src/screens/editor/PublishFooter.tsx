import { api, hasErrorCode } from '@tallyseal/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Note, useAnnouncement, useToast } from '../../components';
import { useErrorMessage, useIsOnline } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useAppDispatch, useAppStore } from '../../store';
import { type LocalDraft, selectLocalDraft } from '../../store/drafts-slice';
import { updateDraft } from './draft-edits';
import { syncDraft } from './draft-sync';
import { ReconnectBanner } from './ReconnectBanner';

/** Syncs and validates the draft, then either marks its problems or opens the summary. */
export function PublishFooter({ draft }: { draft: LocalDraft }): ReactElement {
	const { t } = useTranslation('editor');
	const dispatch = useAppDispatch();
	const store = useAppStore();
	const navigation = useRootNavigation();
	const showToast = useToast();
	const getErrorMessage = useErrorMessage();
	const isOnline = useIsOnline();
	const [isChecking, setIsChecking] = useState(false);
	const [isUnreachable, setIsUnreachable] = useState(false);
	const electionId = draft.id;
	const problemNotice =
		draft.problems.length > 0
			? t('publish.problemCount', { count: draft.problems.length })
			: undefined;
	useAnnouncement(problemNotice);

	const showFailure = (error: unknown): void =>
		hasErrorCode(error, 'network_error')
			? setIsUnreachable(true)
			: showToast(getErrorMessage(error), 'error');

	const checkDraft = async (): Promise<void> => {
		setIsUnreachable(false);
		dispatch(updateDraft(electionId, { problems: [] }));
		const isSynced = await dispatch(syncDraft(electionId));
		const local = selectLocalDraft(store.getState(), electionId);
		if (local?.conflict) {
			return navigation.navigate('DraftConflict', { electionId });
		}
		if (!isSynced) {
			return showFailure(local?.syncError);
		}
		const { data, error } = await dispatch(
			api.endpoints.getPublicationSummary.initiate(
				{ electionId },
				{ subscribe: false, forceRefetch: true },
			),
		);
		if (error || !data) {
			return showFailure(error);
		}
		// The sync may have added a problem for a refused photo.
		const problems = [...(local?.problems ?? []), ...data.problems];
		dispatch(updateDraft(electionId, { problems }));
		if (problems.length === 0 && navigation.isFocused()) {
			navigation.navigate('PublishElection', { electionId, revision: data.revision });
		}
	};

	return (
		<>
			{problemNotice && (
				<Note icon="circle-exclamation" tone="error">
					{problemNotice}
				</Note>
			)}
			{isOnline && isUnreachable && <ReconnectBanner />}
			<Button
				label={t('publish.action')}
				disabled={!isOnline}
				busy={isChecking}
				onPress={() => {
					setIsChecking(true);
					void checkDraft().finally(() => setIsChecking(false));
				}}
			/>
		</>
	);
}
