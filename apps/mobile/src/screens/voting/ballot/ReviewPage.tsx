import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen, StepBar } from '../../../components';
import { type BallotPageProps, useBallot } from './ballot-context';
import { BLANK_CHOICE, resolveChoice } from './choices';
import { ReviewCard } from './ReviewCard';

export function ReviewPage({ navigation }: BallotPageProps<'Review'>): ReactElement {
	const { t } = useTranslation('voting');
	const {
		electionTitle,
		contests,
		choices,
		subtitle,
		offlineNotice,
		isLocked,
		renderReviewFooter,
		onClose,
	} = useBallot();
	const entries = contests.map((contest) => ({
		contest,
		resolved: resolveChoice(contest, choices[contest.office.id] ?? BLANK_CHOICE),
	}));
	// The choices must not change while the cast request is in flight.
	usePreventRemove(isLocked, () => undefined);
	return (
		<Screen
			title={t('review.step')}
			subtitle={subtitle}
			leading={isLocked ? 'none' : 'back'}
			actions={!isLocked && <IconButton icon="xmark" label={t('leave.action')} onPress={onClose} />}
			hero={<StepBar value={contests.length} total={contests.length} />}
			heading={t('review.title')}
			description={electionTitle}
			offlineNotice={offlineNotice}
			footer={renderReviewFooter(entries.every(({ resolved }) => resolved.problem === null))}
		>
			{entries.map(({ contest, resolved }, index) => (
				<ReviewCard
					key={contest.office.id}
					contest={contest}
					resolved={resolved}
					onChange={() => navigation.push('Contest', { index, isChange: true })}
				/>
			))}
		</Screen>
	);
}
