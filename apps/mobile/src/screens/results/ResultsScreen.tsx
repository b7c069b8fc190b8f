import { buildAppLink } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Button,
	EmptyState,
	IconButton,
	ListRow,
	QueryState,
	RowGroup,
	Screen,
	Skeleton,
	StatTiles,
} from '../../components';
import { useFormat, useIsOrganiser } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services';
import { BoardRow } from '../board';
import { DetailsCards } from './DetailsCards';
import { DocumentRows } from './DocumentRows';
import { OfficeResults } from './OfficeResults';
import { SealsCard } from './SealsCard';
import type { SealedResult } from './stored-result';
import { UnsettledTies } from './UnsettledTies';
import { useStoredResult } from './use-stored-result';

const EMPTY_STATE_ICONS = {
	pending: 'hourglass-half',
	cancelled: 'ban',
	damaged: 'triangle-exclamation',
} as const;

function TurnoutTiles({ tally }: Pick<SealedResult, 'tally'>): ReactElement {
	const { t } = useTranslation('results');
	const { formatNumber, formatPercent } = useFormat();
	const { ballotCount, rollSize } = tally;
	return (
		<StatTiles
			tiles={[
				{ value: formatPercent(ballotCount, rollSize), label: t('figures.turnout') },
				{ value: formatNumber(ballotCount), label: t('figures.voted') },
				{ value: formatNumber(rollSize), label: t('figures.couldVote') },
			]}
		/>
	);
}

export function ResultsScreen({ route, navigation }: ScreenProps<'Results'>): ReactElement {
	const { electionId } = route.params;
	const { t } = useTranslation('results');
	const { serverUrl, sharing } = useServices();
	const isOrganiser = useIsOrganiser();
	const query = useStoredResult(electionId);
	const stored = query.currentData;
	const sealed = stored?.status === 'sealed' ? stored : undefined;
	const resultsHash = sealed?.seals.resultsHash;
	const title = stored?.configuration?.title;

	const shareResult = (): Promise<void> => {
		const url = buildAppLink(serverUrl, { kind: 'result', electionId, resultsHash });
		return sharing.shareText(t('shareMessage', { title, url }));
	};

	return (
		<Screen
			title={t('title')}
			subtitle={title}
			actions={
				sealed && (
					<IconButton icon="arrow-up-from-bracket" label={t('share')} onPress={shareResult} />
				)
			}
			hero={sealed && <TurnoutTiles tally={sealed.tally} />}
			onRefresh={query.refetch}
			footer={
				stored &&
				stored.status !== 'pending' && (
					<Button
						icon="shield-halved"
						label={t(stored.status === 'cancelled' ? 'openRecord' : 'verify')}
						onPress={() => navigation.navigate('Verification', { electionId, resultsHash })}
					/>
				)
			}
		>
			<QueryState query={query} skeleton={<Skeleton />}>
				{(result) =>
					result.status === 'sealed' ? (
						<>
							<OfficeResults offices={result.offices} isQuorumMissed={result.isQuorumMissed} />
							<UnsettledTies electionId={electionId} offices={result.offices} />
							{result.offices.some(({ electedRows }) => electedRows.length > 0) && (
								<RowGroup>
									<ListRow
										icon="award"
										title={t('certificates.title')}
										onPress={() => navigation.navigate('Certificates', { electionId })}
									/>
								</RowGroup>
							)}
							<SealsCard result={result} />
							<DetailsCards details={result.details} />
							<DocumentRows electionId={electionId} electionTitle={result.configuration.title} />
						</>
					) : (
						<>
							<EmptyState
								icon={EMPTY_STATE_ICONS[result.status]}
								tone={result.status === 'damaged' ? 'error' : 'neutral'}
								title={t(`${result.status}.title`)}
								message={t(`${result.status}.message`)}
							/>
							{isOrganiser &&
								result.status === 'pending' &&
								result.configuration.key.holder === 'board' && (
									<RowGroup>
										<BoardRow electionId={electionId} />
									</RowGroup>
								)}
						</>
					)
				}
			</QueryState>
		</Screen>
	);
}
