import {
	faCircleCheck,
	faCircleExclamation,
	faCircleInfo,
	faTriangleExclamation,
	type IconDefinition,
} from '@fortawesome/free-solid-svg-icons';
import { getErrorMessage } from '@tallyseal/i18n';
import type { Tone } from '@tallyseal/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Icon } from './Icon';

const TONE_ICONS: Record<Tone, IconDefinition> = {
	neutral: faCircleInfo,
	primary: faCircleInfo,
	success: faCircleCheck,
	warning: faTriangleExclamation,
	error: faCircleExclamation,
};

export function Notice({ tone, message }: { tone: Tone; message: string }): ReactElement {
	return (
		<p className="notice" data-tone={tone}>
			<Icon icon={TONE_ICONS[tone]} />
			<span>{message}</span>
		</p>
	);
}

interface RequestErrorNoticeProps {
	error: unknown;
	onRetry?: () => void;
}

export function RequestErrorNotice({ error, onRetry }: RequestErrorNoticeProps): ReactElement {
	const { t, i18n } = useTranslation('web');
	return (
		<div className="stack" role="alert">
			<Notice tone="error" message={getErrorMessage(i18n, error)} />
			{onRetry && <Button variant="outline" label={t('retry')} onClick={onRetry} />}
		</div>
	);
}
