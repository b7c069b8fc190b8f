import { findReceipt, type RecountedRecord } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useAppSelector } from '../../store';
import { selectReceipts } from '../../store/receipts-slice';

/** Says whether the ballots that were cast on this phone are in `record`. */
export function StoredReceiptBanner({ record }: { record: RecountedRecord }): ReactElement | null {
	const { t } = useTranslation('verification');
	const statuses = useAppSelector(selectReceipts)
		.filter(({ electionId }) => electionId === record.configuration.electionId)
		.map(({ receiptHash }) => findReceipt(record, receiptHash));
	const [status] = statuses;
	// A cancelled election publishes no ballots.
	if (status === undefined || record.header.closing === null) {
		return null;
	}
	return statuses.includes('missing') ? (
		<Banner outlined tone="error" message={t('receipt.storedMissing')} />
	) : (
		<Banner outlined tone="success" icon="receipt" title={t(`receipt.${status}`)} />
	);
}
