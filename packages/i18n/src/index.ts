export { createI18n } from './create-i18n';
export { getErrorMessage } from './error-message';
export {
	createFormatter,
	type DateStyle,
	type Formatter,
	getTimeZoneCity,
	type Instant,
} from './formatter';
export { type Language, LANGUAGE_NAMES, LANGUAGES, selectLanguage } from './languages';
export type { Namespaces } from './namespaces';
