import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADII, SIZES } from '../../theme';
import { useSurfaceColor } from '../basics/header-surface';
import { Icon } from '../basics/Icon';
import type { IconName } from '../basics/icons';
import { Touchable } from './Touchable';

interface IconButtonProps {
	icon: IconName;
	/** What the screen reader says. */
	label: string;
	onPress: () => unknown;
	color?: ColorName;
	/** Draws a circle behind the icon. */
	filled?: boolean;
	disabled?: boolean;
}

export function IconButton({
	icon,
	label,
	onPress,
	color = 'text',
	filled,
	disabled,
}: IconButtonProps): ReactElement {
	const backgroundColor = useSurfaceColor('inset');
	return (
		<Touchable
			aria-label={label}
			disabled={disabled}
			onPress={() => onPress()}
			style={[styles.button, filled && { backgroundColor }, disabled && styles.disabled]}
		>
			<Icon name={icon} size={17} color={color} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		width: SIZES.touchTarget,
		height: SIZES.touchTarget,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: RADII.full,
	},
	disabled: { opacity: 0.35 },
});
