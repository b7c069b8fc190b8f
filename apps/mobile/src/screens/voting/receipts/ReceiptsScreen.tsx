import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, EmptyState, List, ListRow, Note, Screen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store';
import { selectReceipts } from '../../../store/receipts-slice';
import { useReceiptRecovery } from './receipt-recovery';

export function ReceiptsScreen({ navigation }: ScreenProps<'Receipts'>): ReactElement {
	const { t } = useTranslation('voting');
	const receipts = useAppSelector(selectReceipts);
	useReceiptRecovery();
	return (
		<Screen title={t('receipts.title')} body="list" offlineNotice={false}>
			<List
				items={receipts}
				getKey={({ receiptHash }) => receiptHash}
				renderItem={(receipt) => (
					<ListRow
						icon="receipt"
						title={receipt.electionTitle}
						subtitle={receipt.organisationName}
						trailing={
							receipt.isCounted && (
								<Badge icon="check" tone="success" label={t('receipts.counted')} />
							)
						}
						onPress={() => navigation.navigate('Receipt', { receipt })}
					/>
				)}
				empty={
					<EmptyState
						icon="receipt"
						title={t('receipts.emptyTitle')}
						message={t('receipts.emptyMessage')}
						action={{
							label: t('receipts.emptyAction'),
							onPress: () => navigation.navigate('CredentialEntry'),
						}}
					/>
				}
				footer={receipts.length > 0 && <Note icon="lock">{t('receipts.privacy')}</Note>}
			/>
		</Screen>
	);
}
