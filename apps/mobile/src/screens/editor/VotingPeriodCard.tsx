import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components';
import { useFormat } from '../../hooks';
import { joinDetails } from './describe-draft';
import { toLocalTime } from './local-time';

interface VotingPeriodCardProps {
	opensAt: string;
	closesAt: string;
	timeZone: string;
	/** If given and later than `opensAt`, voting opens at Publish and lasts from this instant. */
	now?: string;
}

function getDayPeriod(
	localTime: string,
): 'midnight' | 'noon' | 'night' | 'morning' | 'afternoon' | 'evening' {
	const timeOfDay = localTime.slice(11, 16);
	if (timeOfDay === '00:00' || timeOfDay === '12:00') {
		return timeOfDay === '00:00' ? 'midnight' : 'noon';
	}
	return (['night', 'morning', 'afternoon', 'evening'] as const)[
		Math.floor(Number(timeOfDay.slice(0, 2)) / 6)
	]!;
}

/** Shows both times in full and the duration, to expose an error such as noon for midnight. */
export function VotingPeriodCard({
	opensAt,
	closesAt,
	timeZone,
	now = opensAt,
}: VotingPeriodCardProps): ReactElement {
	const { t } = useTranslation('editor');
	const { formatDate, formatDuration, formatTimeZone } = useFormat();
	const opensAtPublish = Date.parse(opensAt) < Date.parse(now);
	const formatTime = (instant: string): string => formatDate(instant, 'fullDateTime', timeZone);
	const describeTime = (instant: string): string =>
		joinDetails(
			t(`period.dayPeriods.${getDayPeriod(toLocalTime(Date.parse(instant), timeZone))}`),
			formatTimeZone(instant, timeZone),
		);
	return (
		<RowGroup>
			<ListRow
				icon="lock-open"
				iconTone="success"
				title={
					opensAtPublish
						? t('period.opensAtOnce')
						: t('period.opens', { time: formatTime(opensAt) })
				}
				subtitle={
					opensAtPublish
						? t('period.openTimePassed', { time: formatTime(opensAt) })
						: describeTime(opensAt)
				}
			/>
			<ListRow
				icon="lock"
				title={t('period.closes', { time: formatTime(closesAt) })}
				subtitle={describeTime(closesAt)}
			/>
			<ListRow
				icon="hourglass-half"
				iconTone="neutral"
				title={t('period.duration', {
					duration: formatDuration(
						Math.max(60_000, Date.parse(closesAt) - Date.parse(opensAtPublish ? now : opensAt)),
					),
				})}
			/>
		</RowGroup>
	);
}
