import { api, useGetPlanQuery } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Stack } from '../../components';
import { usePagedQuery } from '../../hooks';
import { ConsoleScreen } from '../account/ConsoleScreen';
import { InvoiceCard } from './InvoiceCard';
import { OfferCard } from './OfferCard';
import { PlanSection } from './PlanSection';

export function BillingScreen(): ReactElement {
	const { t } = useTranslation('billing');
	const offers = usePagedQuery(api.endpoints.listOffers, {});
	const { data: plan } = useGetPlanQuery();
	const planSection = plan && <PlanSection plan={plan} />;
	// A pending offer comes first, because it needs an answer.
	const hasPendingOffer = offers.items[0]?.status === 'pending';
	return (
		<ConsoleScreen title={t('title')} body="list">
			<PagedList
				query={offers}
				appearance="cards"
				header={!hasPendingOffer && !offers.isLoading && planSection}
				footer={hasPendingOffer && planSection}
				getKey={(offer) => offer.id}
				getSectionTitle={(offer) =>
					t(offer.status === 'pending' ? 'pendingOffers' : 'earlierOffers')
				}
				renderItem={(offer) => (
					<Stack>
						<OfferCard offer={offer} />
						{offer.invoicePdfUrl && (
							<InvoiceCard offer={offer} invoicePdfUrl={offer.invoicePdfUrl} />
						)}
					</Stack>
				)}
				empty={<EmptyState icon="tag" title={t('empty.title')} message={t('empty.message')} />}
			/>
		</ConsoleScreen>
	);
}
