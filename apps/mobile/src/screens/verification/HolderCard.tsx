import type { CertificateHolder } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components';
import { OptionAvatar } from '../results/OptionAvatar';
import { OutcomeBadge } from '../results/OutcomeBadge';

export function HolderCard({ holder }: { holder: CertificateHolder }): ReactElement {
	const { t } = useTranslation('results');
	return (
		<RowGroup testID="certificate-holder">
			<ListRow
				leading={<OptionAvatar option={holder} size={56} />}
				title={holder.name}
				subtitle={`${holder.officeTitle} · ${t('office.votes', { count: holder.votes })}`}
				trailing={holder.badge && <OutcomeBadge {...holder.badge} />}
			/>
		</RowGroup>
	);
}
