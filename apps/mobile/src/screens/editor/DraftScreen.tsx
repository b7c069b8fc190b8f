import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Banner,
	Button,
	EmptyState,
	ErrorBanner,
	Screen,
	type ScreenLayoutProps,
} from '../../components';
import { useIsOnline } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useAppDispatch } from '../../store';
import type { LocalDraft } from '../../store/drafts-slice';
import { isUntouched } from './draft-edits';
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
			subtitle={isUntouched(draft) ? undefined : status}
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

/** Takes the place of a screen whose draft or item another organiser has removed or published. */
export function RemovedItemScreen({ title }: { title: string }): ReactElement {
	const { t } = useTranslation(['editor', 'common']);
	const navigation = useRootNavigation();
	// A screen that is sliding away after its own Remove shows nothing.
	return (
		<Screen title={title}>
			{navigation.isFocused() && (
				<EmptyState
					icon="circle-info"
					title={t('removed.title')}
					message={t('removed.message')}
					action={{ label: t('common:actions.back'), onPress: () => navigation.goBack() }}
				/>
			)}
		</Screen>
	);
}
