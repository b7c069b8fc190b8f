import {
	COLORS,
	SEAL_ROSETTE_PATH,
	SEAL_SYMBOL_PATHS,
	SEAL_VIEW_BOX,
	type SealSymbol,
} from '@tallyseal/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { type Tone, TONE_COLORS, useAppTheme } from '../../theme';
import { useIsOnHeader } from './header-surface';

const HALO_SCALES = [1, 0.78];
const SEAL_SCALE_INSIDE_HALO = 0.57;

interface SealMarkProps {
	symbol?: SealSymbol;
	tone?: Tone;
	/** The outer size, halo included. */
	size?: number;
	halo?: boolean;
}

function scaleAroundCentre(scale: number): string {
	const offset = 32 * (1 - scale);
	return `translate(${offset} ${offset}) scale(${scale})`;
}

/** The logo's rosette. On the header it is white, with the symbol in the tone's colour. */
export function SealMark({
	symbol = 'check',
	tone = 'primary',
	size = 64,
	halo,
}: SealMarkProps): ReactElement {
	const { colors } = useAppTheme();
	const isOnHeader = useIsOnHeader();
	const { foreground } = TONE_COLORS[tone];
	const rosetteColor = isOnHeader ? colors.onHeader : colors[foreground];
	const symbolColor = isOnHeader ? COLORS.light[foreground] : colors.onPrimary;
	return (
		<View aria-hidden>
			<Svg width={size} height={size} viewBox={SEAL_VIEW_BOX}>
				{halo &&
					HALO_SCALES.map((scale) => (
						<Path
							key={scale}
							d={SEAL_ROSETTE_PATH}
							fill={rosetteColor}
							opacity={0.1}
							transform={scaleAroundCentre(scale)}
						/>
					))}
				<G transform={scaleAroundCentre(halo ? SEAL_SCALE_INSIDE_HALO : 1)}>
					<Path d={SEAL_ROSETTE_PATH} fill={rosetteColor} />
					{SEAL_SYMBOL_PATHS[symbol].map(({ d, strokeWidth }) => (
						<Path
							key={d}
							d={d}
							fill={strokeWidth ? 'none' : symbolColor}
							stroke={strokeWidth ? symbolColor : 'none'}
							strokeWidth={strokeWidth}
							strokeLinecap="round"
							strokeLinejoin="round"
						/>
					))}
				</G>
			</Svg>
		</View>
	);
}
