import {
	type AmendmentDetails,
	type ElectionOverview,
	useGetAmendmentsQuery,
	useGetElectionOverviewQuery,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Card,
	ListRow,
	Note,
	QueryState,
	RowGroup,
	Screen,
	Section,
	Stack,
	Text,
} from '../../components';
import { useFormat, useIsOrganiser } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { isBeforeClose } from './election-state';

function AmendmentCard({
	amendment,
	timeZone,
}: {
	amendment: AmendmentDetails;
	timeZone: string;
}): ReactElement {
	const { t } = useTranslation('console');
	const { formatZonedTime } = useFormat();
	const { kind, reason, amendedAt, closesAt, candidate } = amendment;
	return (
		<Card>
			<Stack gap="xs">
				<Text variant="rowTitle">
					{t(`amendments.${kind}.made`, {
						time: closesAt && formatZonedTime(closesAt, timeZone),
						name: candidate?.name,
						office: candidate?.officeTitle,
					})}
				</Text>
				<Text>{reason}</Text>
				<Text variant="supporting" color="textSecondary">
					{formatZonedTime(amendedAt, timeZone)}
				</Text>
			</Stack>
		</Card>
	);
}

function AmendmentActions({
	election,
	hasCandidates,
}: {
	election: ElectionOverview;
	hasCandidates: boolean;
}): ReactElement {
	const { t } = useTranslation('console');
	const navigation = useRootNavigation();
	const electionId = election.id;
	return (
		<RowGroup>
			{isBeforeClose(election.state) && (
				<ListRow
					icon="clock"
					title={t('amendments.extension.title')}
					subtitle={t(
						election.state === 'open'
							? 'amendments.extension.hint'
							: 'amendments.extension.notOpenYet',
					)}
					disabled={election.state !== 'open'}
					onPress={() => navigation.navigate('ExtendVoting', { electionId })}
				/>
			)}
			{isBeforeClose(election.state) && hasCandidates && (
				<ListRow
					icon="user-minus"
					title={t('amendments.withdrawal.title')}
					subtitle={t('amendments.withdrawal.hint')}
					onPress={() => navigation.navigate('WithdrawCandidate', { electionId })}
				/>
			)}
			<ListRow
				icon="ban"
				iconTone="error"
				title={t('amendments.cancellation.title')}
				subtitle={t('amendments.cancellation.hint')}
				onPress={() => navigation.navigate('CancelElection', { electionId })}
			/>
		</RowGroup>
	);
}

export function AmendmentsScreen({ route }: ScreenProps<'Amendments'>): ReactElement {
	const { t } = useTranslation('console');
	const isOrganiser = useIsOrganiser();
	const overviewQuery = useGetElectionOverviewQuery(route.params);
	const amendmentsQuery = useGetAmendmentsQuery(route.params);
	return (
		<Screen
			title={t('amendments.title')}
			subtitle={overviewQuery.currentData?.title}
			onRefresh={amendmentsQuery.refetch}
		>
			<Note icon="circle-info">{t('amendments.introduction')}</Note>
			<QueryState query={overviewQuery}>
				{(election) => (
					<QueryState query={amendmentsQuery}>
						{({ amendments, standingCandidates }) => (
							<>
								{isOrganiser && ['published', 'open', 'closed'].includes(election.state) && (
									<AmendmentActions
										election={election}
										hasCandidates={standingCandidates.length > 0}
									/>
								)}
								<Section title={t('amendments.history')}>
									{amendments.length === 0 && (
										<Card>
											<Text color="textSecondary">{t('amendments.none')}</Text>
										</Card>
									)}
									{amendments.map((amendment) => (
										<AmendmentCard
											key={amendment.id}
											amendment={amendment}
											timeZone={election.timeZone}
										/>
									))}
								</Section>
							</>
						)}
					</QueryState>
				)}
			</QueryState>
		</Screen>
	);
}
