import { type TeamMember, useRemoveTeamMemberMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
	Avatar,
	Badge,
	LinkButton,
	Row,
	Stack,
	Text,
	useConfirm,
	useOutcomeToast,
} from '../../components';
import { useAppSelector } from '../../store';
import { selectAccount } from '../../store/session-slice';
import { SPACING } from '../../theme';

export function TeamMemberRow({ member }: { member: TeamMember }): ReactElement {
	const { t } = useTranslation(['account', 'common']);
	const confirm = useConfirm();
	const showOutcome = useOutcomeToast();
	const [removeTeamMember] = useRemoveTeamMemberMutation();
	const { id, name, email, role } = member;
	const isOwnAccount = useAppSelector(selectAccount)?.id === id;

	const confirmRemoval = async (): Promise<void> => {
		const isConfirmed = await confirm({
			title: t('team.removeTitle', { name }),
			message: t('team.removeMessage'),
			confirmLabel: t('common:actions.remove'),
			destructive: true,
		});
		if (isConfirmed) {
			await showOutcome(removeTeamMember({ accountId: id }).unwrap(), () =>
				t('team.removed', { name }),
			);
		}
	};

	// The action is under the name, so that a long surname has the row's full width.
	return (
		<Row gap="md" align="flex-start" style={styles.row}>
			<Avatar name={name} size={40} />
			<Stack fill gap="sm">
				<Stack gap="none">
					<Text variant="rowTitle">{name}</Text>
					<Text variant="supporting" color="textSecondary">
						{email}
					</Text>
				</Stack>
				<Row spread wrap>
					<Badge tone="primary" label={t(`roles.${role}.name`)} />
					{isOwnAccount ? (
						<Badge label={t('team.you')} />
					) : (
						<LinkButton
							color="error"
							label={t('common:actions.remove')}
							aria-label={t('team.removeLabel', { name })}
							onPress={confirmRemoval}
						/>
					)}
				</Row>
			</Stack>
		</Row>
	);
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
