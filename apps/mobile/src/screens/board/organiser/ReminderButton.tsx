import {
	type BoardMemberProgress,
	type BoardProgress,
	useRemindBoardMemberMutation,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton, Stack, useOutcomeToast } from '../../../components';
import { SPACING } from '../../../theme';
import { AVATAR_SIZE } from '../MemberRow';
import { useBoardText } from '../use-board-text';

function getReminderKind(
	{ stage }: BoardProgress,
	{ status }: BoardMemberProgress,
): 'invitation' | 'step' | 'keyCheck' | null {
	if (status === 'invited' || status === 'invitation_expired') {
		return 'invitation';
	}
	if (status === 'due') {
		return 'step';
	}
	return status === 'holds_share' && stage === 'ready' ? 'keyCheck' : null;
}

export function ReminderButton({
	board,
	member,
}: {
	board: BoardProgress;
	member: BoardMemberProgress;
}): ReactElement | null {
	const { t } = useTranslation('board');
	const showOutcome = useOutcomeToast();
	const name = useBoardText(board).getMemberName(member);
	const [remindBoardMember, { isLoading }] = useRemindBoardMemberMutation();
	const kind = getReminderKind(board, member);

	const sendReminder = (): Promise<void> =>
		showOutcome(
			remindBoardMember({ electionId: board.electionId, memberId: member.id }).unwrap(),
			() => t('progress.reminded', { name }),
		);

	return (
		kind && (
			<Stack align="flex-start" style={styles.reminder}>
				<LinkButton
					icon="paper-plane"
					label={t(`progress.remind.${kind}`)}
					aria-label={t(`progress.remindName.${kind}`, { name })}
					onPress={() => isLoading || sendReminder()}
				/>
			</Stack>
		)
	);
}

const styles = StyleSheet.create({
	// Aligned with the name beside the avatar.
	reminder: { paddingLeft: AVATAR_SIZE + SPACING.md, paddingBottom: SPACING.md },
});
