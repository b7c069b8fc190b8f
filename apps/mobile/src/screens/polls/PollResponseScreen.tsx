import { hasErrorCode, useLivePoll, usePollAnswer } from '@tallyseal/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Banner,
	Button,
	Card,
	EmptyState,
	ErrorBanner,
	Note,
	QueryState,
	RadioRow,
	RowGroup,
	Screen,
	Stack,
	useAnnouncement,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store';
import { pollAnswerSaved } from '../../store/poll-device-slice';
import { PollCounts } from './PollCounts';
import { PollHeading } from './PollHeading';

export function PollResponseScreen({ route }: ScreenProps<'PollResponse'>): ReactElement {
	const { t } = useTranslation('polls');
	const { slug } = route.params;
	const dispatch = useAppDispatch();
	const query = useLivePoll(slug);
	const savedAnswer = useAppSelector((state) => state.pollDevice.answersBySlug[slug]);
	const answer = usePollAnswer(slug, savedAnswer, (nextAnswer) =>
		dispatch(pollAnswerSaved({ slug, answer: nextAnswer })),
	);
	const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
	const canAnswer = query.currentData?.isOpen === true && !answer.hasAnswered;
	useAnnouncement(answer.hasAnswered ? t('response.counted') : undefined);

	if (hasErrorCode(query.error, 'not_found')) {
		return (
			<Screen title={t('poll')} leading="close">
				<EmptyState
					icon="square-poll-vertical"
					tone="neutral"
					title={t('notFound.title')}
					message={t('notFound.message')}
				/>
			</Screen>
		);
	}
	return (
		<Screen
			title={t('poll')}
			subtitle={query.currentData?.organisationName}
			leading="close"
			onRefresh={query.refetch}
			footer={
				canAnswer && (
					<>
						<ErrorBanner error={answer.error} />
						<Button
							label={t('response.send')}
							disabled={selectedIndex === null}
							busy={answer.isSending}
							onPress={() => selectedIndex !== null && answer.sendAnswer(selectedIndex)}
						/>
					</>
				)
			}
		>
			<QueryState query={query}>
				{(poll) => (
					<>
						{answer.hasAnswered && (
							<Banner tone="success" icon="circle-check" title={t('response.counted')} />
						)}
						<Card>
							<PollHeading poll={poll} />
						</Card>
						{canAnswer ? (
							<Stack role="radiogroup" aria-label={poll.question}>
								<RowGroup>
									{poll.options.map(({ label }, index) => (
										<RadioRow
											key={label}
											title={label}
											checked={index === selectedIndex}
											onSelect={() => setSelectedIndex(index)}
										/>
									))}
								</RowGroup>
							</Stack>
						) : (
							<PollCounts poll={poll} ownOptionIndex={answer.ownOptionIndex} />
						)}
						<Note icon="circle-info">{t('response.note')}</Note>
					</>
				)}
			</QueryState>
		</Screen>
	);
}
