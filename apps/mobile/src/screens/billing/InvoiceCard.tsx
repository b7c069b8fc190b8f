import type { OfferView } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, IconTile, Row, Stack, Text, Touchable } from '../../components';
import { useFormat } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { FileButtons } from '../documents/FileButtons';
import type { ServerFile } from '../documents/use-server-file';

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
	const title = t('invoice.title');
	const file: ServerFile = {
		path: invoicePdfUrl,
		name: t('invoice.fileName'),
		mimeType: 'application/pdf',
	};
	return (
		<Card>
			<Stack>
				<Touchable
					role="button"
					onPress={() => navigation.navigate('Pdf', { title, subtitle: offer.planName, file })}
				>
					<Row>
						<IconTile icon="file-pdf" />
						<Stack fill gap="none">
							<Text variant="rowTitle">{title}</Text>
							<Text variant="supporting" color="textSecondary">
								{t('invoice.subtitle', { amount: formatAmount(offer.amount, offer.currency) })}
							</Text>
						</Stack>
						<Icon name="chevron-right" size={14} color="textSecondary" />
					</Row>
				</Touchable>
				<FileButtons file={file} compact />
			</Stack>
		</Card>
	);
}
