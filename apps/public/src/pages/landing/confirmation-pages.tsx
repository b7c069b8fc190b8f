import { faEnvelopeCircleCheck, faLock, faRotateRight } from '@fortawesome/free-solid-svg-icons';
import {
	hasErrorCode,
	useConfirmNewCodeMutation,
	useResetPasswordMutation,
	useVerifyEmailMutation,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationPage } from './ConfirmationPage';

interface TokenProps {
	token: string;
}

export function VerifyEmailPage({ token }: TokenProps): ReactElement {
	const { t } = useTranslation('web');
	const [verifyEmail, mutation] = useVerifyEmailMutation();
	const isVerified = mutation.isSuccess || hasErrorCode(mutation.error, 'email_already_verified');
	return (
		<ConfirmationPage
			link={{ kind: 'verifyEmail', token }}
			icon={faEnvelopeCircleCheck}
			passwordField={{ label: t('confirm.verifyEmail.label'), autoComplete: 'current-password' }}
			mutation={{ ...mutation, isSuccess: isVerified }}
			onConfirm={(password) => verifyEmail({ verifyEmailRequest: { token, password } })}
		/>
	);
}

export function ResetPasswordPage({ token }: TokenProps): ReactElement {
	const { t } = useTranslation('web');
	const [resetPassword, mutation] = useResetPasswordMutation();
	return (
		<ConfirmationPage
			link={{ kind: 'resetPassword', token }}
			icon={faLock}
			passwordField={{
				label: t('confirm.resetPassword.label'),
				hint: t('confirm.resetPassword.hint'),
				autoComplete: 'new-password',
			}}
			mutation={mutation}
			onConfirm={(password) => resetPassword({ resetPasswordRequest: { token, password } })}
		/>
	);
}

export function NewCodePage({ token }: TokenProps): ReactElement {
	const [confirmNewCode, mutation] = useConfirmNewCodeMutation();
	return (
		<ConfirmationPage
			link={{ kind: 'newCode', token }}
			icon={faRotateRight}
			mutation={mutation}
			onConfirm={() => confirmNewCode({ newCodeConfirmation: { token } })}
		/>
	);
}
