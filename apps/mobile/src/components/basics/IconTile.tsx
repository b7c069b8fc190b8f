import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, type Tone, TONE_COLORS, useAppTheme } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';

interface IconTileProps {
	icon: IconName;
	tone?: Tone;
	size?: number;
	round?: boolean;
}

export function IconTile({
	icon,
	tone = 'primary',
	size = 36,
	round,
}: IconTileProps): ReactElement {
	const { colors } = useAppTheme();
	const { foreground, tint } = TONE_COLORS[tone];
	return (
		<View
			style={[
				styles.tile,
				{
					width: size,
					height: size,
					backgroundColor: colors[tint],
					borderRadius: round ? RADII.full : RADII.inset + 2,
				},
			]}
		>
			<Icon name={icon} size={size * 0.44} color={foreground} />
		</View>
	);
}

/** The number of a step in a list of instructions. */
export function StepNumber({ value }: { value: number }): ReactElement {
	const { colors } = useAppTheme();
	return (
		<View style={[styles.tile, styles.stepNumber, { backgroundColor: colors.primaryTint }]}>
			<Text variant="label" color="primary" maxFontSizeMultiplier={1.4}>
				{value}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	tile: { alignItems: 'center', justifyContent: 'center' },
	stepNumber: { minWidth: 28, minHeight: 28, borderRadius: RADII.full },
});
