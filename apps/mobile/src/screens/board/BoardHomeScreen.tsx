import { api, type BoardProgress } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Badge,
	Card,
	Divider,
	EmptyState,
	type IconName,
	ListRow,
	PagedList,
	Row,
	Stack,
	Text,
} from '../../components';
import { usePagedQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store';
import { selectAccount } from '../../store/session-slice';
import type { Tone } from '../../theme';
import { ConsoleScreen } from '../account/ConsoleScreen';
import { isBeforeClose } from '../elections/election-state';
import { getMemberTask, isTaskDue, type MemberTask } from './board-progress';
import { useBoardText } from './use-board-text';

const TASK_ICONS: Record<MemberTask, [IconName, Tone]> = {
	packages: ['key', 'primary'],
	sub_shares: ['key', 'primary'],
	confirmations: ['fingerprint', 'primary'],
	waiting: ['hourglass-half', 'neutral'],
	ready: ['shield-halved', 'success'],
	closing: ['hourglass-half', 'neutral'],
	decryption: ['lock-open', 'primary'],
	submitted: ['check', 'success'],
	opened: ['award', 'success'],
	cancelled: ['ban', 'neutral'],
};

interface BoardElectionCardProps {
	board: BoardProgress;
	accountId: string | undefined;
	onPress: () => void;
}

function BoardElectionCard({ board, accountId, onPress }: BoardElectionCardProps): ReactElement {
	const { t } = useTranslation('board');
	const { title, summary, closeTime } = useBoardText(board);
	const task = getMemberTask(board, accountId);
	const [icon, iconTone] = TASK_ICONS[task];
	const isDue = isTaskDue(board, accountId);
	return (
		<Card tone={isDue ? 'primary' : undefined} onPress={onPress}>
			<Stack gap="xs">
				<Row spread wrap>
					<Text variant="cardTitle">{title}</Text>
					{isDue && <Badge tone="primary" dot label={t('members.status.your_turn')} />}
				</Row>
				<Text variant="supporting" color="textSecondary">
					{isBeforeClose(board.state) ? t('key.closesAt', { time: closeTime }) : summary}
				</Text>
			</Stack>
			<Divider />
			<ListRow
				showsChevron
				icon={icon}
				iconTone={iconTone}
				title={t(`tasks.${task}.title`)}
				subtitle={t(`tasks.${task}.message`)}
			/>
		</Card>
	);
}

export function BoardHomeScreen({ navigation }: ScreenProps<'BoardHome'>): ReactElement {
	const { t } = useTranslation('board');
	const accountId = useAppSelector(selectAccount)?.id;
	const query = usePagedQuery(api.endpoints.listBoardMemberships, {});
	const items = [
		...query.items.filter((board) => isTaskDue(board, accountId)),
		...query.items.filter((board) => !isTaskDue(board, accountId)),
	];
	return (
		<ConsoleScreen title={t('home.title')} body="list">
			<PagedList
				query={{ ...query, items }}
				appearance="cards"
				getKey={({ electionId }) => electionId}
				getSectionTitle={(board) => t(isTaskDue(board, accountId) ? 'home.due' : 'home.notDue')}
				renderItem={(board) => (
					<BoardElectionCard
						board={board}
						accountId={accountId}
						onPress={() => navigation.navigate('BoardElection', { electionId: board.electionId })}
					/>
				)}
				empty={
					<EmptyState icon="key" title={t('home.emptyTitle')} message={t('home.emptyMessage')} />
				}
			/>
		</ConsoleScreen>
	);
}
