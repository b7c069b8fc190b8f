import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useAppTheme } from '../../theme';
import { ListRowContent, type ListRowProps } from '../layout/ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'error'> {
	value: boolean;
	onChange: (value: boolean) => void;
	disabled?: boolean;
}

/** The whole row is the switch, which makes it one touch target and one screen reader stop. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
	const { colors } = useAppTheme();
	return (
		<Touchable
			role="switch"
			aria-checked={value}
			disabled={disabled}
			onPress={() => onChange(!value)}
			style={disabled && styles.disabled}
		>
			<ListRowContent
				{...row}
				trailing={
					<View
						style={[
							styles.track,
							value && styles.checkedTrack,
							{ backgroundColor: value ? colors.primary : colors.outline },
						]}
					>
						<View style={[styles.thumb, { backgroundColor: colors.onPrimary }]} />
					</View>
				}
			/>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	track: { width: 48, padding: 3, borderRadius: RADII.full },
	checkedTrack: { alignItems: 'flex-end' },
	thumb: { width: 22, height: 22, borderRadius: RADII.full },
	disabled: { opacity: 0.5 },
});
