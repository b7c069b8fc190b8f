import { useGetPlanQuery } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useIsOrganiser } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';

/** Announces a pending offer to an organiser; renders nothing otherwise. */
export function OfferBanner(): ReactElement | null {
	const { t } = useTranslation('billing');
	const navigation = useRootNavigation();
	const isOrganiser = useIsOrganiser();
	const { data: plan } = useGetPlanQuery(undefined, { skip: !isOrganiser });
	if (!plan?.pendingOfferCount) {
		return null;
	}
	return (
		<Banner
			outlined
			tone="primary"
			icon="tag"
			title={t('banner.title', { count: plan.pendingOfferCount })}
			action={{
				label: t('banner.action'),
				onPress: () => navigation.navigate('Console', { screen: 'Billing' }),
			}}
		/>
	);
}
