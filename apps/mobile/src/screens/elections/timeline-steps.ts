import type { ElectionOverview } from '@tallyseal/api';
import type { Formatter } from '@tallyseal/i18n';
import type { TFunction } from 'i18next';
import type { TimelineStep } from '../../components';
import { isCertifiedWithoutQuorum, type Published } from './election-state';

const STAGES = ['draft', 'published', 'open', 'closed', 'tallied', 'certified'] as const;

type Stage = (typeof STAGES)[number];

export function buildTimelineSteps(
	t: TFunction<'console'>,
	{ formatDate }: Formatter,
	election: Published<ElectionOverview>,
): TimelineStep[] {
	const { state, timeZone, opensAt, publishedAt, cancelledAt, boardThreshold } = election;
	const times: Record<Stage, string | null> = {
		draft: election.createdAt,
		published: publishedAt,
		// An opening time in the past took effect at Publish.
		open: Date.parse(opensAt) < Date.parse(publishedAt ?? opensAt) ? publishedAt : opensAt,
		closed: election.closesAt,
		tallied: election.talliedAt,
		certified: election.certifiedAt,
	};
	const describeTime = (stage: Stage): string | undefined => {
		const time = times[stage];
		if (time) {
			return formatDate(
				time,
				stage === 'open' || stage === 'closed' ? 'shortDateTime' : 'shortDate',
				timeZone,
			);
		}
		return stage === 'tallied' && boardThreshold
			? t('timeline.needsBoard', { count: boardThreshold })
			: undefined;
	};
	const buildStep = (stage: Stage, status: TimelineStep['status']): TimelineStep => ({
		title: t(`timeline.${stage}`),
		status,
		detail: status === 'current' && stage === 'open' ? t('timeline.now') : describeTime(stage),
	});

	if (state === 'cancelled') {
		const cancellationTime = Date.parse(cancelledAt ?? '');
		return [
			...STAGES.filter((stage) => Date.parse(times[stage] ?? '') <= cancellationTime).map((stage) =>
				buildStep(stage, 'done'),
			),
			{
				title: t('states.cancelled'),
				status: 'failed',
				detail: formatDate(cancellationTime, 'shortDateTime', timeZone),
			},
		];
	}
	const currentIndex = state === 'certified' ? STAGES.length : STAGES.indexOf(state);
	return STAGES.map((stage, index) => {
		if (stage === 'certified' && isCertifiedWithoutQuorum(election)) {
			return { ...buildStep(stage, 'failed'), title: t('states.quorumMissed') };
		}
		const pendingStatus = index === currentIndex ? 'current' : 'upcoming';
		return buildStep(stage, index < currentIndex ? 'done' : pendingStatus);
	});
}
