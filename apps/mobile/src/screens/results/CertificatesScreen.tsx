import { api } from '@tallyseal/api';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Note, PagedList, Screen } from '../../components';
import { usePagedQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { CertificateCard } from './CertificateCard';
import { UnsettledTies } from './UnsettledTies';
import { useOptionPhotos } from './use-option-photos';
import { useStoredResult } from './use-stored-result';

export function CertificatesScreen({ route }: ScreenProps<'Certificates'>): ReactElement {
	const { electionId } = route.params;
	const { t } = useTranslation('results');
	const query = usePagedQuery(api.endpoints.listCertificates, { electionId });
	const resultQuery = useStoredResult(electionId);
	const result = resultQuery.currentData;
	const sealed = result?.status === 'sealed' ? result : undefined;
	const offices = sealed?.offices ?? [];
	const emptyKey = sealed?.certifiedAt ? 'none' : 'pending';
	const photoUris = useOptionPhotos(
		useMemo(() => sealed?.offices.flatMap(({ electedRows }) => electedRows) ?? [], [sealed]),
	);

	return (
		<Screen title={t('certificates.title')} subtitle={result?.configuration?.title} body="list">
			<PagedList
				query={{ ...query, refetch: () => Promise.all([query.refetch(), resultQuery.refetch()]) }}
				appearance="cards"
				getKey={({ id }) => id}
				renderItem={(certificate) => (
					<CertificateCard certificate={certificate} photoUri={photoUris[certificate.optionId]} />
				)}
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
