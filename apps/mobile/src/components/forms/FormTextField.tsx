import type { ReactElement } from 'react';
import {
	type FieldPath,
	type FieldValues,
	useController,
	type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues> = Pick<
	UseControllerProps<Values, FieldPath<Values>>,
	'control' | 'name' | 'rules'
> &
	Omit<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'ref'>;

/** A `TextField` bound to react-hook-form. A rule without a message gets a generic one. */
export function FormTextField<Values extends FieldValues>({
	control,
	name,
	rules,
	onBlur,
	...props
}: FormTextFieldProps<Values>): ReactElement {
	const { t } = useTranslation();
	const {
		field: { ref, value, onChange, onBlur: markTouched },
		fieldState: { error },
	} = useController({ control, name, rules });
	return (
		<TextField
			{...props}
			ref={ref}
			value={value ?? ''}
			onChangeText={onChange}
			onBlur={(event) => {
				markTouched();
				onBlur?.(event);
			}}
			error={
				error && (error.message || t(error.type === 'required' ? 'form.required' : 'form.invalid'))
			}
		/>
	);
}
