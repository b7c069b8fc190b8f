import { LANGUAGE_NAMES, LANGUAGES } from '@tallyseal/i18n';

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
