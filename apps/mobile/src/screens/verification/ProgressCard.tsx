import type { ProgressSummary } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ProgressBar, Row, Stack, Text } from '../../components';

export function ProgressCard({ progress }: { progress: ProgressSummary }): ReactElement {
	const { t } = useTranslation('verification');
	const { title, countText, checkedBallotCount, ballotCount } = progress;
	return (
		<Card>
			<Stack gap="sm">
				<Row spread wrap gap="xs">
					<Text variant="rowTitle">{title}</Text>
					<Text variant="supporting" color="textSecondary">
						{countText}
					</Text>
				</Row>
				<ProgressBar value={checkedBallotCount} total={ballotCount} label={title} />
				<Text variant="supporting" color="textSecondary">
					{t('progress.hint')}
				</Text>
			</Stack>
		</Card>
	);
}
