import {
	SEAL_ROSETTE_PATH,
	SEAL_SYMBOL_PATHS,
	SEAL_VIEW_BOX,
	type SealSymbol,
} from '@tallyseal/theme';
import type { ReactElement } from 'react';

export function Seal({ symbol }: { symbol: SealSymbol }): ReactElement {
	return (
		<svg className="seal" viewBox={SEAL_VIEW_BOX} aria-hidden>
			<path d={SEAL_ROSETTE_PATH} />
			{SEAL_SYMBOL_PATHS[symbol].map(({ d, strokeWidth }) => (
				<path
					key={d}
					d={d}
					strokeWidth={strokeWidth}
					className={strokeWidth ? 'seal-stroke' : 'seal-fill'}
				/>
			))}
		</svg>
	);
}
