import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import type { ReactElement } from 'react';

/** A decorative icon in the colour and size of the surrounding text. */
export function Icon({ icon }: { icon: IconDefinition }): ReactElement {
	const [width, height, , , path] = icon.icon;
	return (
		<svg className="icon" viewBox={`0 0 ${width} ${height}`} aria-hidden>
			<path d={String(path)} />
		</svg>
	);
}
