import type { CertificateItem } from '@tallyseal/api';
import { formatVerifyCode } from '@tallyseal/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, ListRow, Stack, Text } from '../../components';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { FileButtons } from '../documents/FileButtons';
import { type PdfDocument, usePdfDocument } from '../documents/use-pdf-document';

interface CertificateCardProps {
	certificate: CertificateItem;
	photoUri: string | undefined;
}

export function CertificateCard({ certificate, photoUri }: CertificateCardProps): ReactElement {
	const { t } = useTranslation('results');
	const navigation = useRootNavigation();
	const { id, electionId, officeTitle, holderName, verifyCode } = certificate;
	const document: PdfDocument = {
		kind: 'certificate',
		path: `/elections/${electionId}/certificates/${id}/pdf`,
		subject: holderName,
	};
	const { file } = usePdfDocument(document);
	return (
		<Card role="group" aria-label={holderName}>
			<Stack gap="xs">
				<ListRow
					leading={<Avatar name={holderName} photoUri={photoUri} size={48} />}
					title={holderName}
					subtitle={
						<>
							{`${officeTitle}\n`}
							<Text monospace variant="supporting">
								{formatVerifyCode(verifyCode)}
							</Text>
						</>
					}
					aria-label={t('certificates.view', { name: holderName, office: officeTitle })}
					onPress={() => navigation.navigate('Pdf', document)}
				/>
				<FileButtons compact file={file} />
			</Stack>
		</Card>
	);
}
