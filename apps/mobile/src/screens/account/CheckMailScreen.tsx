import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, useOutcomeToast } from '../../components';

interface CheckMailScreenProps {
	title: string;
	message: string;
	onResend: () => Promise<unknown>;
	children?: ReactNode;
}

/** Tells the user that a link was mailed, and lets them ask for it again. */
export function CheckMailScreen({
	title,
	message,
	onResend,
	children,
}: CheckMailScreenProps): ReactElement {
	const { t } = useTranslation('account');
	const showOutcome = useOutcomeToast();
	const [isResending, setIsResending] = useState(false);

	const resendLink = async (): Promise<void> => {
		setIsResending(true);
		await showOutcome(onResend(), () => t('checkMail.resent'));
		setIsResending(false);
	};

	return (
		<Screen
			title={title}
			footer={
				<>
					<Button
						variant="outline"
						label={t('checkMail.resend')}
						busy={isResending}
						onPress={resendLink}
					/>
					{children}
				</>
			}
		>
			<EmptyState icon="envelope" title={t('checkMail.title')} message={message} />
		</Screen>
	);
}
