import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Countdown, Note, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { getVotingPhase, type VoterSession } from '../voter-session';

const PHASE_TONES = {
	upcoming: 'primary',
	open: 'success',
	closed: 'neutral',
	cancelled: 'error',
} as const;

interface ElectionCardProps {
	session: VoterSession;
	/** Called when the countdown reaches the opening or the close. */
	onPhaseEnd: () => void;
}

export function ElectionCard({ session, onPhaseEnd }: ElectionCardProps): ReactElement {
	const { t } = useTranslation('voting');
	const { formatZonedTime } = useFormat();
	const { title, organisationName, opensAt, timeZone, offices } = session.sealed.configuration;
	const phase = getVotingPhase(session);
	const canVote = phase === 'upcoming' || (phase === 'open' && !session.hasVoted);
	const countdownTarget = phase === 'upcoming' ? opensAt : session.closesAt;
	const motionCount = offices.filter(({ motion }) => motion !== null).length;
	const officeCount = offices.length - motionCount;
	return (
		<Card>
			<Stack gap="xs">
				<Text role="heading" variant="cardTitle">
					{title}
				</Text>
				<Row spread wrap gap="xs">
					<Text variant="supporting" color="textSecondary" style={styles.organisation}>
						{organisationName}
					</Text>
					<Badge
						dot={phase === 'open'}
						tone={PHASE_TONES[phase]}
						label={t(`election.phases.${phase}`)}
					/>
				</Row>
			</Stack>
			{canVote && (
				<Stack gap="sm">
					<Text variant="label">
						{t(phase === 'upcoming' ? 'election.timeToOpen' : 'election.timeLeft')}
					</Text>
					<Countdown
						key={countdownTarget}
						target={countdownTarget}
						clockOffsetMs={session.clockOffsetMs}
						onElapsed={onPhaseEnd}
					/>
				</Stack>
			)}
			{phase !== 'cancelled' && (
				<Stack gap="sm">
					{phase === 'upcoming' && (
						<Note icon="clock">
							{t('election.opens', { time: formatZonedTime(opensAt, timeZone) })}
						</Note>
					)}
					<Note icon="calendar-day">
						{t(phase === 'closed' ? 'election.closed' : 'election.closes', {
							time: formatZonedTime(session.closesAt, timeZone),
						})}
					</Note>
					{canVote && officeCount > 0 && (
						<Note icon="list-check">{t('election.officeCount', { count: officeCount })}</Note>
					)}
					{canVote && motionCount > 0 && (
						<Note icon="gavel">{t('election.motionCount', { count: motionCount })}</Note>
					)}
				</Stack>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({ organisation: { flexGrow: 1, flexBasis: '55%' } });
