import { hasErrorCode, useResetPasswordMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, useSubmit, useToast } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { AccountField } from './AccountField';
import { SignedInWarning } from './SignedInWarning';
import { UnusableLinkScreen } from './UnusableLinkScreen';
import { useStartSession } from './use-start-session';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
	const { t } = useTranslation('account');
	const showToast = useToast();
	const startSession = useStartSession();
	const [resetPassword, { error }] = useResetPasswordMutation();
	const form = useForm({ defaultValues: { password: '' } });

	const submit = useSubmit(form, async ({ password }) => {
		const resetPasswordRequest = { token: route.params.token, password };
		await startSession(await resetPassword({ resetPasswordRequest }).unwrap());
		showToast(t('password.changed'));
	});

	if (hasErrorCode(error, 'link_invalid')) {
		return <UnusableLinkScreen reason="resetExpired" />;
	}
	return (
		<FormScreen
			leading="close"
			heading={t('password.resetTitle')}
			description={t('password.description')}
			control={form.control}
			submitButton={{ label: t('password.submit'), onPress: submit }}
		>
			<SignedInWarning />
			<Card>
				<AccountField
					control={form.control}
					name="password"
					kind="newPassword"
					onSubmitEditing={submit}
				/>
			</Card>
		</FormScreen>
	);
}
