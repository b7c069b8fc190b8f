import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone, TONE_COLORS, useAppTheme } from '../../theme';
import { useIsOnHeader } from './header-surface';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;
const HEADER_BADGE_COLORS = { foreground: 'header', tint: 'headerControl' } as const;

interface BadgeProps {
	label: string;
	tone?: Tone;
	icon?: IconName;
	/** Marks a live state, such as an open election. */
	dot?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, dot }: BadgeProps): ReactElement {
	const { colors } = useAppTheme();
	const isOnHeader = useIsOnHeader();
	const { foreground, tint } =
		isOnHeader && (tone === 'neutral' || tone === 'primary')
			? HEADER_BADGE_COLORS
			: TONE_COLORS[tone];
	return (
		<View style={[styles.badge, { backgroundColor: colors[tint] }]}>
			{dot && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
			{icon && <Icon name={icon} size={11} color={foreground} />}
			<Text variant="badge" color={foreground} style={styles.label}>
				{label}
			</Text>
		</View>
	);
}

/** A red count of things that need attention. */
export function CountBadge({ count }: { count: number | string }): ReactElement {
	const { colors } = useAppTheme();
	return (
		<View style={[styles.count, { backgroundColor: colors.error }]}>
			<Text variant="badge" color="onPrimary" maxFontSizeMultiplier={1.3}>
				{Number(count) > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.xs + 1,
		paddingHorizontal: 10,
		paddingVertical: SPACING.xs,
		borderRadius: RADII.card,
		maxWidth: '100%',
	},
	label: { flexShrink: 1 },
	dot: { width: 7, height: 7, borderRadius: RADII.full },
	count: {
		minWidth: 20,
		minHeight: 20,
		paddingHorizontal: 5,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: RADII.full,
	},
});
