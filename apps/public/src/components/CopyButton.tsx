import { faCheck, faCopy } from '@fortawesome/free-solid-svg-icons';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Notice } from './Notice';

export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
	const { t } = useTranslation('web');
	const [status, setStatus] = useState<'idle' | 'copied' | 'failed'>('idle');

	async function copyText(): Promise<void> {
		try {
			await navigator.clipboard.writeText(text);
			setStatus('copied');
		} catch {
			setStatus('failed');
		}
	}

	return (
		<div className="stack" aria-live="polite">
			<Button
				variant="tinted"
				icon={status === 'copied' ? faCheck : faCopy}
				label={status === 'copied' ? t('copied') : label}
				onClick={copyText}
			/>
			{status === 'failed' && <Notice tone="warning" message={t('copyFailed')} />}
		</div>
	);
}
