import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, RADII, SIZES, SPACING, useAppTheme } from '../../theme';
import { useIsOnHeader } from '../basics/header-surface';
import { Icon } from '../basics/Icon';
import type { IconName } from '../basics/icons';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

export type ButtonVariant =
	'primary' | 'outline' | 'tonal' | 'neutral' | 'text' | 'danger' | 'dangerText';

interface ButtonColors {
	label: ColorName;
	fill?: ColorName;
	border?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
	primary: { label: 'onPrimary', fill: 'primary' },
	outline: { label: 'primary', fill: 'card', border: 'primary' },
	tonal: { label: 'primary', fill: 'primaryTint' },
	neutral: { label: 'text', fill: 'inset' },
	text: { label: 'primary' },
	danger: { label: 'onPrimary', fill: 'error' },
	dangerText: { label: 'error' },
};

function getButtonColors(variant: ButtonVariant, isOnHeader: boolean): ButtonColors {
	if (!isOnHeader) {
		return VARIANT_COLORS[variant];
	}
	return variant === 'primary'
		? { label: 'header', fill: 'headerControl' }
		: { label: 'onHeader', fill: 'headerInset' };
}

export interface ButtonProps {
	label: string;
	onPress: () => unknown;
	variant?: ButtonVariant;
	/** 44 high with a smaller label, for cards and the header. */
	compact?: boolean;
	icon?: IconName;
	trailingIcon?: IconName;
	/** Shows a spinner and ignores presses. */
	busy?: boolean;
	disabled?: boolean;
	/** For a label that is ambiguous out of context, such as "Approve" in a list. */
	'aria-label'?: string;
	style?: StyleProp<ViewStyle>;
	testID?: string;
}

export function Button({
	label,
	onPress,
	variant = 'primary',
	compact,
	icon,
	trailingIcon,
	busy = false,
	disabled = false,
	style,
	...props
}: ButtonProps): ReactElement {
	const { colors } = useAppTheme();
	const isOnHeader = useIsOnHeader();
	const isCompact = compact ?? isOnHeader;
	const { label: labelColor, fill, border } = getButtonColors(variant, isOnHeader);
	const iconSize = isCompact ? 14 : 16;
	return (
		<Touchable
			aria-label={label}
			{...props}
			aria-busy={busy}
			disabled={disabled || busy}
			onPress={() => onPress()}
			style={[
				styles.button,
				isCompact && styles.compact,
				fill && { backgroundColor: colors[fill] },
				border && { borderWidth: 1.5, borderColor: colors[border] },
				disabled && styles.disabled,
				style,
			]}
		>
			{busy ? (
				<ActivityIndicator aria-hidden size="small" color={colors[labelColor]} />
			) : (
				icon && <Icon name={icon} size={iconSize} color={labelColor} />
			)}
			<Text
				variant={isCompact ? 'label' : 'rowTitle'}
				color={labelColor}
				align="center"
				style={styles.label}
			>
				{label}
			</Text>
			{trailingIcon && <Icon name={trailingIcon} size={12} color={labelColor} />}
		</Touchable>
	);
}

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
	return (
		<View style={styles.row}>
			{Children.map(children, (child) => child && <View style={styles.rowItem}>{child}</View>)}
		</View>
	);
}

const styles = StyleSheet.create({
	button: {
		minHeight: SIZES.control,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.sm,
		paddingHorizontal: 20,
		paddingVertical: SPACING.sm,
		borderRadius: RADII.header,
	},
	compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
	disabled: { opacity: 0.45 },
	label: { flexShrink: 1 },
	row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
	rowItem: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
