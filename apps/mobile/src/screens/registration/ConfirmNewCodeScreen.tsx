import { hasErrorCode, useConfirmNewCodeMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorBanner, Screen, useAnnouncement } from '../../components';
import type { ScreenProps } from '../../navigation/types';

/** Sends nothing until the voter taps, since mail scanners open links. */
export function ConfirmNewCodeScreen({
	navigation,
	route,
}: ScreenProps<'ConfirmNewCode'>): ReactElement {
	const { t } = useTranslation('registration');
	const [confirmNewCode, { data: result, error, isLoading }] = useConfirmNewCodeMutation();
	const isLinkInvalid = hasErrorCode(error, 'new_code_link_invalid');
	useAnnouncement(result && t('newCode.sent.title'));
	useAnnouncement(isLinkInvalid ? t('newCode.invalid.title') : undefined);

	if (result !== undefined) {
		return (
			<Screen
				title={t('newCode.title')}
				footer={
					<Button label={t('enterCode')} onPress={() => navigation.replace('CredentialEntry')} />
				}
			>
				<EmptyState
					icon="paper-plane"
					tone="success"
					title={t('newCode.sent.title')}
					message={t('newCode.sent.message', { title: result.electionTitle, email: result.email })}
				/>
			</Screen>
		);
	}
	if (isLinkInvalid) {
		return (
			<Screen
				title={t('newCode.title')}
				footer={
					<Button
						label={t('newCode.invalid.action')}
						onPress={() => navigation.replace('LostCode')}
					/>
				}
			>
				<EmptyState
					icon="link"
					tone="warning"
					title={t('newCode.invalid.title')}
					message={t('newCode.invalid.message')}
				/>
			</Screen>
		);
	}
	return (
		<Screen
			title={t('newCode.title')}
			footer={
				<Button
					label={t('newCode.confirm.action')}
					busy={isLoading}
					onPress={() => confirmNewCode({ newCodeConfirmation: { token: route.params.token } })}
				/>
			}
		>
			<ErrorBanner error={error} />
			<EmptyState
				icon="key"
				title={t('newCode.confirm.title')}
				message={t('newCode.confirm.message')}
			/>
		</Screen>
	);
}
