import { useIsFocused } from '@react-navigation/native';
import { type ElectionOverview, useGetElectionOverviewQuery } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Banner,
	Button,
	Card,
	ListRow,
	QueryState,
	RowGroup,
	Screen,
	Skeleton,
	Timeline,
} from '../../components';
import { useFormat, useIsOrganiser } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { WrongScreenNotice } from '../editor/WrongScreenNotice';
import { isBeforeClose, isPublished, type Published } from './election-state';
import { ObserverSections } from './ObserverSections';
import { OrganiserRows } from './OrganiserRows';
import { OverviewHero } from './OverviewHero';
import { buildTimelineSteps } from './timeline-steps';
import { TURNOUT_POLLING_INTERVAL_MS, TurnoutCard } from './Turnout';

/** What the header bar's two lines hold on the narrowest phone. A longer title goes in the hero. */
const MAX_BAR_TITLE_LENGTH = 40;

function OverviewBody({ election }: { election: Published<ElectionOverview> }): ReactElement {
	const { t } = useTranslation('console');
	const navigation = useRootNavigation();
	const formatter = useFormat();
	const isOrganiser = useIsOrganiser();
	const { id: electionId, state, boardThreshold } = election;
	return (
		<>
			{state === 'cancelled' && (
				<Banner tone="warning" icon="ban" message={t('overview.cancelled')} />
			)}
			{state === 'closed' && (
				<Banner
					tone="primary"
					icon="hourglass-half"
					message={
						boardThreshold
							? t('overview.waitingForBoard', { count: boardThreshold })
							: t('overview.counting')
					}
				/>
			)}
			<TurnoutCard election={election} />
			{isOrganiser && <OrganiserRows election={election} />}
			<Card>
				<Timeline steps={buildTimelineSteps(t, formatter, election)} />
			</Card>
			<RowGroup>
				<ListRow
					icon="file-lines"
					title={t('configuration.title')}
					onPress={() => navigation.navigate('ElectionConfiguration', { electionId })}
				/>
				{isOrganiser && isBeforeClose(state) && (
					<ListRow
						icon="reply"
						title={t('rows.mailSettings')}
						onPress={() => navigation.navigate('MailSettings', { electionId })}
					/>
				)}
				<ListRow
					icon="gavel"
					title={t('amendments.title')}
					subtitle={isOrganiser && isBeforeClose(state) && t('rows.amendmentsHint')}
					onPress={() => navigation.navigate('Amendments', { electionId })}
				/>
				{!isBeforeClose(state) && (
					<ListRow
						icon="shield-halved"
						title={t('rows.verification')}
						onPress={() => navigation.navigate('Verification', { electionId })}
					/>
				)}
			</RowGroup>
			{!isOrganiser && <ObserverSections electionId={electionId} />}
		</>
	);
}

export function ElectionOverviewScreen({
	route,
	navigation,
}: ScreenProps<'ElectionOverview'>): ReactElement {
	const { t } = useTranslation('console');
	const { electionId } = route.params;
	const isOrganiser = useIsOrganiser();
	const query = useGetElectionOverviewQuery(
		{ electionId },
		{
			pollingInterval: useIsFocused() ? TURNOUT_POLLING_INTERVAL_MS : 0,
			skipPollingIfUnfocused: true,
		},
	);
	const election = query.currentData;
	const hasBarTitle = election !== undefined && election.title.length <= MAX_BAR_TITLE_LENGTH;

	const renderFooter = (): ReactElement | null => {
		if (election?.state === 'tallied' || election?.state === 'certified') {
			return (
				<Button
					icon="chart-simple"
					label={t('overview.results')}
					onPress={() => navigation.navigate('Results', { electionId })}
				/>
			);
		}
		const canRegister = election?.allowSelfRegistration && isBeforeClose(election.state);
		return isOrganiser && canRegister ? (
			<Button
				variant="outline"
				icon="arrow-up-from-bracket"
				label={t('overview.shareRegistration')}
				onPress={() => navigation.navigate('RegistrationShare', { electionId })}
			/>
		) : null;
	};

	return (
		<Screen
			title={hasBarTitle ? election.title : t('overview.title')}
			hero={
				election &&
				isPublished(election) && (
					<OverviewHero
						election={election}
						showsTitle={!hasBarTitle}
						receivedAt={query.fulfilledTimeStamp ?? 0}
						onElapsed={() => void query.refetch()}
					/>
				)
			}
			footer={renderFooter()}
			onRefresh={query.refetch}
		>
			<QueryState query={query} skeleton={<Skeleton shape="cards" />}>
				{(data) =>
					isPublished(data) ? (
						<OverviewBody election={data} />
					) : (
						<WrongScreenNotice electionId={electionId} routeName="ElectionEditor" />
					)
				}
			</QueryState>
		</Screen>
	);
}
