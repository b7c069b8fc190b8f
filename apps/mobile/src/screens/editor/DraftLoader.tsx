import { useIsFocused } from '@react-navigation/native';
import { hasErrorCode, useGetDraftQuery } from '@tallyseal/api';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen, Skeleton } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store';
import { draftReceived } from '../../store/drafts-slice';
import { selectAccount } from '../../store/session-slice';
import { RemovedItemScreen } from './RemovedItemScreen';
import { WrongScreenNotice } from './WrongScreenNotice';

/** Fetches a draft of which this phone holds no copy, or says why there is none. */
export function DraftLoader({ electionId }: { electionId: string }): ReactElement {
	const { t } = useTranslation('editor');
	const dispatch = useAppDispatch();
	const accountId = useAppSelector(selectAccount)?.id;
	const query = useGetDraftQuery({ electionId }, { skip: !useIsFocused() });
	const saved = query.isSuccess && !query.isFetching ? query.currentData : undefined;

	useEffect(() => {
		if (accountId && saved?.state === 'draft') {
			dispatch(draftReceived({ accountId, saved }));
		}
	}, [accountId, dispatch, saved]);

	if (hasErrorCode(query.error, 'not_found')) {
		return <RemovedItemScreen title={t('title')} />;
	}
	return (
		<Screen title={t('title')}>
			<QueryState query={query}>
				{({ state }) =>
					state === 'draft' ? (
						<Skeleton shape="cards" />
					) : (
						<WrongScreenNotice electionId={electionId} routeName="ElectionOverview" />
					)
				}
			</QueryState>
		</Screen>
	);
}
