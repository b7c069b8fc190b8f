import type { TonedText } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { Badge } from '../../components';

export function OutcomeBadge({ tone, text }: TonedText): ReactElement {
	return <Badge label={text} tone={tone} icon={tone === 'success' ? 'check' : undefined} />;
}
