import type { BoardProgress } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Button,
	type ButtonProps,
	FormTextField,
	Note,
	useAnnouncement,
} from '../../../components';
import { BoardErrorBanner } from '../BoardErrorBanner';
import type { UnlockForm } from './use-unlock-form';

export function UnlockField({
	board,
	form,
}: {
	board: BoardProgress;
	form: UnlockForm;
}): ReactElement {
	const { t } = useTranslation('board');
	const isLockedOut = form.lockoutSeconds > 0;
	useAnnouncement(isLockedOut ? t('passphrase.lockoutStarted') : undefined);
	return (
		<>
			<FormTextField
				control={form.control}
				name="passphrase"
				rules={{ required: true }}
				kind="password"
				// A password manager would offer the account's password.
				autoComplete="off"
				label={t('passphrase.label')}
				editable={!isLockedOut}
				onSubmitEditing={form.submit}
			/>
			{isLockedOut ? (
				<Note icon="clock" tone="warning">
					{t('passphrase.lockedOut', { count: form.lockoutSeconds })}
				</Note>
			) : (
				<Note icon="lock">{t('passphrase.staysHere')}</Note>
			)}
			<BoardErrorBanner board={board} error={form.error} />
		</>
	);
}

export function UnlockButton({
	form,
	disabled,
	...button
}: { form: UnlockForm } & Pick<ButtonProps, 'label' | 'icon' | 'disabled'>): ReactElement {
	return (
		<Button
			{...button}
			busy={form.isRunning}
			disabled={disabled || form.lockoutSeconds > 0}
			onPress={form.submit}
		/>
	);
}
