import type * as I18nPackage from '@tallyseal/i18n';
import { tsImport } from 'tsx/esm/api';

// Playwright's loader rejects the package's JSON imports, which have no `type` attribute.
const { createI18n } = (await tsImport('@tallyseal/i18n', import.meta.url)) as typeof I18nPackage;

export const i18n = createI18n('en');
