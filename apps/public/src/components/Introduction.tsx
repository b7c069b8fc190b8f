import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import type { Tone } from '@tallyseal/theme';
import type { ReactElement } from 'react';
import { Icon } from './Icon';

interface IntroductionProps {
	icon: IconDefinition;
	tone?: Tone;
	title?: string;
	message: string;
}

/** The icon and sentence at the top of a card. */
export function Introduction({
	icon,
	tone = 'primary',
	title,
	message,
}: IntroductionProps): ReactElement {
	return (
		<div className="introduction" data-tone={tone}>
			<span className="icon-disc">
				<Icon icon={icon} />
			</span>
			<div>
				{title && <h2>{title}</h2>}
				<p>{message}</p>
			</div>
		</div>
	);
}
