import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
	Button,
	ButtonRow,
	Card,
	HashBlock,
	Note,
	Stack,
	Text,
	useToast,
} from '../../../components';
import { useServices } from '../../../services';
import type { Receipt } from '../../../store/receipts-slice';

export function ReceiptCard({ receipt }: { receipt: Receipt }): ReactElement {
	const { t } = useTranslation(['voting', 'common']);
	const { clipboard, sharing } = useServices();
	const showToast = useToast();
	const { receiptHash, electionTitle } = receipt;
	const copyReceipt = async (): Promise<void> => {
		await clipboard.setText(receiptHash);
		showToast(t('common:copied'));
	};
	return (
		<Card>
			<Stack gap="none">
				<Text role="heading" variant="rowTitle">
					{t('receipt.title')}
				</Text>
				<Text variant="supporting" color="textSecondary">
					{t('receipt.explanation')}
				</Text>
			</Stack>
			<HashBlock testID="receipt-hash" value={receiptHash} />
			<ButtonRow>
				<Button
					compact
					variant="tonal"
					icon="copy"
					label={t('common:actions.copy')}
					onPress={copyReceipt}
				/>
				<Button
					compact
					variant="tonal"
					icon="arrow-up-from-bracket"
					label={t('common:actions.share')}
					onPress={() =>
						sharing.shareText(t('receipt.shareText', { election: electionTitle, receiptHash }))
					}
				/>
			</ButtonRow>
			{receipt.allowWriteIns && <Note icon="eye">{t('receipt.writeInWarning')}</Note>}
		</Card>
	);
}
