import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, Screen, type ScreenLayoutProps } from '../../components';
import { useIsOnline } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useAppDispatch } from '../../store';
import type { LocalDraft } from '../../store/drafts-slice';
import { isNewAndUnedited } from './draft-edits';
import { syncDraft } from './draft-sync';

interface DraftScreenProps extends ScreenLayoutProps {
	draft: LocalDraft;
}

/** The frame of every editor screen: the save status, and a Done button unless `footer` is set. */
export function DraftScreen({ draft, children, ...props }: DraftScreenProps): ReactElement {
	const { t } = useTranslation(['editor', 'common']);
	const dispatch = useAppDispatch();
	const navigation = useRootNavigation();
	const isOnline = useIsOnline();
	const status = draft.unsyncedEditCount > 0 ? t('status.local') : t('status.synced');
	return (
		<Screen
			subtitle={isNewAndUnedited(draft) ? undefined : status}
			offlineNotice={{ title: t('common:offline.title'), message: t('status.offline') }}
			footer={<Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />}
			{...props}
		>
			{draft.conflict && (
				<Banner
					outlined
					tone="warning"
					icon="triangle-exclamation"
					title={t(`conflict.${draft.conflict}.title`)}
					message={t('conflict.keptOnPhone')}
					action={{
						label: t('conflict.review'),
						onPress: () => navigation.navigate('DraftConflict', { electionId: draft.id }),
					}}
				/>
			)}
			{isOnline && (
				<ErrorBanner error={draft.syncError} onRetry={() => dispatch(syncDraft(draft.id))} />
			)}
			{children}
		</Screen>
	);
}
