import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks';
import { useAnnouncement } from '../basics/accessibility';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

interface ErrorProps {
	error: unknown;
	onRetry?: () => unknown;
}

/** Replaces content that could not be loaded. */
export function ErrorState({
	error,
	onRetry,
	title,
}: ErrorProps & { title?: string }): ReactElement {
	const { t } = useTranslation();
	const message = useErrorMessage()(error);
	useAnnouncement(message);
	return (
		<EmptyState
			icon="triangle-exclamation"
			tone="error"
			title={title ?? t('loadFailed')}
			message={message}
			action={
				onRetry && {
					label: t('actions.retry'),
					icon: 'rotate-right',
					variant: 'tonal',
					onPress: onRetry,
				}
			}
		/>
	);
}

/** Shows a failed request beside its action. Renders nothing without an `error`. */
export function ErrorBanner({ error, onRetry }: ErrorProps): ReactElement | null {
	const { t } = useTranslation();
	const getErrorMessage = useErrorMessage();
	if (!error) {
		return null;
	}
	return (
		<Banner
			tone="error"
			message={getErrorMessage(error)}
			action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
		/>
	);
}
