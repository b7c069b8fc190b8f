import type { ElectionSummary } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
	Badge,
	CountBadge,
	Icon,
	ListRow,
	type ListRowProps,
	ProgressBar,
	Row,
	RowGroup,
	SealMark,
	Stack,
	Text,
	Touchable,
} from '../../components';
import { useFormat, useIsOrganiser } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { SPACING } from '../../theme';
import { joinDetails } from '../editor/describe-draft';
import { MINUTE_MS } from '../editor/local-time';
import type { PublishedItem } from './console-items';
import { isCertifiedWithoutQuorum } from './election-state';
import { TurnoutSentence } from './Turnout';

const ALERTS = [
	{ countName: 'undeliveredCount', routeName: 'DeliveryMonitor', color: 'error' },
	{ countName: 'pendingRegistrationCount', routeName: 'RegistrationReview', color: 'warning' },
	{ countName: 'pendingWriteInCount', routeName: 'WriteInModeration', color: 'warning' },
] as const;

function splitTimeLeft(durationMs: number): { unit: 'days' | 'hours' | 'minutes'; count: number } {
	const minutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
	const hours = Math.floor(minutes / 60);
	if (hours >= 24) {
		return { unit: 'days', count: Math.floor(hours / 24) };
	}
	return hours >= 1 ? { unit: 'hours', count: hours } : { unit: 'minutes', count: minutes };
}

function AlertRow({
	election,
	alert,
}: {
	election: ElectionSummary;
	alert: (typeof ALERTS)[number];
}): ReactElement {
	const { t } = useTranslation('console');
	const navigation = useRootNavigation();
	const { formatNumber } = useFormat();
	const count = election[alert.countName];
	return (
		<Touchable onPress={() => navigation.navigate(alert.routeName, { electionId: election.id })}>
			<Row style={styles.alertRow}>
				{alert.color === 'error' ? (
					<CountBadge count={count} />
				) : (
					<Badge tone={alert.color} label={formatNumber(count)} />
				)}
				<Text variant="label" color={alert.color} style={styles.fill}>
					{t(`alerts.${alert.countName}`, { count })}
				</Text>
				<Icon name="chevron-right" size={13} color="outline" />
			</Row>
		</Touchable>
	);
}

function OpenElectionDetails({
	election,
	now,
}: {
	election: PublishedItem;
	now: number;
}): ReactElement {
	const { t } = useTranslation('console');
	const { formatZonedTime, formatPercent } = useFormat();
	const { title, closesAt, timeZone, ballotCount, voterCount } = election;
	const { unit, count } = splitTimeLeft(Date.parse(closesAt) - now);
	return (
		<Stack gap="sm" style={styles.openDetails}>
			<Stack gap="xs">
				<Row spread wrap gap="xs">
					<Text variant="cardTitle" style={styles.title}>
						{title}
					</Text>
					<Badge dot tone="success" label={t(`timeLeft.${unit}`, { count })} />
				</Row>
				<Text variant="supporting" color="textSecondary">
					{t('closes', { time: formatZonedTime(closesAt, timeZone) })}
				</Text>
			</Stack>
			{voterCount === 0 ? (
				<Text variant="supporting">{t('turnout.noVoters')}</Text>
			) : (
				<>
					<Row spread wrap>
						<TurnoutSentence ballotCount={ballotCount} voterCount={voterCount} />
						<Text variant="label">{formatPercent(ballotCount, voterCount)}</Text>
					</Row>
					<ProgressBar value={ballotCount} total={voterCount} tone="success" />
				</>
			)}
		</Stack>
	);
}

export function ElectionCard({
	election,
	now,
}: {
	election: PublishedItem;
	now: number;
}): ReactElement {
	const { t } = useTranslation('console');
	const navigation = useRootNavigation();
	const { formatDate, formatPercent, formatZonedTime } = useFormat();
	const isOrganiser = useIsOrganiser();
	const { id, state, title, timeZone, opensAt, closesAt, cancelledAt, ballotCount, voterCount } =
		election;
	const openOverview = (): void => navigation.navigate('ElectionOverview', { electionId: id });

	const outcome = joinDetails(
		formatDate(closesAt, 'date', timeZone),
		t('turnout.percent', { percent: formatPercent(ballotCount, voterCount) }),
	);
	const rows = {
		published: {
			icon: 'calendar-day',
			subtitle: [
				t('opens', { time: formatZonedTime(opensAt, timeZone) }),
				t('voterCount', { count: voterCount }),
			].join('\n'),
		},
		closed: { icon: 'hourglass-half', iconTone: 'warning', subtitle: outcome },
		tallied: { icon: 'chart-simple', subtitle: outcome },
		certified: isCertifiedWithoutQuorum(election)
			? { icon: 'scale-balanced', iconTone: 'warning', subtitle: outcome }
			: { leading: <SealMark tone="success" size={36} />, subtitle: outcome },
		cancelled: {
			icon: 'ban',
			iconTone: 'neutral',
			subtitle: cancelledAt && formatDate(cancelledAt, 'date', timeZone),
		},
	} satisfies Record<string, Partial<ListRowProps>>;

	return (
		<RowGroup>
			{state === 'open' ? (
				<Touchable onPress={openOverview}>
					<OpenElectionDetails election={election} now={now} />
				</Touchable>
			) : (
				<ListRow title={title} {...rows[state]} onPress={openOverview} />
			)}
			{ALERTS.filter(({ countName }) => isOrganiser && election[countName] > 0).map((alert) => (
				<AlertRow key={alert.countName} election={election} alert={alert} />
			))}
		</RowGroup>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	title: { flexShrink: 1 },
	openDetails: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
	alertRow: { minHeight: 48 },
});
