import type { BoardProgress } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useBoardText } from './use-board-text';

interface BoardErrorBannerProps {
	board: BoardProgress;
	error: unknown;
	onRetry?: () => unknown;
}

/** Like `ErrorBanner`, and also explains what this device refuses. */
export function BoardErrorBanner({
	board,
	error,
	onRetry,
}: BoardErrorBannerProps): ReactElement | null {
	const { t } = useTranslation();
	const { describeError } = useBoardText(board);
	if (!error) {
		return null;
	}
	return (
		<Banner
			tone="error"
			message={describeError(error)}
			action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
		/>
	);
}
