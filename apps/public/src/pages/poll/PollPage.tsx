import { faSquarePollVertical } from '@fortawesome/free-solid-svg-icons';
import { hasErrorCode, type PollView, useLivePoll, usePollAnswer } from '@tallyseal/api';
import { useLocalizer } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Introduction } from '../../components/Introduction';
import { Notice, RequestErrorNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Skeleton } from '../../components/Skeleton';
import { PollCounts } from './PollCounts';
import { PollForm } from './PollForm';
import { useSavedAnswer } from './use-saved-answer';

function Poll({ poll, onAnswered }: { poll: PollView; onAnswered: () => unknown }): ReactElement {
	const { t } = useTranslation('polls');
	const { format } = useLocalizer();
	const [savedAnswer, saveAnswer] = useSavedAnswer(poll.slug);
	const answer = usePollAnswer(poll.slug, savedAnswer, saveAnswer);
	const time = format.formatDate(poll.closesAt, 'dateTime');
	return (
		<Page title={poll.question} eyebrow={poll.organisationName}>
			<section className="card stack-loose">
				<div className="heading-row">
					<p className="hint">{t(poll.isOpen ? 'closesAt' : 'closedAt', { time })}</p>
					<Badge tone="warning" text={t('nonBinding')} />
				</div>
				<div className="live-region" role="status">
					{answer.hasAnswered && <Notice tone="success" message={t('response.counted')} />}
				</div>
				{Boolean(answer.error) && <RequestErrorNotice error={answer.error} />}
				{poll.isOpen && !answer.hasAnswered ? (
					<PollForm
						poll={poll}
						isSending={answer.isSending}
						onSend={(optionIndex) => answer.sendAnswer(optionIndex).then(onAnswered)}
					/>
				) : (
					<PollCounts poll={poll} ownOptionIndex={answer.ownOptionIndex} />
				)}
			</section>
			<p className="hint page-footnote">{t('response.note')}</p>
		</Page>
	);
}

export function PollPage({ slug }: { slug: string }): ReactElement {
	const { t } = useTranslation('polls');
	const { currentData: poll, error, refetch } = useLivePoll(slug);
	const isNotFound = hasErrorCode(error, 'not_found');
	if (poll && !isNotFound) {
		return <Poll poll={poll} onAnswered={refetch} />;
	}
	return (
		<Page title={t('poll')}>
			<section className="card">
				{isNotFound && (
					<Introduction
						icon={faSquarePollVertical}
						tone="neutral"
						title={t('notFound.title')}
						message={t('notFound.message')}
					/>
				)}
				{!isNotFound &&
					(error ? (
						<RequestErrorNotice error={error} onRetry={refetch} />
					) : (
						<Skeleton rowCount={3} />
					))}
			</section>
		</Page>
	);
}
