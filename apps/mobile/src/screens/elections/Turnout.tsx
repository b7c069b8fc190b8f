import type { ElectionOverview, ElectionSummary } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Card, Note, ProgressBar, Row, Stack, Strong, Text } from '../../components';
import { useFormat } from '../../hooks';

/** A cast raises no live event, since that would reveal its time, so turnout is polled. */
export const TURNOUT_POLLING_INTERVAL_MS = 30_000;

export function TurnoutSentence({
	ballotCount,
	voterCount,
}: Pick<ElectionSummary, 'ballotCount' | 'voterCount'>): ReactElement {
	const { t } = useTranslation('console');
	return (
		<Text variant="supporting">
			<Trans
				t={t}
				i18nKey="turnout.sentence"
				count={ballotCount}
				values={{ total: voterCount }}
				components={{ strong: <Strong /> }}
			/>
		</Text>
	);
}

function QuorumProgress({
	ballotCount,
	requiredCount,
	isFinal,
}: {
	ballotCount: number;
	requiredCount: number;
	isFinal: boolean;
}): ReactElement {
	const { t } = useTranslation('console');
	if (ballotCount >= requiredCount) {
		return (
			<Note icon="circle-check" tone="success">
				{t('quorum.reached', { count: requiredCount })}
			</Note>
		);
	}
	return (
		<Stack gap="sm">
			<Note icon="scale-balanced" tone={isFinal ? 'error' : 'neutral'}>
				{t(isFinal ? 'quorum.missed' : 'quorum.remaining', {
					count: requiredCount - ballotCount,
					required: requiredCount,
				})}
			</Note>
			<ProgressBar value={ballotCount} total={requiredCount} />
		</Stack>
	);
}

export function TurnoutCard({ election }: { election: ElectionOverview }): ReactElement {
	const { t } = useTranslation('console');
	const { formatPercent, formatNumber } = useFormat();
	const { state, ballotCount, voterCount, requiredBallotCount } = election;
	if (state === 'published' || voterCount === 0) {
		return (
			<Card>
				<Row wrap align="baseline">
					<Text variant="figure">{formatNumber(voterCount)}</Text>
					<Text variant="supporting" color="textSecondary">
						{t('turnout.votersOnRoll', { count: voterCount })}
					</Text>
				</Row>
			</Card>
		);
	}
	return (
		<Card>
			<Stack gap="sm">
				<Row spread wrap align="baseline">
					<Row align="baseline">
						<Text variant="figure">{formatPercent(ballotCount, voterCount)}</Text>
						<Text variant="supporting" color="textSecondary">
							{t('turnout.label')}
						</Text>
					</Row>
					<TurnoutSentence ballotCount={ballotCount} voterCount={voterCount} />
				</Row>
				<ProgressBar value={ballotCount} total={voterCount} tone="success" />
				{requiredBallotCount !== null && state !== 'cancelled' && (
					<QuorumProgress
						ballotCount={ballotCount}
						requiredCount={requiredBallotCount}
						isFinal={state !== 'open'}
					/>
				)}
			</Stack>
		</Card>
	);
}
