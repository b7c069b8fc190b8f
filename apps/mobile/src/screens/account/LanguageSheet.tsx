import type { Language } from '@tallyseal/i18n';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectSheet } from '../../components';
import { useLanguage } from '../../hooks';
import { useAppDispatch } from '../../store';
import { languageSelected } from '../../store/language-slice';
import { LANGUAGE_OPTIONS } from './language-options';

interface LanguageSheetProps {
	visible: boolean;
	onClose: () => void;
	onSelect?: (language: Language) => void;
}

/** Changes the language of the app. */
export function LanguageSheet({ onSelect, ...sheet }: LanguageSheetProps): ReactElement {
	const { t } = useTranslation('account');
	const dispatch = useAppDispatch();
	return (
		<SelectSheet
			{...sheet}
			title={t('fields.language')}
			options={LANGUAGE_OPTIONS}
			value={useLanguage()}
			onChange={(language) => {
				dispatch(languageSelected(language));
				onSelect?.(language);
			}}
		/>
	);
}
