import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Note, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { OfficeResults } from '../results/OfficeResults';

export function RecountedTotalsScreen({ route }: ScreenProps<'RecountedTotals'>): ReactElement {
	const { electionTitle, summary } = route.params;
	const { t } = useTranslation('verification');
	return (
		<Screen title={t('totals.title')} subtitle={electionTitle} offlineNotice={false}>
			<OfficeResults offices={summary.offices} isQuorumMissed={summary.isQuorumMissed} />
			<Note icon="users">{summary.turnoutText}</Note>
		</Screen>
	);
}
