import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, SIZES, SPACING } from '../../theme';
import { Icon } from '../basics/Icon';
import type { IconName } from '../basics/icons';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

interface LinkButtonProps {
	label: string;
	onPress: () => unknown;
	icon?: IconName;
	trailingIcon?: IconName;
	color?: ColorName;
	'aria-label'?: string;
	'aria-expanded'?: boolean;
}

/** An inline action that is laid out at the height of one text line and has a full-size touch target. */
export function LinkButton({
	label,
	onPress,
	icon,
	trailingIcon,
	color = 'primary',
	...props
}: LinkButtonProps): ReactElement {
	return (
		<Touchable {...props} onPress={() => onPress()} style={styles.link}>
			{icon && <Icon name={icon} size={13} color={color} />}
			<Text variant="label" color={color} style={styles.label}>
				{label}
			</Text>
			{trailingIcon && <Icon name={trailingIcon} size={11} color={color} />}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	link: {
		minHeight: SIZES.touchTarget,
		minWidth: SIZES.touchTarget,
		marginVertical: -SPACING.md,
		marginHorizontal: -SPACING.sm,
		paddingHorizontal: SPACING.sm,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 6,
	},
	label: { flexShrink: 1 },
});
