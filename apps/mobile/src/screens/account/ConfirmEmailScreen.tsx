import { hasErrorCode, useVerifyEmailMutation } from '@tallyseal/api';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, FormScreen, Text, useSubmit } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store';
import { selectStoredSession } from '../../store/session-slice';
import { AccountField } from './AccountField';
import { SignedInWarning } from './SignedInWarning';
import { UnusableLinkScreen } from './UnusableLinkScreen';
import { useStartSession } from './use-start-session';

/** One tap on the phone that signed up. Any other phone needs the sign-up's password. */
export function ConfirmEmailScreen({ route }: ScreenProps<'ConfirmEmail'>): ReactElement {
	const { t } = useTranslation('account');
	const startSession = useStartSession();
	const { pendingSignUp } = useAppSelector(selectStoredSession);
	const [signUpToken, setSignUpToken] = useState(pendingSignUp?.signUpToken);
	const [verifyEmail, { error }] = useVerifyEmailMutation();
	const form = useForm({ defaultValues: { password: '' } });

	const submit = useSubmit(
		form,
		async ({ password }) => {
			const proof = signUpToken ? { signUpToken } : { password };
			const request = verifyEmail({ verifyEmailRequest: { token: route.params.token, ...proof } });
			if (signUpToken && hasErrorCode((await request).error, 'wrong_password')) {
				// The link belongs to another sign-up than this phone's.
				setSignUpToken(undefined);
				return;
			}
			await startSession(await request.unwrap());
		},
		{ wrong_password: 'password' },
	);

	if (hasErrorCode(error, 'link_invalid')) {
		return <UnusableLinkScreen reason="confirmationExpired" />;
	}
	if (hasErrorCode(error, 'email_already_verified')) {
		return <UnusableLinkScreen reason="alreadyConfirmed" />;
	}
	return (
		<FormScreen
			leading="close"
			heading={t('confirmEmail.title')}
			control={form.control}
			submitButton={{ label: t('confirmEmail.submit'), onPress: submit }}
		>
			<SignedInWarning />
			{signUpToken ? (
				<EmptyState
					icon="user-check"
					title={t('confirmEmail.lastStep')}
					message={t('confirmEmail.message')}
				/>
			) : (
				<Card>
					<Text>{t('confirmEmail.passwordMessage')}</Text>
					<AccountField
						control={form.control}
						name="password"
						kind="password"
						hint={t('confirmEmail.passwordHint')}
						onSubmitEditing={submit}
					/>
				</Card>
			)}
		</FormScreen>
	);
}
