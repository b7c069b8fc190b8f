import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons';
import { findReceipt, type ReceiptStatus, type RecountedRecord } from '@tallyseal/verification';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Form } from '../../components/Form';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';

export function ReceiptLookup({ record }: { record: RecountedRecord }): ReactElement {
	const { t } = useTranslation('verification');
	const [text, setText] = useState('');
	const [status, setStatus] = useState<ReceiptStatus | null>(null);
	return (
		<Form className="card stack" onSubmit={() => setStatus(findReceipt(record, text))}>
			<h2>{t('receipt.title')}</h2>
			<TextField
				className="monospace"
				label={t('receipt.label')}
				hint={t('receipt.hint')}
				error={status === 'invalid' ? t('receipt.invalid') : undefined}
				autoCapitalize="none"
				value={text}
				onChange={(value) => {
					setText(value);
					setStatus(null);
				}}
			/>
			<div className="stack" aria-live="polite">
				{status !== null && status !== 'invalid' && (
					<Notice
						tone={status === 'missing' ? 'warning' : 'success'}
						message={t(`receipt.${status}`)}
					/>
				)}
				<Button
					type="submit"
					variant="tinted"
					icon={faMagnifyingGlass}
					label={t('receipt.submit')}
				/>
			</div>
		</Form>
	);
}
