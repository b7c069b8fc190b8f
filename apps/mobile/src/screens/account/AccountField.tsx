import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components';

const MIN_PASSWORD_LENGTH = 12;

type FormTextFieldProps<Values extends FieldValues> = ComponentProps<typeof FormTextField<Values>>;

interface AccountFieldProps<Values extends FieldValues> extends Omit<
	FormTextFieldProps<Values>,
	'kind' | 'label' | 'rules'
> {
	kind: 'name' | 'email' | 'password' | 'newPassword';
	/** Replaces the usual label of `kind`. */
	label?: string;
}

/** A required field of an account's forms. */
export function AccountField<Values extends FieldValues>(
	props: AccountFieldProps<Values>,
): ReactElement {
	const { t } = useTranslation('account');
	const isNewPassword = props.kind === 'newPassword';
	return (
		<FormTextField
			hint={isNewPassword ? t('fields.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
			{...props}
			label={props.label ?? t(`fields.${props.kind}`)}
			rules={{ required: true }}
		/>
	);
}
