import { type InvitationRequest, useSendInvitationMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
	Card,
	FormScreen,
	RadioRow,
	RowGroup,
	Section,
	useLeaveConfirmation,
	useSubmit,
	useToast,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { AccountField } from './AccountField';

const ROLES = ['board', 'observer', 'organiser'] as const;

export function InviteScreen({ navigation }: ScreenProps<'Invite'>): ReactElement {
	const { t } = useTranslation('account');
	const showToast = useToast();
	const [sendInvitation] = useSendInvitationMutation();
	const form = useForm<InvitationRequest>({ defaultValues: { email: '', role: 'board' } });
	const { field: roleField } = useController({ control: form.control, name: 'role' });
	const { allowLeaving } = useLeaveConfirmation(Boolean(form.formState.dirtyFields.email));

	const submit = useSubmit(
		form,
		async (invitationRequest) => {
			const { email } = await sendInvitation({ invitationRequest }).unwrap();
			showToast(t('team.invitationSent', { email }));
			allowLeaving();
			navigation.goBack();
		},
		{ already_on_team: 'email' },
	);

	return (
		<FormScreen
			leading="close"
			heading={t('invite.title')}
			description={t('invite.description')}
			control={form.control}
			submitButton={{ label: t('invite.submit'), icon: 'paper-plane', onPress: submit }}
		>
			<Card>
				<AccountField control={form.control} name="email" kind="email" autoComplete="off" />
			</Card>
			<Section title={t('invite.role')}>
				<RowGroup>
					{ROLES.map((role) => (
						<RadioRow
							key={role}
							title={t(`roles.${role}.name`)}
							subtitle={t(`roles.${role}.description`)}
							checked={roleField.value === role}
							onSelect={() => roleField.onChange(role)}
						/>
					))}
				</RowGroup>
			</Section>
		</FormScreen>
	);
}
