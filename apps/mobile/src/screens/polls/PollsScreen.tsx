import { api, type PollView } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, EmptyState, ListRow, PagedList } from '../../components';
import { useFormat, usePagedQuery } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { ConsoleScreen } from '../account/ConsoleScreen';

function PollRow({ poll }: { poll: PollView }): ReactElement {
	const { t } = useTranslation('polls');
	const { formatDate } = useFormat();
	const navigation = useRootNavigation();
	const time = formatDate(poll.closesAt, 'shortDateTime');
	const subtitleParts = [
		t('answerCount', { count: poll.voteCount }),
		t(poll.isOpen ? 'closesAt' : 'closedAt', { time }),
	];
	return (
		<ListRow
			icon="square-poll-vertical"
			iconTone={poll.isOpen ? 'primary' : 'neutral'}
			title={poll.question}
			subtitle={subtitleParts.join(' · ')}
			trailing={poll.isOpen && <Badge label={t('open')} tone="success" dot />}
			onPress={() => navigation.navigate('PollDetails', { slug: poll.slug })}
		/>
	);
}

export function PollsScreen(): ReactElement {
	const { t } = useTranslation('polls');
	const navigation = useRootNavigation();
	const polls = usePagedQuery(api.endpoints.listPolls, {});
	const openNewPoll = (): void => navigation.navigate('NewPoll');
	return (
		<ConsoleScreen
			title={t('title')}
			body="list"
			actions={
				polls.items.length > 0 && (
					<Button
						compact
						icon="plus"
						label={t('new')}
						aria-label={t('newPoll')}
						onPress={openNewPoll}
					/>
				)
			}
		>
			<PagedList
				query={polls}
				getKey={(poll) => poll.slug}
				renderItem={(poll) => <PollRow poll={poll} />}
				empty={
					<EmptyState
						icon="square-poll-vertical"
						title={t('empty.title')}
						message={t('empty.message')}
						action={{ label: t('newPoll'), icon: 'plus', onPress: openNewPoll }}
					/>
				}
			/>
		</ConsoleScreen>
	);
}
