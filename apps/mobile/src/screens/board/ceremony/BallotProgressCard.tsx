import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, ProgressBar, Text } from '../../../components';
import type { BallotCheck } from './use-ballot-check';

export function BallotProgressCard({ check }: { check: BallotCheck }): ReactElement {
	const { t } = useTranslation('board');
	const { progress, isPaused } = check;
	const title = t(isPaused ? 'ceremony.paused' : `ceremony.phases.${progress?.phase ?? 'ballots'}`);
	return (
		<Card>
			<ListRow
				icon={isPaused ? 'clock' : 'list-check'}
				title={title}
				subtitle={
					progress &&
					t('ceremony.progress', {
						checkedCount: progress.checkedBallotCount,
						count: progress.ballotCount,
					})
				}
			/>
			<ProgressBar
				label={title}
				value={progress?.checkedBallotCount ?? 0}
				total={progress?.ballotCount ?? 1}
			/>
			<Text variant="supporting" color="textSecondary">
				{t('ceremony.explanation')}
			</Text>
			<Button
				compact
				variant={isPaused ? 'tonal' : 'neutral'}
				label={t(isPaused ? 'ceremony.resume' : 'ceremony.pause')}
				onPress={isPaused ? () => check.start() : check.pause}
			/>
		</Card>
	);
}
