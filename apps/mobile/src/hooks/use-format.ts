import { createFormatter, type Formatter } from '@tallyseal/i18n';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from './use-language';

export function useFormat(): Formatter {
	const { i18n } = useTranslation();
	const language = useLanguage();
	return useMemo(() => createFormatter(i18n, language), [i18n, language]);
}
