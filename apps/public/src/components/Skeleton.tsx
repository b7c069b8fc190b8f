import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function Skeleton({ rowCount = 1 }: { rowCount?: number }): ReactElement {
	const { t } = useTranslation('web');
	return (
		<div className="stack" role="status" aria-label={t('loading')}>
			{Array.from({ length: rowCount }, (_, index) => (
				<div key={index} className="skeleton" />
			))}
		</div>
	);
}
