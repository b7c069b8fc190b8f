import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '../../theme';

interface StackProps extends ViewProps {
	gap?: keyof typeof SPACING | 'none';
	align?: ViewStyle['alignItems'];
	/** Takes the remaining space in its parent. */
	fill?: boolean;
}

/** Lays its children out vertically. */
export function Stack({ gap = 'md', align, fill, style, ...props }: StackProps): ReactElement {
	return (
		<View
			{...props}
			style={[
				{ gap: gap === 'none' ? 0 : SPACING[gap], alignItems: align },
				fill && styles.fill,
				style,
			]}
		/>
	);
}

interface RowProps extends StackProps {
	/** Pushes the first and last child to opposite ends. */
	spread?: boolean;
	wrap?: boolean;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({
	gap = 'sm',
	align = 'center',
	spread,
	wrap,
	style,
	...props
}: RowProps): ReactElement {
	return (
		<Stack
			{...props}
			gap={gap}
			align={align}
			style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
		/>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	row: { flexDirection: 'row' },
	spread: { justifyContent: 'space-between' },
	wrap: { flexWrap: 'wrap' },
});
