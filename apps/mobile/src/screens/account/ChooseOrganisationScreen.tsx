import {
	type AccountDetails,
	api,
	type ReceivedInvitation,
	useAcceptInvitationMutation,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, ErrorBanner, PagedList, Stack, Text } from '../../components';
import { usePagedQuery } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { ConsoleScreen } from './ConsoleScreen';
import { RetainedDrafts } from './RetainedDrafts';

function InvitationCard({ invitation }: { invitation: ReceivedInvitation }): ReactElement {
	const { t } = useTranslation('account');
	const [acceptInvitation, { error, isLoading, isSuccess }] = useAcceptInvitationMutation();
	return (
		<Card tone="primary">
			<Stack gap="xs">
				<Text role="heading" variant="rowTitle">
					{invitation.organisationName}
				</Text>
				<Text variant="supporting" color="textSecondary">
					{t(`roles.${invitation.role}.invitation`)}
				</Text>
			</Stack>
			<ErrorBanner error={error} />
			<Button
				label={t('chooseOrganisation.join', { organisation: invitation.organisationName })}
				busy={isLoading || isSuccess}
				onPress={() => acceptInvitation({ invitationId: invitation.id })}
			/>
		</Card>
	);
}

/** The choice between joining and creating, for a verified account in no organisation. */
export function ChooseOrganisationScreen({ account }: { account: AccountDetails }): ReactElement {
	const { t } = useTranslation('account');
	const navigation = useRootNavigation();
	const invitations = usePagedQuery(api.endpoints.listReceivedInvitations, {
		email: account.email,
	});
	return (
		<ConsoleScreen
			title={t('chooseOrganisation.title')}
			body="list"
			footer={
				<Button
					variant={invitations.items.length > 0 ? 'outline' : 'primary'}
					label={t('chooseOrganisation.create')}
					onPress={() => navigation.navigate('OrganisationForm')}
				/>
			}
		>
			<PagedList
				query={invitations}
				appearance="cards"
				header={<RetainedDrafts />}
				getKey={({ id }) => id}
				getSectionTitle={() => t('chooseOrganisation.invited')}
				renderItem={(invitation) => <InvitationCard invitation={invitation} />}
				empty={
					<EmptyState
						icon="building"
						title={t('chooseOrganisation.emptyTitle')}
						message={t('chooseOrganisation.emptyMessage', { email: account.email })}
						action={{
							variant: 'text',
							label: t('chooseOrganisation.checkAgain'),
							onPress: invitations.refetch,
						}}
					/>
				}
			/>
		</ConsoleScreen>
	);
}
