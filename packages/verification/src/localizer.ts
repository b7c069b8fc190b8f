import { createFormatter, type Formatter, type Language } from '@tallyseal/i18n';
import type { i18n } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Translates and formats in one language. Keys carry their namespace: `results:title`. */
export interface Localizer {
	t: i18n['t'];
	format: Formatter;
}

export function createLocalizer(instance: i18n, language: Language): Localizer {
	return { t: instance.getFixedT(language), format: createFormatter(instance, language) };
}

export function useLocalizer(): Localizer {
	const { i18n: instance } = useTranslation();
	const language = instance.language as Language;
	return useMemo(() => createLocalizer(instance, language), [instance, language]);
}
