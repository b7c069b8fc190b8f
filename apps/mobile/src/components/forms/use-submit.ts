import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useServerErrors } from './server-errors';

/** Returns the submit handler of `form`. If `action` rejects, the error appears in the form. */
export function useSubmit<Values extends FieldValues>(
	form: UseFormReturn<Values>,
	action: (values: Values) => Promise<unknown>,
	fieldsByCode?: Parameters<typeof useServerErrors<Values>>[1],
): () => void {
	const showErrors = useServerErrors(form, fieldsByCode);
	return () => void form.handleSubmit((values) => action(values).catch(showErrors))();
}
