import { isRequestError, type RequestError } from '@tallyseal/api';
import type { ReactElement } from 'react';
import {
	type Control,
	type FieldPath,
	type FieldValues,
	get,
	useFormState,
	type UseFormReturn,
} from 'react-hook-form';

import { useErrorMessage } from '../../hooks';
import { Banner } from '../feedback/Banner';

type FieldsByCode<Values extends FieldValues> = Partial<
	Record<RequestError['code'], FieldPath<Values>>
>;

function listFieldErrors(
	error: unknown,
	fieldsByCode: Partial<Record<string, string>>,
): [path: string, error: unknown][] {
	if (!isRequestError(error)) {
		return [];
	}
	const path = fieldsByCode[error.code];
	return path === undefined ? Object.entries(error.params.fields ?? {}) : [[path, error]];
}

/**
 * Returns a function that shows a failed request in `form`. The fields of an `invalid_input` error
 * and the codes in `fieldsByCode` appear beside their inputs; anything else appears in `FormError`.
 */
export function useServerErrors<Values extends FieldValues>(
	form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
	fieldsByCode: FieldsByCode<Values> = {},
): (error: unknown) => void {
	const getErrorMessage = useErrorMessage();
	return (error) => {
		const fieldErrors = listFieldErrors(error, fieldsByCode);
		const displayableErrors = fieldErrors.filter(
			([path]) => get(form.getValues(), path) !== undefined,
		);
		displayableErrors.forEach(([path, fieldError], index) =>
			form.setError(
				path as FieldPath<Values>,
				{ type: 'server', message: getErrorMessage(fieldError) },
				{ shouldFocus: index === 0 },
			),
		);
		if (displayableErrors.length === 0 || displayableErrors.length < fieldErrors.length) {
			form.setError('root.server', { type: 'server', message: getErrorMessage(error) });
		}
	};
}

/** Shows the error of a form that belongs to no field. */
export function FormError<Values extends FieldValues>({
	control,
}: {
	control: Control<Values>;
}): ReactElement | null {
	const message = useFormState({ control }).errors.root?.server?.message;
	return message ? <Banner tone="error" message={message} /> : null;
}
