import { createI18n } from '@tallyseal/i18n';
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useLanguage } from './hooks';

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
	const language = useLanguage();
	const [i18n] = useState(() => createI18n(language));
	useLayoutEffect(() => {
		void i18n.changeLanguage(language);
	}, [i18n, language]);
	return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
