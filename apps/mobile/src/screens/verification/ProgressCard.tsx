import type { ProgressSummary } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { Card, ProgressBar, Row, Stack, Text } from '../../components';

export function ProgressCard({ progress }: { progress: ProgressSummary }): ReactElement {
	const { title, countText, hint, checkedBallotCount, ballotCount } = progress;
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
				{hint && (
					<Text variant="supporting" color="textSecondary">
						{hint}
					</Text>
				)}
			</Stack>
		</Card>
	);
}
