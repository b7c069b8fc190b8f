import {
	type SentInvitation,
	useRevokeInvitationMutation,
	useSendInvitationMutation,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow, ListRow, Stack, useConfirm, useOutcomeToast } from '../../components';
import { useFormat } from '../../hooks';
import { SPACING } from '../../theme';

export function InvitationRow({ invitation }: { invitation: SentInvitation }): ReactElement {
	const { t } = useTranslation('account');
	const { formatDate } = useFormat();
	const confirm = useConfirm();
	const showOutcome = useOutcomeToast();
	const [sendInvitation, { isLoading: isSending }] = useSendInvitationMutation();
	const [revokeInvitation, { isLoading: isRevoking }] = useRevokeInvitationMutation();
	const { id, email, role, status, expiresAt } = invitation;
	const isExpired = status === 'expired';

	const resendInvitation = (): Promise<void> =>
		showOutcome(sendInvitation({ invitationRequest: { email, role } }).unwrap(), () =>
			t('team.invitationSent', { email }),
		);

	const confirmRevoke = async (): Promise<void> => {
		const isConfirmed = await confirm({
			title: t('team.revokeTitle'),
			message: t('team.revokeMessage', { email }),
			confirmLabel: t('team.revoke'),
			destructive: true,
		});
		if (isConfirmed) {
			await showOutcome(revokeInvitation({ invitationId: id }).unwrap(), () => t('team.revoked'));
		}
	};

	return (
		<Stack gap="none" style={styles.row}>
			<ListRow
				icon={isExpired ? 'clock' : 'envelope'}
				iconTone={isExpired ? 'warning' : 'primary'}
				title={email}
				error={invitation.isUndelivered ? t('team.undelivered') : undefined}
				subtitle={t(isExpired ? 'team.expired' : 'team.pending', {
					role: t(`roles.${role}.name`),
					date: formatDate(expiresAt, 'shortDate'),
				})}
			/>
			<ButtonRow>
				<Button
					compact
					variant="neutral"
					label={t('team.revoke')}
					aria-label={t('team.revokeLabel', { email })}
					busy={isRevoking}
					onPress={confirmRevoke}
				/>
				<Button
					compact
					variant="tonal"
					label={t('team.resend')}
					aria-label={t('team.resendLabel', { email })}
					busy={isSending}
					onPress={resendInvitation}
				/>
			</ButtonRow>
		</Stack>
	);
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.lg } });
