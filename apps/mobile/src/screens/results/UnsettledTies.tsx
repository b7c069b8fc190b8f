import type { OfficeResult } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useIsOrganiser } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';

interface UnsettledTiesProps {
	electionId: string;
	offices: OfficeResult[];
}

/** One banner for each tie; only an organiser can settle it. */
export function UnsettledTies({ electionId, offices }: UnsettledTiesProps): ReactElement {
	const { t } = useTranslation('results');
	const navigation = useRootNavigation();
	const isOrganiser = useIsOrganiser();
	const tiedOffices = offices.filter(({ unsettledSeatCount }) => unsettledSeatCount > 0);
	return (
		<>
			{tiedOffices.map(({ officeId, title }) => (
				<Banner
					key={officeId}
					outlined
					tone="warning"
					icon="scale-balanced"
					title={t('tie.unsettled', { office: title })}
					action={
						isOrganiser
							? {
									label: t('tie.title'),
									onPress: () => navigation.navigate('SettleTie', { electionId, officeId }),
								}
							: undefined
					}
				/>
			))}
		</>
	);
}
