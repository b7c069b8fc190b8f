import { useRequestPasswordResetMutation } from '@tallyseal/api';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, useSubmit } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { AccountField } from './AccountField';
import { CheckMailScreen } from './CheckMailScreen';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>): ReactElement {
	const { t } = useTranslation('account');
	const [requestPasswordReset] = useRequestPasswordResetMutation();
	const [mailedAddress, setMailedAddress] = useState<string | null>(null);
	const form = useForm({ defaultValues: { email: route.params?.email ?? '' } });

	const requestLink = async ({ email }: { email: string }): Promise<void> => {
		await requestPasswordReset({ emailRequest: { email } }).unwrap();
		setMailedAddress(email.trim());
	};
	const submit = useSubmit(form, requestLink);

	if (mailedAddress !== null) {
		return (
			<CheckMailScreen
				title={t('forgotPassword.title')}
				message={t('forgotPassword.sent', { email: mailedAddress })}
				onResend={() => requestLink({ email: mailedAddress })}
			/>
		);
	}
	return (
		<FormScreen
			heading={t('forgotPassword.title')}
			description={t('forgotPassword.description')}
			control={form.control}
			submitButton={{ label: t('forgotPassword.submit'), onPress: submit }}
		>
			<Card>
				<AccountField control={form.control} name="email" kind="email" onSubmitEditing={submit} />
			</Card>
		</FormScreen>
	);
}
