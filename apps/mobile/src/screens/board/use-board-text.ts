import type { BoardMemberProgress, BoardProgress } from '@tallyseal/api';
import { BoardError, MismatchError, UnreadableError } from '@tallyseal/protocol';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useFormat } from '../../hooks';
import {
	countAwaitedMembers,
	countSubmittedShares,
	findMember,
	isSetupStage,
	SETUP_STAGES,
} from './board-progress';
import { LockoutError } from './key/lockout';

interface BoardText {
	title: string;
	/** The board's stage and progress, in one line. */
	summary: string;
	/** The close time in force, in the election's time zone; empty in a draft without one. */
	closeTime: string;
	getMemberName: (member: BoardMemberProgress | undefined) => string;
	/** Explains a refusal by this device or by the server. */
	describeError: (error: unknown) => string;
}

export function useBoardText(board: BoardProgress): BoardText {
	const { t } = useTranslation(['board', 'verification']);
	const format = useFormat();
	const getErrorMessage = useErrorMessage();
	const closeTime = board.closesAt ? format.formatZonedTime(board.closesAt, board.timeZone) : '';
	const getMemberName: BoardText['getMemberName'] = (member) =>
		member?.name ?? member?.email ?? t('members.former');

	function describeError(error: unknown): string {
		if (error instanceof BoardError) {
			const name = getMemberName(findMember(board, error.accountId));
			return t(`refusals.${error.code}`, { name });
		}
		if (error instanceof MismatchError) {
			return t('refusals.mismatch', { cause: t(`verification:checks.${error.mismatch.check}`) });
		}
		if (error instanceof LockoutError) {
			return t('passphrase.lockedOut', { count: error.remainingSeconds });
		}
		return getErrorMessage(error instanceof UnreadableError ? error.cause : error);
	}

	function summariseBoard(): string {
		if (isSetupStage(board.stage)) {
			const step = SETUP_STAGES.indexOf(board.stage) + 1;
			return t('summary.setup', { step, count: countAwaitedMembers(board) });
		}
		return board.stage === 'decryption'
			? t('summary.decryption', {
					submittedCount: countSubmittedShares(board),
					count: board.threshold,
				})
			: t(`summary.${board.stage}`);
	}

	return {
		title: board.title || t('untitled'),
		summary: summariseBoard(),
		closeTime,
		getMemberName,
		describeError,
	};
}
