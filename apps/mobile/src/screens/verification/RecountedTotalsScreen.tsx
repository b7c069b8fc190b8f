import { describeRecord, useLocalizer } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { Note, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { OfficeResults } from '../results/OfficeResults';

export function RecountedTotalsScreen({ route }: ScreenProps<'RecountedTotals'>): ReactElement {
	const { record } = route.params;
	const localizer = useLocalizer();
	const { offices, isQuorumMissed, turnoutText } = describeRecord(record, localizer);
	return (
		<Screen
			title={localizer.t('verification:totals.title')}
			subtitle={record.configuration.title}
			offlineNotice={false}
		>
			<Note icon="users">{turnoutText}</Note>
			<OfficeResults offices={offices} isQuorumMissed={isQuorumMissed} />
		</Screen>
	);
}
