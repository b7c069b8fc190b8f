export { useAction } from './use-action';
export { useDebouncedValue } from './use-debounced-value';
export { useErrorMessage } from './use-error-message';
export { useFormat } from './use-format';
export { useIsOnline } from './use-is-online';
export { useIsOrganiser } from './use-is-organiser';
export { useLanguage } from './use-language';
export { type PagedQuery, usePagedQuery } from './use-paged-query';
