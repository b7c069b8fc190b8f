import { api, type PollView } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, PagedList, Row, Stack, Text } from '../../components';
import { useFormat, usePagedQuery } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { ConsoleScreen } from '../account/ConsoleScreen';
import { PollStateBadge } from './PollStateBadge';

function PollCard({ poll }: { poll: PollView }): ReactElement {
	const { t } = useTranslation('polls');
	const { formatDate } = useFormat();
	const navigation = useRootNavigation();
	const time = formatDate(poll.closesAt, 'shortDateTime');
	return (
		<Card onPress={() => navigation.navigate('PollDetails', { slug: poll.slug })}>
			<Stack gap="xs">
				<Text variant="rowTitle">{poll.question}</Text>
				<Text variant="supporting" color="textSecondary">
					{t(poll.isOpen ? 'closesAt' : 'closedAt', { time })}
				</Text>
			</Stack>
			<Row spread wrap>
				<PollStateBadge isOpen={poll.isOpen} />
				<Text variant="label">{t('answerCount', { count: poll.voteCount })}</Text>
			</Row>
		</Card>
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
				appearance="cards"
				getKey={(poll) => poll.slug}
				renderItem={(poll) => <PollCard poll={poll} />}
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
