import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { RADII, SPACING, type Tone, TONE_COLORS, useAppTheme } from '../../theme';
import { useSurfaceColor } from '../basics/header-surface';
import { Touchable } from '../controls/Touchable';

interface CardProps extends Pick<ViewProps, 'role' | 'aria-label' | 'testID'> {
	children: ReactNode;
	/** Colours the border. */
	tone?: Tone;
	/** Also fills the card with the tint of `tone`. */
	tinted?: boolean;
	onPress?: () => unknown;
	style?: StyleProp<ViewStyle>;
}

export function Card({ tone, tinted, onPress, style, ...props }: CardProps): ReactElement {
	const { colors } = useAppTheme();
	const toneColors = tone && TONE_COLORS[tone];
	const cardStyle = [
		styles.card,
		{
			borderColor: colors[toneColors?.foreground ?? 'cardBorder'],
			backgroundColor: colors[tinted && toneColors ? toneColors.tint : 'card'],
		},
		style,
	];
	return onPress ? (
		<Touchable {...props} onPress={() => onPress()} style={cardStyle} />
	) : (
		<View {...props} style={cardStyle} />
	);
}

export function Divider(): ReactElement {
	const { colors } = useAppTheme();
	return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

/** A card of rows with a divider between each two children. */
export function RowGroup({ children, style, ...props }: Omit<CardProps, 'onPress'>): ReactElement {
	return (
		<Card {...props} style={[styles.rowGroup, style]}>
			{Children.toArray(children).map((child, index) => (
				<Fragment key={isValidElement(child) ? child.key : index}>
					{index > 0 && <Divider />}
					{child}
				</Fragment>
			))}
		</Card>
	);
}

/** A grey panel inside a card, or a darker one on the header. */
export function Inset({ style, ...props }: ViewProps): ReactElement {
	const backgroundColor = useSurfaceColor('inset');
	return <View {...props} style={[styles.inset, { backgroundColor }, style]} />;
}

const styles = StyleSheet.create({
	card: { padding: SPACING.lg, gap: SPACING.md, borderWidth: 1, borderRadius: RADII.card },
	rowGroup: { paddingVertical: 0, gap: 0 },
	divider: { height: 1 },
	inset: { padding: SPACING.md, gap: SPACING.xs, borderRadius: RADII.inset },
});
