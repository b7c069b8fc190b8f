import { findReceipt, type ReceiptStatus, type RecountedRecord } from '@tallyseal/verification';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, LinkButton, Sheet, TextField, useAnnouncement } from '../../components';
import { useServices } from '../../services';

interface ReceiptSheetProps {
	record: RecountedRecord;
	visible: boolean;
	onClose: () => void;
}

export function ReceiptSheet({ record, ...sheet }: ReceiptSheetProps): ReactElement {
	const { t } = useTranslation(['verification', 'common']);
	const { clipboard } = useServices();
	const [text, setText] = useState('');
	const [status, setStatus] = useState<ReceiptStatus | null>(null);
	const message = status === null ? undefined : t(`receipt.${status}`);
	useAnnouncement(message);

	const changeText = (newText: string): void => {
		setText(newText);
		setStatus(null);
	};
	const lookUpReceipt = (): void => setStatus(findReceipt(record, text));

	return (
		<Sheet
			{...sheet}
			title={t('receipt.title')}
			footer={
				<Button icon="magnifying-glass" label={t('receipt.submit')} onPress={lookUpReceipt} />
			}
		>
			<TextField
				label={t('receipt.label')}
				labelAction={
					<LinkButton
						icon="paste"
						label={t('common:actions.paste')}
						onPress={async () => changeText(await clipboard.getText())}
					/>
				}
				hint={t('receipt.hint')}
				error={status === 'invalid' ? message : undefined}
				autoCapitalize="none"
				autoCorrect={false}
				value={text}
				onChangeText={changeText}
				onSubmitEditing={lookUpReceipt}
			/>
			{message && status !== 'invalid' && (
				<Banner tone={status === 'missing' ? 'warning' : 'success'} message={message} />
			)}
		</Sheet>
	);
}
