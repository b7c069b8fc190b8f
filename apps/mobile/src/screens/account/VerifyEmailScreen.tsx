import { useIsFocused } from '@react-navigation/native';
import { useClaimSessionMutation, useResendVerificationMutation } from '@tallyseal/api';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store';
import { selectStoredSession } from '../../store/session-slice';
import { CheckMailScreen } from './CheckMailScreen';
import { useStartSession } from './use-start-session';

const POLL_INTERVAL_MS = 2_000;

/** Signs in as soon as the address is confirmed on another device. */
function useSessionClaim(): void {
	const signUpToken = useAppSelector(selectStoredSession).pendingSignUp?.signUpToken;
	const isFocused = useIsFocused();
	const startSession = useStartSession();
	const [claimSession, { data, isLoading }] = useClaimSessionMutation();
	const session = data?.session;

	useEffect(() => {
		if (signUpToken === undefined || !isFocused || isLoading) {
			return undefined;
		}
		const timer = setTimeout(
			() => void claimSession({ claimSessionRequest: { signUpToken } }),
			POLL_INTERVAL_MS,
		);
		return () => clearTimeout(timer);
	}, [claimSession, isFocused, isLoading, signUpToken]);

	useEffect(() => {
		if (session) {
			void startSession(session);
		}
	}, [session, startSession]);
}

export function VerifyEmailScreen({ navigation, route }: ScreenProps<'VerifyEmail'>): ReactElement {
	const { t } = useTranslation('account');
	const { email } = route.params;
	const [resendVerification] = useResendVerificationMutation();
	useSessionClaim();
	return (
		<CheckMailScreen
			title={t('verifyEmail.title')}
			message={t('verifyEmail.message', { email })}
			onResend={() => resendVerification({ emailRequest: { email } }).unwrap()}
		>
			<Button
				variant="text"
				label={t('verifyEmail.signIn')}
				onPress={() => navigation.popTo('SignIn', { email })}
			/>
		</CheckMailScreen>
	);
}
