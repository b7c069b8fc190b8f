import type { PlanView } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, RowGroup, Section } from '../../components';
import { useFormat } from '../../hooks';

export function PlanSection({ plan }: { plan: PlanView }): ReactElement {
	const { t } = useTranslation('billing');
	const { formatDate, formatNumber } = useFormat();
	return (
		<Section title={t('plan.title')}>
			<RowGroup>
				{plan.offer?.decidedAt ? (
					<ListRow
						icon="building"
						iconTone="neutral"
						title={plan.offer.planName}
						subtitle={t('plan.since', { date: formatDate(plan.offer.decidedAt, 'date') })}
						trailing={<Badge label={t('plan.active')} tone="success" dot />}
					/>
				) : (
					<ListRow
						icon="building"
						iconTone="neutral"
						title={t('plan.none')}
						subtitle={t('plan.noneHint')}
					/>
				)}
				<ListRow
					icon="check-to-slot"
					iconTone="neutral"
					title={t('plan.elections')}
					value={formatNumber(plan.electionCount)}
				/>
				<ListRow
					icon="users"
					iconTone="neutral"
					title={t('plan.voters')}
					value={formatNumber(plan.voterCount)}
				/>
			</RowGroup>
		</Section>
	);
}
