import type { ElectionOverview } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Countdown, Row, Stack, Text } from '../../components';
import { useFormat } from '../../hooks';
import type { Tone } from '../../theme';
import type { PublishedItem } from './console-items';
import { isBeforeClose, isCertifiedWithoutQuorum, type Published } from './election-state';

const STATE_TONES: Record<PublishedItem['state'], Tone> = {
	published: 'primary',
	open: 'success',
	closed: 'warning',
	tallied: 'primary',
	certified: 'success',
	cancelled: 'error',
};

const SENTENCE_KEYS = {
	published: 'opens',
	open: 'closes',
	closed: 'closed',
	tallied: 'closed',
	certified: 'closed',
	cancelled: 'cancelled',
} as const;

interface OverviewHeroProps {
	election: Published<ElectionOverview>;
	showsTitle: boolean;
	/** The device's time when `election` arrived, which relates its clock to the server's. */
	receivedAt: number;
	onElapsed: () => void;
}

export function OverviewHero({
	election,
	showsTitle,
	receivedAt,
	onElapsed,
}: OverviewHeroProps): ReactElement {
	const { t } = useTranslation('console');
	const { formatZonedTime } = useFormat();
	const { state, timeZone, opensAt, closesAt, cancelledAt, serverTime } = election;
	const time = state === 'published' ? opensAt : (cancelledAt ?? closesAt);
	return (
		<Stack>
			{showsTitle && (
				<Text role="heading" variant="cardTitle">
					{election.title}
				</Text>
			)}
			{isBeforeClose(state) && (
				<Countdown
					key={time}
					target={time}
					clockOffsetMs={Date.parse(serverTime) - receivedAt}
					onElapsed={onElapsed}
				/>
			)}
			<Row spread wrap>
				<Text variant="supporting" color="textSecondary" style={styles.sentence}>
					{t(SENTENCE_KEYS[state], { time: formatZonedTime(time, timeZone) })}
				</Text>
				{isCertifiedWithoutQuorum(election) ? (
					<Badge tone="warning" label={t('states.quorumMissed')} />
				) : (
					<Badge dot={state === 'open'} tone={STATE_TONES[state]} label={t(`states.${state}`)} />
				)}
			</Row>
		</Stack>
	);
}

const styles = StyleSheet.create({ sentence: { flexGrow: 1, flexBasis: '50%' } });
