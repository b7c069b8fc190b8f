import { getErrorMessage } from '@tallyseal/i18n';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives the text of a request or field error in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
	const { i18n } = useTranslation();
	return useCallback((error) => getErrorMessage(i18n, error), [i18n]);
}
