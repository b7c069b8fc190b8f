import type { PollView } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Note, ProgressBar, Row, Section, Stack, Text } from '../../components';
import { useFormat } from '../../hooks';

interface PollCountsProps {
	poll: PollView;
	ownOptionIndex?: number | null;
}

export function PollCounts({ poll, ownOptionIndex }: PollCountsProps): ReactElement {
	const { t } = useTranslation('polls');
	const { formatNumber, formatPercent } = useFormat();
	const highestCount = Math.max(...poll.options.map((option) => option.voteCount));
	return (
		<Section title={t(poll.isOpen ? 'liveCounts' : 'finalCounts')}>
			<Card>
				<Stack gap="lg">
					{poll.options.map(({ label, voteCount }, index) => (
						<Stack key={label} gap="xs" testID="poll-option">
							<Row gap="sm" align="baseline">
								<Stack fill>
									<Text variant="rowTitle">{label}</Text>
								</Stack>
								<Text variant="supporting" color="textSecondary">
									{formatPercent(voteCount, poll.voteCount)}
								</Text>
								<Text variant="rowTitle">{formatNumber(voteCount)}</Text>
							</Row>
							<ProgressBar
								value={voteCount}
								total={poll.voteCount}
								tone={voteCount === highestCount ? 'primary' : 'neutral'}
							/>
							{index === ownOptionIndex && (
								<Note icon="circle-check" tone="primary">
									{t('yourAnswer')}
								</Note>
							)}
						</Stack>
					))}
					<Text variant="supporting" color="textSecondary">
						{t('answerCount', { count: poll.voteCount })}
					</Text>
				</Stack>
			</Card>
		</Section>
	);
}
