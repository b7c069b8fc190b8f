import type { TeamMember } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, ListRow } from '../../components';
import { useAppSelector } from '../../store';
import { selectAccount } from '../../store/session-slice';

export function TeamMemberRow({ member }: { member: TeamMember }): ReactElement {
	const { t } = useTranslation('account');
	const isOwnAccount = useAppSelector(selectAccount)?.id === member.id;
	return (
		<ListRow
			leading={<Avatar name={member.name} size={40} />}
			title={member.name}
			subtitle={`${t(`roles.${member.role}.name`)}\n${member.email}`}
			trailing={isOwnAccount && <Badge label={t('team.you')} />}
		/>
	);
}
