import type { BoardMemberProgress, BoardMemberStatus, BoardProgress } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, type IconName, ListRow, RowGroup } from '../../components';
import { useFormat } from '../../hooks';
import { useAppSelector } from '../../store';
import { selectAccount } from '../../store/session-slice';
import type { Tone } from '../../theme';
import { useBoardText } from './use-board-text';

export const AVATAR_SIZE = 36;

const BADGES: Record<BoardMemberStatus | 'your_turn', { tone: Tone; icon: IconName }> = {
	left: { tone: 'error', icon: 'user-minus' },
	invited: { tone: 'neutral', icon: 'envelope' },
	invitation_expired: { tone: 'warning', icon: 'triangle-exclamation' },
	due: { tone: 'neutral', icon: 'clock' },
	your_turn: { tone: 'primary', icon: 'key' },
	waiting: { tone: 'success', icon: 'check' },
	holds_share: { tone: 'success', icon: 'key' },
	submitted: { tone: 'success', icon: 'check' },
};

interface MemberRowProps {
	board: BoardProgress;
	member: BoardMemberProgress;
}

export function MemberRow({ board, member }: MemberRowProps): ReactElement {
	const { t } = useTranslation('board');
	const format = useFormat();
	const name = useBoardText(board).getMemberName(member);
	const isSelf = useAppSelector(selectAccount)?.id === member.accountId;
	const status = isSelf && member.status === 'due' ? 'your_turn' : member.status;
	const badge = BADGES[status];
	const isShareUnused =
		status === 'holds_share' && (board.stage === 'opened' || board.stage === 'cancelled');
	const checkTime =
		board.stage === 'ready' &&
		member.keyCheckedAt &&
		format.formatDate(member.keyCheckedAt, 'shortDateTime');
	return (
		<ListRow
			leading={
				<Avatar name={name} size={AVATAR_SIZE} tone={isShareUnused ? 'neutral' : badge.tone} />
			}
			title={isSelf ? t('members.self', { name }) : name}
			subtitle={checkTime && t('members.checkedAt', { time: checkTime })}
			isTrailingBelow={name === member.email}
			trailing={
				isShareUnused ? (
					<Badge label={t('members.notNeeded')} />
				) : (
					<Badge label={t(`members.status.${status}`)} {...badge} />
				)
			}
		/>
	);
}

export function MemberList({ board }: { board: BoardProgress }): ReactElement {
	return (
		<RowGroup>
			{board.members.map((member) => (
				<MemberRow key={member.id} board={board} member={member} />
			))}
		</RowGroup>
	);
}
