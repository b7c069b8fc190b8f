import { BoardError, type PassphraseKey } from '@tallyseal/protocol';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../components';
import { useAction } from '../../../hooks';
import type { MemberContext } from '../member-context';
import { getLockoutSeconds } from './lockout';

export interface UnlockForm {
	control: Control<{ passphrase: string }>;
	submit: () => unknown;
	isRunning: boolean;
	lockoutSeconds: number;
	/** Any failure but a wrong passphrase, which the field shows. */
	error: unknown;
}

/** Asks for the passphrase of the stored key, and calls `onUnlock` once it is right. */
export function useUnlockForm(
	{ keyStore, board, lockout }: MemberContext,
	onUnlock: (passphraseKey: PassphraseKey) => unknown,
): UnlockForm {
	const { t } = useTranslation('board');
	const form = useForm({ defaultValues: { passphrase: '' } });
	const now = useNow(1000);

	const { run, isRunning, error } = useAction(async (passphrase: string) => {
		try {
			await onUnlock(await keyStore.unlockKey(board.attempt, passphrase));
			form.reset();
		} catch (reason) {
			if (!(reason instanceof BoardError && reason.code === 'wrong_passphrase')) {
				throw reason;
			}
			form.setError('passphrase', { message: t('refusals.wrong_passphrase') });
		}
	});

	return {
		control: form.control,
		submit: () => form.handleSubmit(({ passphrase }) => run(passphrase))(),
		isRunning,
		// An unlock attempt counts as a failure while it runs.
		lockoutSeconds: isRunning ? 0 : getLockoutSeconds(lockout, now),
		error,
	};
}
