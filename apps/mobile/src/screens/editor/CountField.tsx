import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../components';

interface CountFieldProps extends Pick<TextFieldProps, 'label' | 'hint' | 'error'> {
	/** 0 shows as an empty field. */
	value: number;
	max: number;
	onChange: (value: number) => void;
}

export function CountField({ value, max, onChange, ...props }: CountFieldProps): ReactElement {
	return (
		<TextField
			{...props}
			kind="number"
			value={value === 0 ? '' : String(value)}
			onChangeText={(text) => {
				const count = Number(text.replace(/\D/g, ''));
				onChange(count <= max ? count : value);
			}}
		/>
	);
}
