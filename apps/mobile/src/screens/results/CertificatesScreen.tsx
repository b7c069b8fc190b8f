import { api, type CertificateItem } from '@tallyseal/api';
import { formatVerifyCode } from '@tallyseal/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ListRow, Note, PagedList, Screen, Stack } from '../../components';
import { usePagedQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { FileButtons } from '../documents/FileButtons';
import type { ServerFile } from '../documents/use-server-file';
import { OptionAvatar } from './OptionAvatar';
import { UnsettledTies } from './UnsettledTies';
import { useStoredResult } from './use-stored-result';

export function CertificatesScreen({
	route,
	navigation,
}: ScreenProps<'Certificates'>): ReactElement {
	const { electionId } = route.params;
	const { t } = useTranslation('results');
	const query = usePagedQuery(api.endpoints.listCertificates, { electionId });
	const result = useStoredResult(electionId).currentData;
	const sealed = result?.status === 'sealed' ? result : undefined;
	const offices = sealed?.offices ?? [];
	const emptyKey = sealed?.certifiedAt ? 'none' : 'pending';

	const renderCertificate = (certificate: CertificateItem): ReactElement => {
		const { id, officeId, officeTitle, optionId, holderName, verifyCode } = certificate;
		const holder = offices
			.find((office) => office.officeId === officeId)
			?.electedRows.find((row) => row.optionId === optionId);
		const file: ServerFile = {
			path: `/elections/${electionId}/certificates/${id}/pdf`,
			name: `${t('certificates.fileName', { name: holderName })}.pdf`,
			mimeType: 'application/pdf',
		};
		return (
			<Card role="group" aria-label={holderName}>
				<Stack gap="xs">
					<ListRow
						leading={holder && <OptionAvatar option={holder} size={48} />}
						title={holderName}
						subtitle={`${officeTitle}\n${formatVerifyCode(verifyCode)}`}
						aria-label={t('certificates.view', { name: holderName, office: officeTitle })}
						onPress={() =>
							navigation.navigate('Pdf', {
								title: t('certificates.single'),
								subtitle: holderName,
								file,
							})
						}
					/>
					<FileButtons compact file={file} />
				</Stack>
			</Card>
		);
	};

	return (
		<Screen title={t('certificates.title')} subtitle={result?.configuration?.title} body="list">
			<PagedList
				query={query}
				appearance="cards"
				getKey={({ id }) => id}
				renderItem={renderCertificate}
				header={
					offices.some(({ unsettledSeatCount }) => unsettledSeatCount > 0) && (
						<UnsettledTies electionId={electionId} offices={offices} />
					)
				}
				footer={query.items.length > 0 && <Note icon="qrcode">{t('certificates.hint')}</Note>}
				empty={
					<EmptyState
						icon="award"
						tone="neutral"
						title={t('certificates.emptyTitle')}
						message={t(`certificates.emptyMessage.${emptyKey}`)}
					/>
				}
			/>
		</Screen>
	);
}
