import { type Motion, MOTION_OPTION_IDS } from '@tallyseal/protocol';
import { describeMotionRule, useLocalizer } from '@tallyseal/verification';
import type { ReactElement } from 'react';

import { Card, Inset, RadioRow, RowGroup, Text } from '../../../components';

interface MotionQuestionProps {
	title: string;
	motion: Motion;
	selectedOptionIds: string[];
	onToggle: (optionId: string) => void;
}

export function MotionQuestion({
	title,
	motion,
	selectedOptionIds,
	onToggle,
}: MotionQuestionProps): ReactElement {
	const localizer = useLocalizer();
	const { t } = localizer;
	return (
		<>
			<Card>
				<Text>{motion.text}</Text>
				<Inset accessible>
					<Text variant="badge" color="textSecondary">
						{t('voting:contest.motionRule')}
					</Text>
					<Text variant="supporting">{describeMotionRule(motion, localizer)}</Text>
				</Inset>
			</Card>
			<RowGroup role="radiogroup" aria-label={title}>
				{MOTION_OPTION_IDS.map((answer) => (
					<RadioRow
						key={answer}
						title={t(`results:motion.answers.${answer}`)}
						checked={selectedOptionIds.includes(answer)}
						onSelect={() => onToggle(answer)}
					/>
				))}
			</RowGroup>
		</>
	);
}
