import { type Language, selectLanguage } from '@tallyseal/i18n';
import { useMemo } from 'react';
import { useServices } from '../services';
import { useAppSelector } from '../store';

/** Returns the language that the user picked, or else the device's. */
export function useLanguage(): Language {
	const { locale } = useServices();
	const selectedLanguage = useAppSelector((state) => state.language.selected);
	return useMemo(
		() => selectedLanguage ?? selectLanguage(locale.getLanguageTags()),
		[locale, selectedLanguage],
	);
}
