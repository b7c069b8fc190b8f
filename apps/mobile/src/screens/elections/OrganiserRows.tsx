import type { ElectionOverview } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, RowGroup } from '../../components';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { BoardRow } from '../board';
import { isBeforeClose, isCertifiedWithoutQuorum } from './election-state';

/** The organiser's day-to-day tasks, each with the count that waits for them. */
export function OrganiserRows({ election }: { election: ElectionOverview }): ReactElement {
	const { t } = useTranslation(['console', 'directory']);
	const navigation = useRootNavigation();
	const { id: electionId, state, allowWriteIns, undeliveredCount } = election;
	const renderPendingBadge = (count: number): ReactElement | false =>
		count > 0 && <Badge tone="warning" label={t('rows.waiting', { count })} />;
	return (
		<RowGroup>
			{state === 'certified' && !isCertifiedWithoutQuorum(election) && (
				<ListRow
					icon="award"
					title={t('rows.certificates')}
					onPress={() => navigation.navigate('Certificates', { electionId })}
				/>
			)}
			{election.boardSize !== null && <BoardRow electionId={electionId} />}
			<ListRow
				icon="user-check"
				title={t('rows.registrations')}
				trailing={renderPendingBadge(election.pendingRegistrationCount)}
				onPress={() => navigation.navigate('RegistrationReview', { electionId })}
			/>
			{isBeforeClose(state) && (
				<ListRow
					icon="user-plus"
					title={t('directory:voters.title')}
					onPress={() => navigation.navigate('AddVoters', { electionId })}
				/>
			)}
			{allowWriteIns && (
				<ListRow
					icon="pen"
					title={t('rows.writeIns')}
					trailing={renderPendingBadge(election.pendingWriteInCount)}
					onPress={() => navigation.navigate('WriteInModeration', { electionId })}
				/>
			)}
			<ListRow
				icon="envelope"
				title={t('rows.deliveries')}
				trailing={
					undeliveredCount > 0 && (
						<Badge tone="error" label={t('rows.bounced', { count: undeliveredCount })} />
					)
				}
				onPress={() => navigation.navigate('DeliveryMonitor', { electionId })}
			/>
			{isBeforeClose(state) && (
				<ListRow
					icon="bell"
					title={t('rows.reminders')}
					onPress={() => navigation.navigate('Reminders', { electionId })}
				/>
			)}
		</RowGroup>
	);
}
