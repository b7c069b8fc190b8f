import type { AuditEntryDetails } from '@tallyseal/api';
import { useTranslation } from 'react-i18next';

/** Returns what `entry` says was done, and by whom, in the user's language. */
export function useEntryTexts(entry: AuditEntryDetails): { action: string; actor: string } {
	const { t, i18n } = useTranslation(['audit', 'account']);
	const { action, actorId, actorName, actorRole, details } = entry;
	const unnamedActor = actorRole
		? t(`account:roles.${actorRole}.name`)
		: t(actorId === null ? 'actors.system' : 'actors.former');
	return {
		action: i18n.t(`auditActions:${action}`, {
			replace: details,
			count: typeof details.count === 'number' ? details.count : undefined,
			defaultValue: t('unknownAction'),
		}),
		actor: actorName ?? unnamedActor,
	};
}
