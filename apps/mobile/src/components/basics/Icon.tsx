import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../../theme';
import { useSurfaceColor } from './header-surface';
import { type IconName, ICONS } from './icons';

interface IconProps {
	name: IconName;
	size?: number;
	color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 16, color = 'textSecondary' }: IconProps): ReactElement {
	const fill = useSurfaceColor(color);
	const [width, height, , , path] = ICONS[name].icon;
	// Some glyphs extend 32 units past their nominal box.
	const viewBox = `-32 -32 ${width + 64} ${height + 64}`;
	const boxSize = Math.round(size * 1.125);
	return (
		<View aria-hidden>
			<Svg width={boxSize} height={boxSize} viewBox={viewBox}>
				<Path d={String(path)} fill={fill} />
			</Svg>
		</View>
	);
}
