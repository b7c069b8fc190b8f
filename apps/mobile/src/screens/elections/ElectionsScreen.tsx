import { useIsFocused } from '@react-navigation/native';
import { api } from '@tallyseal/api';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, PagedList, useNow } from '../../components';
import { useIsOnline, useIsOrganiser, usePagedQuery } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useAppDispatch, useAppSelector } from '../../store';
import { selectLocalDrafts } from '../../store/drafts-slice';
import { ConsoleScreen } from '../account/ConsoleScreen';
import { RetainedDrafts } from '../account/RetainedDrafts';
import { OfferBanner } from '../billing/OfferBanner';
import { BoardTaskBanner } from '../board';
import { startDraft } from '../editor/draft-edits';
import { getConsoleGroup, listConsoleItems } from './console-items';
import { DraftCard } from './DraftCard';
import { isBeforeClose } from './election-state';
import { ElectionCard } from './ElectionCard';
import { FirstElection } from './FirstElection';
import { TURNOUT_POLLING_INTERVAL_MS } from './Turnout';

export function ElectionsScreen(): ReactElement {
	const { t } = useTranslation(['console', 'common']);
	const dispatch = useAppDispatch();
	const navigation = useRootNavigation();
	const isOrganiser = useIsOrganiser();
	const isOnline = useIsOnline();
	const isFocused = useIsFocused();
	const now = useNow(TURNOUT_POLLING_INTERVAL_MS);
	const query = usePagedQuery(api.endpoints.listElections, {});
	const localDrafts = useAppSelector(selectLocalDrafts);
	const items = listConsoleItems(query.items, isOrganiser ? localDrafts : []);
	const isFirstElection = items.length === 0 && !query.isLoading && !query.error;

	const needsPolling = isFocused && isOnline && items.some(({ state }) => isBeforeClose(state));
	const refetch = useEffectEvent(() => void query.refetch());
	useEffect(() => {
		const timer = needsPolling
			? setInterval(() => refetch(), TURNOUT_POLLING_INTERVAL_MS)
			: undefined;
		return () => clearInterval(timer);
	}, [needsPolling]);

	const createElection = (): void =>
		navigation.navigate('ElectionEditor', { electionId: dispatch(startDraft()) });

	return (
		<ConsoleScreen
			title={t('title')}
			body="list"
			offlineNotice={
				isOrganiser ? { title: t('common:offline.title'), message: t('offline') } : undefined
			}
			actions={
				isOrganiser &&
				!isFirstElection && (
					<Button
						compact
						icon="plus"
						label={t('new')}
						aria-label={t('newElection')}
						onPress={createElection}
					/>
				)
			}
		>
			<PagedList
				query={{ ...query, items, error: isOnline || items.length === 0 ? query.error : undefined }}
				appearance="cards"
				header={
					isOrganiser && (
						<>
							<RetainedDrafts />
							<OfferBanner />
							<BoardTaskBanner />
						</>
					)
				}
				getKey={({ id, state }) => `${state}:${id}`}
				getSectionTitle={(item) => t(`states.${getConsoleGroup(item)}`)}
				renderItem={(item) =>
					item.state === 'draft' ? (
						<DraftCard draft={item} now={now} />
					) : (
						<ElectionCard election={item} now={now} />
					)
				}
				empty={
					isOrganiser ? (
						<FirstElection onCreate={createElection} />
					) : (
						<EmptyState
							icon="eye"
							title={t('observer.emptyTitle')}
							message={t('observer.emptyMessage')}
						/>
					)
				}
			/>
		</ConsoleScreen>
	);
}
