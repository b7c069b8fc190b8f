import { api, useGetDeliverySummaryQuery, useRetryFailedNoticesMutation } from '@tallyseal/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
	Banner,
	type ChipOption,
	Chips,
	EmptyState,
	IconButton,
	Note,
	PagedList,
	Screen,
	SearchField,
	useOutcomeToast,
} from '../../components';
import { useDebouncedValue, usePagedQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { NoticeRow } from './NoticeRow';
import { ResendPanel } from './ResendPanel';

type Filter = 'all' | 'bounced' | 'failed';

function RetryBanner({ electionId, count }: { electionId: string; count: number }): ReactElement {
	const { t } = useTranslation('deliveries');
	const showOutcome = useOutcomeToast();
	const [retryFailedNotices] = useRetryFailedNoticesMutation();
	const retryAll = (): Promise<void> =>
		showOutcome(retryFailedNotices({ electionId }).unwrap(), (result) =>
			t('monitor.retried', { count: result.count }),
		);
	return (
		<Banner
			tone="warning"
			icon="triangle-exclamation"
			message={t('monitor.retryable', { count })}
			action={{ label: t('monitor.retryAll'), onPress: retryAll }}
		/>
	);
}

export function DeliveryMonitorScreen({
	navigation,
	route,
}: ScreenProps<'DeliveryMonitor'>): ReactElement {
	const { electionId } = route.params;
	const { t } = useTranslation(['deliveries', 'common']);
	const [filter, setFilter] = useState<Filter>('all');
	const [searchText, setSearchText] = useState(route.params.search ?? '');
	const [expandedId, setExpandedId] = useState<string>();
	const search = useDebouncedValue(searchText.trim());
	const summaryQuery = useGetDeliverySummaryQuery({ electionId });
	const summary = summaryQuery.currentData;
	const status = filter === 'all' ? undefined : filter;
	const query = usePagedQuery(api.endpoints.listNotices, { electionId, status, search });

	const counts = summary?.noticeCounts;
	const totalCount = counts && Object.values(counts).reduce((sum, count) => sum + count, 0);
	const chips: ChipOption<Filter>[] = [
		{ value: 'all', label: t('monitor.all'), count: totalCount },
		{
			value: 'bounced',
			label: t('status.bounced'),
			count: counts?.bounced,
			countTone: counts?.bounced ? 'error' : undefined,
		},
		{
			value: 'failed',
			label: t('status.failed'),
			count: counts?.failed,
			countTone: counts?.failed ? 'warning' : undefined,
		},
	];
	const defaultSectionTitle = t(filter === 'all' ? 'monitor.latest' : 'monitor.resolved');

	return (
		<Screen
			title={t('monitor.title')}
			subtitle={summary?.title}
			body="list"
			actions={
				<IconButton
					icon="gear"
					label={t('settings.title')}
					onPress={() => navigation.navigate('MailSettings', { electionId })}
				/>
			}
		>
			<PagedList
				query={{ ...query, refetch: () => Promise.all([query.refetch(), summaryQuery.refetch()]) }}
				getKey={(notice) => notice.id}
				getSectionTitle={(notice) =>
					notice.needsAttention ? t('monitor.attention') : defaultSectionTitle
				}
				renderItem={(notice) => (
					<>
						<NoticeRow
							notice={notice}
							timeZone={summary?.timeZone}
							isExpanded={notice.id === expandedId}
							onPress={() => setExpandedId(notice.id === expandedId ? undefined : notice.id)}
						/>
						{notice.id === expandedId && (
							<ResendPanel
								electionId={electionId}
								notice={notice}
								onDone={() => setExpandedId(undefined)}
							/>
						)}
					</>
				)}
				header={
					<>
						<Chips options={chips} value={filter} onChange={setFilter} />
						{(totalCount !== 0 || searchText !== '') && (
							<SearchField
								label={t('monitor.search')}
								value={searchText}
								onChangeText={setSearchText}
							/>
						)}
						{summary && summary.retryableCount > 0 && (
							<RetryBanner electionId={electionId} count={summary.retryableCount} />
						)}
					</>
				}
				footer={
					filter === 'all' &&
					query.items.length > 0 && <Note icon="circle-info">{t('monitor.sentNote')}</Note>
				}
				empty={
					search ? (
						<EmptyState icon="magnifying-glass" title={t('common:noMatches')} />
					) : (
						<EmptyState
							icon={filter === 'all' ? 'envelope' : 'circle-check'}
							tone={filter === 'all' ? 'primary' : 'success'}
							title={t(`monitor.empty.${filter}.title`)}
							message={t(`monitor.empty.${filter}.message`)}
						/>
					)
				}
			/>
		</Screen>
	);
}
