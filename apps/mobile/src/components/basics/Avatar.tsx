import { getInitials } from '@tallyseal/theme';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { RADII, type Tone, TONE_COLORS, useAppTheme } from '../../theme';
import { Text } from './Text';

interface AvatarProps {
	name: string;
	photoUri?: string | null;
	size?: number;
	tone?: Tone;
}

/** Draws the photo over the initials, so the initials remain if the photo fails to load. */
export function Avatar({ name, photoUri, size = 44, tone = 'primary' }: AvatarProps): ReactElement {
	const { colors } = useAppTheme();
	const { foreground, tint } = TONE_COLORS[tone];
	const fontSize = Math.max(12, Math.round(size * 0.32));
	return (
		<View
			aria-hidden
			style={[styles.avatar, { width: size, height: size, backgroundColor: colors[tint] }]}
		>
			<Text
				variant="label"
				color={foreground}
				allowFontScaling={false}
				style={{ fontSize, lineHeight: fontSize * 1.25 }}
			>
				{getInitials(name)}
			</Text>
			{photoUri ? (
				<Image
					source={{ uri: photoUri }}
					resizeMethod="resize"
					accessibilityIgnoresInvertColors
					style={StyleSheet.absoluteFill}
				/>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	avatar: {
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: RADII.full,
		overflow: 'hidden',
	},
});
