import { faChevronDown, faGlobe } from '@fortawesome/free-solid-svg-icons';
import { LANGUAGE_NAMES, LANGUAGES } from '@tallyseal/i18n';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { storeLanguage } from '../language';
import { Icon } from './Icon';

export function LanguagePicker(): ReactElement {
	const { t, i18n } = useTranslation('web');
	const currentLanguage = i18n.language;

	useEffect(() => {
		document.documentElement.lang = currentLanguage;
	}, [currentLanguage]);

	return (
		<div className="language-picker">
			<Icon icon={faGlobe} />
			<select
				aria-label={t('language')}
				value={currentLanguage}
				onChange={({ target }) => {
					storeLanguage(target.value);
					void i18n.changeLanguage(target.value);
				}}
			>
				{LANGUAGES.map((language) => (
					<option key={language} value={language} lang={language}>
						{LANGUAGE_NAMES[language]}
					</option>
				))}
			</select>
			<Icon icon={faChevronDown} />
		</div>
	);
}
