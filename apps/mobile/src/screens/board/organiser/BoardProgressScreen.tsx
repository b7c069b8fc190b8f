import { type BoardProgress, useGetBoardQuery, useRestartBoardMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Banner,
	Button,
	EmptyState,
	ErrorBanner,
	ListRow,
	Note,
	QueryState,
	RowGroup,
	Screen,
	Section,
	Stack,
	useConfirm,
	useToast,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useRootNavigation } from '../../../navigation/use-root-navigation';
import { useAppSelector } from '../../../store';
import { selectAccount } from '../../../store/session-slice';
import { findMember, isSetupStage, isTaskDue } from '../board-progress';
import { BoardHero } from '../BoardHero';
import { MemberRow } from '../MemberRow';
import { useBoardText } from '../use-board-text';
import { ReminderButton } from './ReminderButton';

function DraftActions({ electionId }: { electionId: string }): ReactElement {
	const { t } = useTranslation('board');
	const navigation = useRootNavigation();
	const confirm = useConfirm();
	const showToast = useToast();
	const [restartBoard, { error, isLoading }] = useRestartBoardMutation();

	async function confirmRestart(): Promise<void> {
		const isConfirmed = await confirm({
			title: t('progress.restartTitle'),
			message: t('progress.restartMessage'),
			confirmLabel: t('progress.restartConfirm'),
			destructive: true,
		});
		if (isConfirmed && !(await restartBoard({ electionId })).error) {
			showToast(t('progress.restarted'));
		}
	}

	return (
		<Section title={t('progress.untilPublish')}>
			<RowGroup>
				<ListRow
					icon="users"
					title={t('progress.change')}
					subtitle={t('progress.changeHint')}
					onPress={() => navigation.navigate('BoardSettings', { electionId })}
				/>
				<ListRow
					icon="rotate-right"
					iconTone="error"
					title={t('progress.restart')}
					subtitle={t('progress.restartHint')}
					disabled={isLoading}
					onPress={confirmRestart}
				/>
			</RowGroup>
			<ErrorBanner error={error} />
		</Section>
	);
}

function ProgressView({
	board,
	onRefresh,
}: {
	board: BoardProgress;
	onRefresh: () => unknown;
}): ReactElement {
	const { t } = useTranslation('board');
	const navigation = useRootNavigation();
	const accountId = useAppSelector(selectAccount)?.id;
	const { title } = useBoardText(board);
	const { electionId, stage } = board;
	const isDraft = board.state === 'draft';
	const openOwnKey = (): void => navigation.navigate('BoardElection', { electionId });

	return (
		<Screen
			title={t('progress.title')}
			subtitle={title}
			hero={<BoardHero board={board} />}
			onRefresh={onRefresh}
			footer={
				stage === 'opened' ? (
					<Button
						icon="chart-simple"
						label={t('finished.seeResults')}
						onPress={() => navigation.navigate('Results', { electionId })}
					/>
				) : (
					isTaskDue(board, accountId) && (
						<Button icon="key" label={t(`tasks.${stage}.title`)} onPress={openOwnKey} />
					)
				)
			}
		>
			{isDraft && board.members.some(({ status }) => status === 'left') && (
				<Banner tone="error" message={t('progress.memberLeft')} />
			)}
			{isDraft && stage === 'ready' && <Banner tone="success" message={t('progress.canPublish')} />}
			<RowGroup>
				{board.members.map((member) => (
					<Stack key={member.id} gap="none">
						<MemberRow board={board} member={member} />
						{member.accountId !== accountId && <ReminderButton board={board} member={member} />}
					</Stack>
				))}
			</RowGroup>
			{isSetupStage(stage) && <Note icon="circle-info">{t('progress.publishWaits')}</Note>}
			{findMember(board, accountId) && !isTaskDue(board, accountId) && (
				<RowGroup>
					<ListRow
						icon="key"
						title={t('key.title')}
						subtitle={t('progress.ownKeyHint')}
						onPress={openOwnKey}
					/>
				</RowGroup>
			)}
			{isDraft && <DraftActions electionId={electionId} />}
		</Screen>
	);
}

/** The organiser's view of a board, from setup to the last share. */
export function BoardProgressScreen({ route }: ScreenProps<'BoardProgress'>): ReactElement {
	const { t } = useTranslation('board');
	const query = useGetBoardQuery({ electionId: route.params.electionId });
	if (query.currentData) {
		return <ProgressView board={query.currentData} onRefresh={query.refetch} />;
	}
	return (
		<Screen title={t('progress.title')}>
			<QueryState query={query}>
				{() => (
					<EmptyState
						icon="key"
						title={t('progress.noBoard')}
						message={t('section.serverHoldsKey')}
					/>
				)}
			</QueryState>
		</Screen>
	);
}
