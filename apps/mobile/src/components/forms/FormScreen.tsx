import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Button, type ButtonProps } from '../controls/Button';
import { Screen, type ScreenLayoutProps } from '../layout/Screen';
import { FormError } from './server-errors';

interface FormScreenProps<Values extends FieldValues> extends Omit<ScreenLayoutProps, 'footer'> {
	control: Control<Values>;
	submitButton: ButtonProps;
}

/** A screen whose footer holds the submit button of a form, under the form's general error. */
export function FormScreen<Values extends FieldValues>({
	control,
	submitButton,
	...screen
}: FormScreenProps<Values>): ReactElement {
	const { isSubmitting } = useFormState({ control });
	return (
		<Screen
			{...screen}
			footer={
				<>
					<FormError control={control} />
					<Button {...submitButton} busy={isSubmitting} />
				</>
			}
		/>
	);
}
