import { api, useGetPlanQuery } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner, Note, PagedList } from '../../components';
import { usePagedQuery } from '../../hooks';
import { ConsoleScreen } from '../account/ConsoleScreen';
import { OfferCard } from './OfferCard';
import { PlanSection } from './PlanSection';

export function BillingScreen(): ReactElement {
	const { t } = useTranslation('billing');
	const offers = usePagedQuery(api.endpoints.listOffers, {});
	const plan = useGetPlanQuery();
	const pendingOffers = offers.items.filter(({ status }) => status === 'pending');
	const decidedOffers = offers.items.filter(({ status }) => status !== 'pending');
	const showsPlanError = !plan.data && !plan.isFetching && !offers.error;
	return (
		<ConsoleScreen title={t('title')} body="list">
			<PagedList
				query={{
					...offers,
					items: decidedOffers,
					refetch: () => Promise.all([offers.refetch(), plan.refetch()]),
				}}
				appearance="cards"
				header={
					<>
						{pendingOffers.map((offer) => (
							<OfferCard key={offer.id} offer={offer} />
						))}
						{plan.data && <PlanSection plan={plan.data} />}
						{showsPlanError && <ErrorBanner error={plan.error} onRetry={plan.refetch} />}
					</>
				}
				getKey={(offer) => offer.id}
				getSectionTitle={() => t('earlierOffers')}
				renderItem={(offer) => <OfferCard offer={offer} />}
				empty={pendingOffers.length === 0 && <Note icon="tag">{t('noOffers')}</Note>}
			/>
		</ConsoleScreen>
	);
}
