import type { RegistrationFormField } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, SelectField } from '../../components';

export interface RegistrationValues {
	name: string;
	email: string;
	/** By field id. */
	answers: Record<string, string>;
}

interface AnswerFieldProps {
	control: Control<RegistrationValues>;
	field: RegistrationFormField;
}

/** The input for one of the organiser's fields. Only the server matches its pattern. */
export function AnswerField({ control, field }: AnswerFieldProps): ReactElement {
	const { t } = useTranslation('registration');
	const name = `answers.${field.id}` as const;
	const label = field.required ? field.label : t('register.optionalField', { label: field.label });
	if (field.type !== 'choice') {
		return (
			<FormTextField
				control={control}
				name={name}
				rules={{ required: field.required }}
				label={label}
				autoCorrect={false}
				inputMode={field.type === 'number' ? 'decimal' : 'text'}
			/>
		);
	}
	const options = field.choices.map((choice) => ({ value: choice, label: choice }));
	const noAnswer = { value: '', label: t('register.noAnswer') };
	return (
		<Controller
			control={control}
			name={name}
			rules={{ required: field.required && t('register.choiceRequired') }}
			render={({ field: { value, onChange }, fieldState }) => (
				<SelectField
					label={label}
					options={field.required ? options : [...options, noAnswer]}
					value={value || null}
					onChange={onChange}
					error={fieldState.error?.message}
				/>
			)}
		/>
	);
}
