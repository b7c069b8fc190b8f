import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Badge, Button, IconButton, Screen, StepBar, Strong, Text } from '../../../components';
import { type BallotPageProps, useBallot } from './ballot-context';
import { CandidateList, hasLongCandidateList } from './CandidateList';
import { BLANK_CHOICE, changeWriteInName, resolveChoice, toggleOption } from './choices';
import { MotionQuestion } from './MotionQuestion';
import { WriteInField } from './WriteInField';

export function ContestPage({ navigation, route }: BallotPageProps<'Contest'>): ReactElement {
	const { t } = useTranslation(['voting', 'common']);
	const { contests, choices, onChangeChoice, subtitle, offlineNotice, onClose } = useBallot();
	const { index, isChange } = route.params;
	const contest = contests[index];
	if (contest === undefined) {
		throw new RangeError(`Contest index ${index} is outside 0..${contests.length - 1}.`);
	}
	const { office } = contest;
	const choice = choices[office.id] ?? BLANK_CHOICE;
	const resolved = resolveChoice(contest, choice);
	const isAtLimit = office.seats > 1 && resolved.voteCount === office.seats;
	const hasMotions = contests.some((other) => other.office.motion !== null);
	const isLongList = hasLongCandidateList(contest);
	const selectedCountText = t('contest.selectedCount', {
		count: resolved.voteCount,
		total: office.seats,
	});

	const toggleChoice = (optionId: string): void => {
		const newChoice = toggleOption(contest, choice, optionId);
		if (newChoice === choice) {
			AccessibilityInfo.announceForAccessibility(
				`${t('contest.limitReached', { count: office.seats })} ${t('contest.limitHint')}`,
			);
		}
		onChangeChoice(office.id, newChoice);
	};

	const getNextAction = (): { label: string; onPress: () => void } => {
		const nextContest = contests[index + 1];
		if (isChange) {
			return { label: t('contest.backToReview'), onPress: () => navigation.goBack() };
		}
		if (nextContest === undefined) {
			return { label: t('contest.review'), onPress: () => navigation.navigate('Review') };
		}
		return {
			label: t(nextContest.office.motion ? 'contest.nextMotion' : 'contest.nextOffice'),
			onPress: () => navigation.isFocused() && navigation.push('Contest', { index: index + 1 }),
		};
	};

	const renderFooterNotice = (): ReactElement | false => {
		if (resolved.problem) {
			return (
				<Text variant="label" color="error" align="center">
					{t('contest.fixWriteIn')}
				</Text>
			);
		}
		if (isAtLimit) {
			return (
				<Text variant="supporting" color="textSecondary" align="center">
					<Strong>{t('contest.limitReached', { count: office.seats })}</Strong>{' '}
					{t('contest.limitHint')}
				</Text>
			);
		}
		// On a small phone, the header and its badge would scroll away with a long list.
		return (
			isLongList && (
				<Text variant="label" align="center">
					{selectedCountText}
				</Text>
			)
		);
	};

	return (
		<Screen
			title={t(hasMotions ? 'contest.stepTitle' : 'contest.officeTitle', {
				position: index + 1,
				total: contests.length,
			})}
			subtitle={subtitle}
			actions={<IconButton icon="xmark" label={t('leave.action')} onPress={onClose} />}
			hero={<StepBar value={index + 1} total={contests.length} />}
			heading={office.title}
			description={
				office.motion
					? t('contest.motionInstruction')
					: t('contest.instruction', { count: office.seats })
			}
			headingAccessory={!office.motion && !isLongList && <Badge label={selectedCountText} />}
			offlineNotice={offlineNotice}
			body={office.motion ? 'scroll' : 'list'}
			footer={
				<>
					{renderFooterNotice()}
					<Button {...getNextAction()} disabled={resolved.problem !== null} />
				</>
			}
		>
			{office.motion ? (
				<MotionQuestion
					title={office.title}
					motion={office.motion}
					selectedOptionIds={resolved.optionIds}
					onToggle={toggleChoice}
				/>
			) : (
				<CandidateList
					contest={contest}
					selectedOptionIds={resolved.optionIds}
					onToggle={toggleChoice}
					footer={
						contest.hasWriteInField && (
							<WriteInField
								contest={contest}
								value={choice.writeInName}
								resolved={resolved}
								onChangeText={(text) =>
									onChangeChoice(office.id, changeWriteInName(contest, choice, text))
								}
							/>
						)
					}
				/>
			)}
		</Screen>
	);
}
