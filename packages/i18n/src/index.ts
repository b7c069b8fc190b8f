export { findCountryName } from './countries';
export { createI18n } from './create-i18n';
export { getErrorMessage } from './error-message';
export { createFormatter, type DateStyle, type Formatter, type Instant } from './formatter';
export { type Language, LANGUAGE_NAMES, LANGUAGES, selectLanguage } from './languages';
export type { Namespaces } from './namespaces';
export { findTimeZoneCity, formatUtcOffset } from './time-zones';
