import type { i18n } from 'i18next';

/**
 * Translates a `{code, params}` error of the server or of one field. Any other value, and a code
 * that only a newer server knows, gives the generic message.
 */
export function getErrorMessage(instance: i18n, error: unknown): string {
	const { code, params } = (error ?? {}) as { code?: string; params?: Record<string, unknown> };
	return instance.t(`errors:${code}`, {
		replace: params,
		count: params?.count as number | undefined,
		defaultValue: instance.t('errors:unexpected_error'),
	});
}
