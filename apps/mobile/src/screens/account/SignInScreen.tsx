import { hasErrorCode, useSignInMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, FormScreen, useSubmit } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store';
import { selectStoredSession } from '../../store/session-slice';
import { AccountField } from './AccountField';
import { useStartSession } from './use-start-session';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
	const { t } = useTranslation('account');
	const startSession = useStartSession();
	const { token, account } = useAppSelector(selectStoredSession);
	const expiredAccount = token === null ? account : null;
	const [signIn] = useSignInMutation();
	const form = useForm({
		defaultValues: { email: route.params?.email ?? expiredAccount?.email ?? '', password: '' },
	});

	const submit = useSubmit(
		form,
		async (signInRequest) => {
			const request = signIn({ signInRequest });
			if (hasErrorCode((await request).error, 'email_not_verified')) {
				navigation.navigate('VerifyEmail', { email: signInRequest.email.trim() });
				return;
			}
			await startSession(await request.unwrap());
		},
		{ sign_in_failed: 'password' },
	);

	return (
		<FormScreen
			heading={t('signIn.title')}
			description={t('signIn.description')}
			control={form.control}
			submitButton={{ label: t('signIn.submit'), onPress: submit }}
		>
			{expiredAccount && (
				<Banner
					tone="warning"
					icon="clock"
					title={t('signIn.expiredTitle')}
					message={t('signIn.expiredMessage', { email: expiredAccount.email })}
				/>
			)}
			<Card>
				<AccountField
					control={form.control}
					name="email"
					kind="email"
					onSubmitEditing={() => form.setFocus('password')}
				/>
				<AccountField
					control={form.control}
					name="password"
					kind="password"
					onSubmitEditing={submit}
				/>
			</Card>
			<Button
				variant="text"
				label={t('signIn.forgotPassword')}
				onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
			/>
		</FormScreen>
	);
}
