import type { Tone } from '@tallyseal/theme';
import type { ReactElement } from 'react';

/** Decorative: the text beside it gives the number. */
export function Bar({ fraction, tone }: { fraction: number; tone: Tone }): ReactElement {
	return (
		<div className="bar" data-tone={tone} aria-hidden>
			<span style={{ width: `${fraction * 100}%` }} />
		</div>
	);
}
