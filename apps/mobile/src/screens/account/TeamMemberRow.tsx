import { type TeamMember, useRemoveTeamMemberMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, IconButton, ListRow, useConfirm, useOutcomeToast } from '../../components';
import { useAppSelector } from '../../store';
import { selectAccount } from '../../store/session-slice';

export function TeamMemberRow({ member }: { member: TeamMember }): ReactElement {
	const { t } = useTranslation(['account', 'common']);
	const confirm = useConfirm();
	const showOutcome = useOutcomeToast();
	const [removeTeamMember, { isLoading }] = useRemoveTeamMemberMutation();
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

	return (
		<ListRow
			leading={<Avatar name={name} size={40} />}
			title={name}
			subtitle={`${t(`roles.${role}.name`)}\n${email}`}
			trailing={
				isOwnAccount ? (
					<Badge label={t('team.you')} />
				) : (
					<IconButton
						icon="user-minus"
						color="textSecondary"
						label={t('team.removeLabel', { name })}
						disabled={isLoading}
						onPress={confirmRemoval}
					/>
				)
			}
		/>
	);
}
