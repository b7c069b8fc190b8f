import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ListRow, RowGroup, useConfirm, useToast } from '../../components';
import { useErrorMessage } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useAppDispatch } from '../../store';
import { BoardSection } from '../board';
import { isNewAndUnedited, removeLocalDraft } from './draft-edits';
import { deleteDraft, syncEditedDrafts } from './draft-sync';
import { DraftLoader } from './DraftLoader';
import { DraftScreen } from './DraftScreen';
import { OfficesSection } from './OfficesSection';
import { OptionsSection } from './OptionsSection';
import { PublishFooter } from './PublishFooter';
import { ScheduleCard } from './ScheduleCard';
import { useDraftActions } from './use-draft-actions';
import { type DraftEditor, useDraftEditor } from './use-draft-editor';
import { useOnLeave } from './use-on-leave';
import { VotersSection } from './VotersSection';

function ElectionForm({ editor }: { editor: DraftEditor }): ReactElement {
	const { t } = useTranslation(['editor', 'common', 'voting']);
	const dispatch = useAppDispatch();
	const navigation = useRootNavigation();
	const confirm = useConfirm();
	const showToast = useToast();
	const getErrorMessage = useErrorMessage();
	const { previewBallot, duplicateElection } = useDraftActions();
	const { id, document } = editor;
	const boardError = editor.getFieldError(id, 'board');
	useOnLeave(
		() => void dispatch(isNewAndUnedited(editor) ? removeLocalDraft(id) : syncEditedDrafts()),
	);

	const confirmDeletion = async (): Promise<void> => {
		const isConfirmed = await confirm({
			title: t('delete.title'),
			message: t('delete.message'),
			confirmLabel: t('common:actions.delete'),
			destructive: true,
		});
		if (isConfirmed) {
			await dispatch(deleteDraft(id)).then(
				() => navigation.goBack(),
				(error: unknown) => showToast(getErrorMessage(error), 'error'),
			);
		}
	};

	return (
		<DraftScreen
			draft={editor}
			title={t('title')}
			offlineNotice={{
				title: t('voting:offline.title'),
				message: t('publish.offline'),
			}}
			footer={<PublishFooter draft={editor} />}
		>
			<ScheduleCard editor={editor} />
			<OfficesSection editor={editor} />
			<OptionsSection editor={editor} />
			<BoardSection electionId={id} disabled={editor.baseRevision === 0} />
			{boardError && <Banner tone="error" message={boardError} />}
			<VotersSection editor={editor} />
			{document.offices.length > 0 && (
				<RowGroup>
					<ListRow icon="eye" title={t('preview')} onPress={() => previewBallot(document)} />
					<ListRow
						icon="clone"
						title={t('duplicate.action')}
						onPress={() => duplicateElection(document)}
					/>
				</RowGroup>
			)}
			{!isNewAndUnedited(editor) && (
				<Button
					variant="dangerText"
					icon="trash"
					label={t('delete.action')}
					onPress={confirmDeletion}
				/>
			)}
		</DraftScreen>
	);
}

export function ElectionEditorScreen({ route }: ScreenProps<'ElectionEditor'>): ReactElement {
	const { electionId } = route.params;
	const editor = useDraftEditor(electionId);
	return editor ? <ElectionForm editor={editor} /> : <DraftLoader electionId={electionId} />;
}
