import { faCheck } from '@fortawesome/free-solid-svg-icons';
import type { Tone } from '@tallyseal/theme';
import type { ReactElement } from 'react';
import { Icon } from './Icon';

export function Badge({ tone, text }: { tone: Tone; text: string }): ReactElement {
	return (
		<span className="badge" data-tone={tone}>
			{tone === 'success' && <Icon icon={faCheck} />}
			{text}
		</span>
	);
}
