import { useGetDeliverySummaryQuery } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, QueryState, RowGroup, Section } from '../../components';
import { useFormat } from '../../hooks';

const NOTICE_STATUSES = ['queued', 'sent', 'delivered', 'bounced', 'failed'] as const;
const CREDENTIAL_CHANGE_KINDS = ['resend', 'addressChange', 'lostCode'] as const;

/** What an observer sees of the mail and the roll: counts, and no person. */
export function ObserverSections({ electionId }: { electionId: string }): ReactElement {
	const { t } = useTranslation('console');
	const { formatNumber } = useFormat();
	const query = useGetDeliverySummaryQuery({ electionId });
	return (
		<QueryState query={query}>
			{({ noticeCounts, credentialChanges }) => (
				<>
					<Section title={t('observer.deliveries')}>
						<RowGroup>
							{NOTICE_STATUSES.map((status) => (
								<ListRow
									key={status}
									title={t(`observer.statuses.${status}`)}
									value={formatNumber(noticeCounts[status])}
								/>
							))}
						</RowGroup>
					</Section>
					<Section title={t('observer.credentialChanges')}>
						<RowGroup>
							{CREDENTIAL_CHANGE_KINDS.map((kind) => (
								<ListRow
									key={kind}
									title={t(`observer.changes.${kind}`)}
									value={formatNumber(credentialChanges[kind])}
								/>
							))}
						</RowGroup>
					</Section>
				</>
			)}
		</QueryState>
	);
}
