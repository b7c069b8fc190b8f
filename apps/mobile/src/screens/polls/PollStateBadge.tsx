import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';

export function PollStateBadge({ isOpen }: { isOpen: boolean }): ReactElement {
	const { t } = useTranslation('polls');
	return isOpen ? <Badge label={t('open')} tone="success" dot /> : <Badge label={t('closed')} />;
}
