import {
	api,
	useGetElectionOverviewQuery,
	useGetWriteInSummaryQuery,
	type WriteInItem,
	type WriteInStatus,
} from '@tallyseal/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
	Banner,
	Chips,
	EmptyState,
	ErrorBanner,
	Note,
	PagedList,
	Screen,
	SearchField,
} from '../../components';
import { useDebouncedValue, usePagedQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { RejectionSheet } from './RejectionSheet';
import { WriteInRow } from './WriteInRow';

const STATUSES = ['pending', 'approved', 'rejected'] as const;
const MIN_NAME_COUNT_FOR_SEARCH = 10;

export function WriteInModerationScreen({ route }: ScreenProps<'WriteInModeration'>): ReactElement {
	const { t } = useTranslation(['writeIns', 'common']);
	const { electionId } = route.params;
	const [status, setStatus] = useState<WriteInStatus>('pending');
	const [searchText, setSearchText] = useState('');
	const [writeInToReject, setWriteInToReject] = useState<WriteInItem | null>(null);
	const [isRejectionVisible, setIsRejectionVisible] = useState(false);
	const search = useDebouncedValue(searchText.trim());
	const { data: election } = useGetElectionOverviewQuery({ electionId });
	const summaryQuery = useGetWriteInSummaryQuery({ electionId });
	const query = usePagedQuery(api.endpoints.listWriteIns, { electionId, status, search });
	const summary = summaryQuery.data;
	const isSearchable =
		searchText !== '' || (summary?.[`${status}Count`] ?? 0) >= MIN_NAME_COUNT_FOR_SEARCH;

	return (
		<Screen title={t('title')} subtitle={election?.title} body="list">
			<PagedList
				query={{ ...query, refetch: () => Promise.all([query.refetch(), summaryQuery.refetch()]) }}
				getKey={({ id }) => id}
				getSectionTitle={({ officeTitle }) => officeTitle}
				renderItem={(writeIn) => (
					<WriteInRow
						electionId={electionId}
						writeIn={writeIn}
						canModerate={summary?.isModerationOpen ?? false}
						onReject={() => {
							setWriteInToReject(writeIn);
							setIsRejectionVisible(true);
						}}
					/>
				)}
				header={
					<>
						<Chips
							value={status}
							onChange={setStatus}
							options={STATUSES.map((value) => ({
								value,
								label: t(`statuses.${value}`),
								count: summary?.[`${value}Count`],
							}))}
						/>
						{isSearchable && (
							<SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
						)}
						{summary?.isModerationOpen === false && (
							<Banner tone="neutral" icon="lock" message={t('closed')} />
						)}
						{!query.error && (
							<ErrorBanner error={summaryQuery.error} onRetry={summaryQuery.refetch} />
						)}
					</>
				}
				empty={
					search ? (
						<EmptyState icon="magnifying-glass" title={t('common:noMatches')} />
					) : (
						<EmptyState
							icon="pen"
							title={t(`empty.${status}.title`)}
							message={t(`empty.${status}.message`)}
						/>
					)
				}
				footer={
					status === 'pending' &&
					query.items.length > 0 &&
					summary?.isModerationOpen && <Note icon="circle-info">{t('explanation')}</Note>
				}
			/>
			{writeInToReject && (
				<RejectionSheet
					key={writeInToReject.id}
					visible={isRejectionVisible}
					electionId={electionId}
					writeIn={writeInToReject}
					onClose={() => setIsRejectionVisible(false)}
				/>
			)}
		</Screen>
	);
}
