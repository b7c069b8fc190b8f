import { hasErrorCode, type SavedDraft, useGetDraftQuery } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Button,
	ButtonRow,
	Card,
	Inset,
	QueryState,
	Screen,
	Section,
	Stack,
	Text,
	useConfirm,
	useToast,
} from '../../components';
import { useFormat } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store';
import { type ConflictKind, type LocalDraft, selectLocalDraft } from '../../store/drafts-slice';
import { compareDrafts } from './compare-drafts';
import { copyDraft, removeLocalDraft, updateDraft } from './draft-edits';
import { syncEditedDrafts } from './draft-sync';
import { RemovedItemScreen } from './RemovedItemScreen';
import { useCopyTitle } from './use-draft-actions';

function Differences({ local, saved }: { local: LocalDraft; saved: SavedDraft }): ReactElement {
	const { t } = useTranslation('editor');
	const differences = compareDrafts(t, useFormat(), local.document, saved.draft);
	return (
		<Section title={t('conflict.differences')}>
			{differences.length === 0 && <Text color="textSecondary">{t('conflict.noDifferences')}</Text>}
			{differences.map((difference) => (
				<Card key={difference.key}>
					<Stack gap="sm">
						<Text variant="rowTitle">{difference.label}</Text>
						{(['localText', 'serverText'] as const).map((side) => (
							<Inset key={side}>
								<Text variant="badge" color="textSecondary">
									{t(`conflict.${side}`)}
								</Text>
								<Text variant="supporting">{difference[side] || t('conflict.nothing')}</Text>
							</Inset>
						))}
					</Stack>
				</Card>
			))}
		</Section>
	);
}

/** Lets the organiser settle edits on this phone that the server refused as out of date. */
export function DraftConflictScreen({
	route,
	navigation,
}: ScreenProps<'DraftConflict'>): ReactElement {
	const { t } = useTranslation('editor');
	const { electionId } = route.params;
	const dispatch = useAppDispatch();
	const confirm = useConfirm();
	const showToast = useToast();
	const getCopyTitle = useCopyTitle();
	const local = useAppSelector((state) => selectLocalDraft(state, electionId));
	const query = useGetDraftQuery({ electionId });
	if (!local?.conflict) {
		return <RemovedItemScreen title={t('conflict.title')} />;
	}

	const isDeleted = hasErrorCode(query.error, 'not_found');
	const saved = isDeleted ? undefined : query.currentData;
	const serverKind = saved && (saved.state === 'draft' ? 'changed' : 'published');
	const kind: ConflictKind = isDeleted ? 'deleted' : (serverKind ?? local.conflict);

	const openEditor = (id: string): void =>
		navigation.reset({
			index: 1,
			routes: [{ name: 'Console' }, { name: 'ElectionEditor', params: { electionId: id } }],
		});
	const confirmChoice = (choice: 'discard' | 'overwrite'): Promise<boolean> =>
		confirm({
			title: t(`conflict.${choice}.title`),
			message: t(`conflict.${choice}.message`),
			confirmLabel: t(`conflict.${choice}.confirm`),
			destructive: true,
		});

	const keepAsCopy = (): void => {
		const title = kind === 'deleted' ? local.document.title : getCopyTitle(local.document.title);
		openEditor(dispatch(copyDraft({ ...local.document, title })));
		void dispatch(removeLocalDraft(electionId));
		void dispatch(syncEditedDrafts());
		showToast(t('conflict.copied'));
	};
	const overwriteServer = async (baseRevision: number): Promise<void> => {
		if (await confirmChoice('overwrite')) {
			navigation.goBack();
			dispatch(updateDraft(electionId, { baseRevision, conflict: null }));
			await dispatch(syncEditedDrafts());
		}
	};
	const discardLocal = async (): Promise<void> => {
		if (await confirmChoice('discard')) {
			if (kind === 'changed') {
				openEditor(electionId);
			} else {
				navigation.popToTop();
			}
			await dispatch(removeLocalDraft(electionId));
		}
	};

	return (
		<Screen
			title={t('conflict.title')}
			heading={t(`conflict.${kind}.title`)}
			footer={
				<>
					<Button
						label={t(kind === 'changed' ? 'conflict.keepBoth' : 'conflict.keepAsDraft')}
						onPress={keepAsCopy}
					/>
					<ButtonRow>
						{saved?.state === 'draft' && (
							<Button
								variant="outline"
								label={t('conflict.overwrite.action')}
								onPress={() => overwriteServer(saved.revision)}
							/>
						)}
						<Button
							variant="outline"
							label={t(kind === 'changed' ? 'conflict.useTheirs' : 'conflict.discard.action')}
							onPress={discardLocal}
						/>
					</ButtonRow>
				</>
			}
		>
			<Text>{t(`conflict.${kind}.message`)}</Text>
			{!isDeleted && (
				<QueryState query={query}>
					{(data) => <Differences local={local} saved={data} />}
				</QueryState>
			)}
		</Screen>
	);
}
