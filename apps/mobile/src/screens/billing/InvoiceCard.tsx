import type { OfferView } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ListRow } from '../../components';
import { useFormat } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { SPACING } from '../../theme';
import { FileButtons } from '../documents/FileButtons';
import { type PdfDocument, usePdfDocument } from '../documents/use-pdf-document';

export function InvoiceCard({
	offer,
	invoicePdfUrl,
}: {
	offer: OfferView;
	invoicePdfUrl: string;
}): ReactElement {
	const { t } = useTranslation('billing');
	const { formatAmount } = useFormat();
	const navigation = useRootNavigation();
	const document: PdfDocument = { kind: 'invoice', path: invoicePdfUrl, subject: offer.planName };
	const { title, file } = usePdfDocument(document);
	return (
		<Card style={styles.card}>
			<ListRow
				icon="file-pdf"
				title={title}
				subtitle={t('invoice.subtitle', { amount: formatAmount(offer.amount, offer.currency) })}
				onPress={() => navigation.navigate('Pdf', document)}
			/>
			<FileButtons file={file} compact />
		</Card>
	);
}

// ListRow has its own vertical padding.
const styles = StyleSheet.create({ card: { paddingTop: SPACING.xs, gap: SPACING.xs } });
