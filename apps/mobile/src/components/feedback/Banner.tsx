import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone, TONE_COLORS, useAppTheme } from '../../theme';
import { useAnnouncement } from '../basics/accessibility';
import type { IconName } from '../basics/icons';
import { LineIcon } from '../basics/LineIcon';
import { Text } from '../basics/Text';
import { LinkButton } from '../controls/LinkButton';

const TONE_ICONS: Record<Tone, IconName> = {
	neutral: 'circle-info',
	primary: 'circle-info',
	success: 'circle-check',
	warning: 'circle-exclamation',
	error: 'triangle-exclamation',
};

interface BannerProps {
	/** The error tone is announced to the screen reader. */
	tone?: Tone;
	icon?: IconName;
	title?: string;
	message?: ReactNode;
	action?: { label: string; onPress: () => unknown };
	/** Adds a border, for a banner that calls for action. */
	outlined?: boolean;
}

export function Banner({
	tone = 'primary',
	icon = TONE_ICONS[tone],
	title,
	message,
	action,
	outlined,
}: BannerProps): ReactElement {
	const { colors } = useAppTheme();
	const { foreground, tint } = TONE_COLORS[tone];
	const isError = tone === 'error';
	useAnnouncement(
		isError ? [title, message].filter((part) => typeof part === 'string').join('. ') : undefined,
	);
	return (
		<View
			role={isError ? 'alert' : undefined}
			style={[
				styles.banner,
				{ backgroundColor: colors[tint], borderColor: colors[foreground] },
				outlined && styles.outlined,
			]}
		>
			<LineIcon name={icon} size={15} color={foreground} />
			<View style={styles.content}>
				<View style={styles.texts}>
					{title ? (
						<Text variant="label" color={outlined ? 'text' : foreground}>
							{title}
						</Text>
					) : null}
					{message ? (
						<Text variant="supporting" color={tone === 'neutral' ? 'textSecondary' : 'text'}>
							{message}
						</Text>
					) : null}
				</View>
				{action && <LinkButton {...action} color={tone === 'neutral' ? 'primary' : foreground} />}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	banner: { flexDirection: 'row', gap: 10, padding: SPACING.md, borderRadius: RADII.inset },
	outlined: { borderWidth: 1, borderRadius: RADII.card, paddingHorizontal: SPACING.lg },
	content: {
		flex: 1,
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		gap: SPACING.sm,
	},
	texts: { flexGrow: 1, flexShrink: 1, flexBasis: '65%', gap: 2 },
});
