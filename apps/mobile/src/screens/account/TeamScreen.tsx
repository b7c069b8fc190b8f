import { api } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PagedList, Screen } from '../../components';
import { usePagedQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { InvitationRow } from './InvitationRow';
import { TeamMemberRow } from './TeamMemberRow';

export function TeamScreen({ navigation }: ScreenProps<'Team'>): ReactElement {
	const { t } = useTranslation('account');
	const members = usePagedQuery(api.endpoints.listTeamMembers, {});
	const invitations = usePagedQuery(api.endpoints.listSentInvitations, {});
	// One list: the invitations start once the last page of members has loaded.
	const areMembersComplete = members.items.length > 0 && !members.hasNextPage;
	const query = {
		...(areMembersComplete ? invitations : members),
		items: [...members.items, ...(areMembersComplete ? invitations.items : [])],
		refetch: () => Promise.all([members.refetch(), invitations.refetch()]),
	};
	return (
		<Screen
			title={t('team.title')}
			body="list"
			footer={
				<Button
					icon="user-plus"
					label={t('invite.title')}
					onPress={() => navigation.navigate('Invite')}
				/>
			}
		>
			<PagedList
				query={query}
				getKey={({ id }) => id}
				getSectionTitle={(item) => t('status' in item ? 'team.invitations' : 'team.members')}
				renderItem={(item) =>
					'status' in item ? <InvitationRow invitation={item} /> : <TeamMemberRow member={item} />
				}
				empty={null}
			/>
		</Screen>
	);
}
