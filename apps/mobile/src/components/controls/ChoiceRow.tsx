import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useAppTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { ListRowContent, type ListRowContentProps } from '../layout/ListRow';
import { Touchable } from './Touchable';

export type ChoiceRole = 'checkbox' | 'radio';

/** The box or circle alone, for a control that supplies the role and state. */
export function ChoiceMark({
	role,
	checked,
}: {
	role: ChoiceRole;
	checked: boolean;
}): ReactElement {
	const { colors } = useAppTheme();
	return (
		<View
			style={[
				styles.mark,
				{
					borderRadius: role === 'radio' ? RADII.full : 7,
					borderColor: checked ? colors.primary : colors.outline,
				},
				checked && { backgroundColor: colors.primary },
			]}
		>
			{checked && <Icon name="check" size={12} color="onPrimary" />}
		</View>
	);
}

interface ChoiceRowProps extends Omit<ListRowContentProps, 'trailing' | 'showsChevron'> {
	checked: boolean;
	disabled?: boolean;
}

function ChoiceRow({
	role,
	checked,
	disabled,
	onPress,
	...content
}: ChoiceRowProps & { role: ChoiceRole; onPress: () => void }): ReactElement {
	return (
		<Touchable
			role={role}
			aria-checked={checked}
			disabled={disabled}
			onPress={() => onPress()}
			style={disabled && styles.disabled}
		>
			<ListRowContent {...content} trailing={<ChoiceMark role={role} checked={checked} />} />
		</Touchable>
	);
}

export function CheckboxRow({
	onChange,
	...props
}: ChoiceRowProps & { onChange: (checked: boolean) => void }): ReactElement {
	return <ChoiceRow {...props} role="checkbox" onPress={() => onChange(!props.checked)} />;
}

export function RadioRow({
	onSelect,
	...props
}: ChoiceRowProps & { onSelect: () => void }): ReactElement {
	return <ChoiceRow {...props} role="radio" onPress={onSelect} />;
}

const styles = StyleSheet.create({
	mark: { width: 24, height: 24, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
	disabled: { opacity: 0.5 },
});
