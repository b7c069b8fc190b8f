import { useGetPlanQuery } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useAppSelector } from '../../store';
import { selectRole } from '../../store/session-slice';

/** Announces a pending offer to an organiser; renders nothing otherwise. */
export function OfferBanner(): ReactElement | null {
	const { t } = useTranslation('billing');
	const navigation = useRootNavigation();
	const role = useAppSelector(selectRole);
	const { data: plan } = useGetPlanQuery(undefined, { skip: role !== 'organiser' });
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
