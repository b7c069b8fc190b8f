import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { Icon } from '../basics/Icon';
import type { IconName } from '../basics/icons';
import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';
import { Field, type FieldProps, InputFrame } from './Field';

export interface PickerFieldProps extends FieldProps {
	value?: string;
	placeholder?: string;
	/** Replaces the trailing chevron with a leading icon. */
	icon?: IconName;
	disabled?: boolean;
	onPress: () => void;
}

/** Looks like an input and opens a picker, such as the date picker. */
export function PickerField({
	value,
	placeholder,
	icon,
	disabled,
	onPress,
	...field
}: PickerFieldProps): ReactElement {
	const text = value || placeholder;
	return (
		<Field {...field}>
			<Touchable
				aria-label={text ? `${field.label}, ${text}` : field.label}
				disabled={disabled}
				onPress={() => onPress()}
			>
				<InputFrame isInvalid={Boolean(field.error)} isDisabled={disabled}>
					{icon && <Icon name={icon} size={14} />}
					<Text color={value ? 'text' : 'textSecondary'} style={styles.value}>
						{text}
					</Text>
					{!icon && <Icon name="chevron-down" size={13} />}
				</InputFrame>
			</Touchable>
		</Field>
	);
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: SPACING.sm } });
