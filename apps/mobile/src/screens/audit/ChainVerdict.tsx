import type { ChainVerification } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VerdictCard } from '../../components';

export function ChainVerdict({ head, fault }: ChainVerification): ReactElement {
	const { t } = useTranslation('audit');
	const count = head?.seq ?? 0;
	if (fault === null) {
		return (
			<VerdictCard
				compact
				tone="success"
				title={t('verdict.intact')}
				message={t('verdict.intactCount', { count })}
			/>
		);
	}
	// A rewritten chain is self-consistent, so the entries before the fault prove nothing.
	const showsIntactCount = count > 0 && fault.kind !== 'history_rewritten';
	const sentences = [
		t(`faults.${fault.kind}`),
		...(showsIntactCount ? [t('verdict.intactBefore', { count })] : []),
	];
	return (
		<VerdictCard
			compact
			tone="error"
			title={t('verdict.broken', { seq: fault.seq })}
			message={sentences.join(' ')}
		/>
	);
}
