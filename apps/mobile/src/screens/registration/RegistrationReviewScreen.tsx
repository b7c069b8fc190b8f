import { api, type RegistrantStatus, useGetRollSummaryQuery } from '@tallyseal/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
	Banner,
	Chips,
	EmptyState,
	IconButton,
	PagedList,
	Screen,
	SearchField,
} from '../../components';
import { useDebouncedValue, usePagedQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { isBeforeClose } from '../elections/election-state';
import { BulkReviewButtons } from './BulkReviewButtons';
import { RegistrantCard } from './RegistrantCard';
import { canApproveVoters, canRemoveVoters } from './roll-state';
import { VoterRow } from './VoterRow';

const STATUSES: RegistrantStatus[] = ['pending', 'approved', 'rejected', 'removed'];
const MIN_SEARCHABLE_COUNT = 6;

export function RegistrationReviewScreen({
	navigation,
	route,
}: ScreenProps<'RegistrationReview'>): ReactElement {
	const { electionId } = route.params;
	const { t } = useTranslation(['registration', 'common', 'directory']);
	const summaryQuery = useGetRollSummaryQuery({ electionId });
	const summary = summaryQuery.currentData;
	const [selectedStatus, setSelectedStatus] = useState<RegistrantStatus>();
	const status = selectedStatus ?? (summary?.state === 'draft' ? 'approved' : 'pending');
	const [searchText, setSearchText] = useState('');
	const search = useDebouncedValue(searchText.trim());
	const query = usePagedQuery(api.endpoints.listRegistrants, { electionId, status, search });

	const canApprove = summary !== undefined && canApproveVoters(summary.state);
	const canRemove = summary !== undefined && canRemoveVoters(summary.state);
	const canShare = summary !== undefined && isBeforeClose(summary.state);
	const isSearchable =
		searchText !== '' || (summary?.[`${status}Count`] ?? 0) >= MIN_SEARCHABLE_COUNT;
	// A search hides registrants, and a bulk decision may cover only those who are shown.
	const showsAllPending =
		status === 'pending' && searchText === '' && search === '' && query.items.length > 0;
	const shareAction = {
		label: t('review.share'),
		onPress: () => navigation.navigate('RegistrationShare', { electionId }),
	};
	const addAction = {
		label: t('directory:voters.title'),
		onPress: () => navigation.navigate('AddVoters', { electionId }),
	};
	const emptyActions = {
		pending: canShare ? shareAction : undefined,
		approved: canApprove ? addAction : undefined,
		rejected: undefined,
		removed: undefined,
	};
	const chips = STATUSES.filter(
		(value) => value !== 'removed' || value === status || summary?.removedCount,
	).map((value) => ({
		value,
		label: t(`review.status.${value}`),
		count: summary?.[`${value}Count`],
	}));

	return (
		<Screen
			title={t('review.title')}
			subtitle={summary?.title}
			body="list"
			actions={
				<>
					{canApprove && <IconButton icon="user-plus" {...addAction} />}
					{canShare && <IconButton icon="qrcode" {...shareAction} />}
				</>
			}
			footer={
				canApprove &&
				showsAllPending && <BulkReviewButtons electionId={electionId} summary={summary} />
			}
		>
			<PagedList
				query={{ ...query, refetch: () => Promise.all([query.refetch(), summaryQuery.refetch()]) }}
				appearance={status === 'approved' ? 'grouped' : 'cards'}
				getKey={(registrant) => registrant.id}
				renderItem={(registrant) =>
					registrant.status === 'approved' ? (
						<VoterRow electionId={electionId} voter={registrant} canRemove={canRemove} />
					) : (
						<RegistrantCard
							electionId={electionId}
							registrant={registrant}
							canDecide={canApprove}
						/>
					)
				}
				header={
					<>
						<Chips options={chips} value={status} onChange={setSelectedStatus} />
						{summary?.state === 'draft' && <Banner icon="envelope" message={t('review.draft')} />}
						{summary && !canApprove && <Banner icon="lock" message={t('review.closed')} />}
						{isSearchable && (
							<SearchField
								label={t('review.search')}
								value={searchText}
								onChangeText={setSearchText}
							/>
						)}
					</>
				}
				empty={
					search ? (
						<EmptyState icon="magnifying-glass" title={t('common:noMatches')} />
					) : (
						<EmptyState
							icon="users"
							title={t(`review.empty.${status}.title`)}
							message={canApprove ? t(`review.empty.${status}.message`) : undefined}
							action={emptyActions[status]}
						/>
					)
				}
			/>
		</Screen>
	);
}
