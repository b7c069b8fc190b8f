import type { PollView } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row, Stack, Text } from '../../components';
import { useFormat } from '../../hooks';
import { PollStateBadge } from './PollStateBadge';

export function PollHeading({ poll }: { poll: PollView }): ReactElement {
	const { t } = useTranslation('polls');
	const { formatDate } = useFormat();
	const time = formatDate(poll.closesAt, 'dateTime');
	return (
		<Stack gap="sm">
			<Row gap="sm" wrap>
				<PollStateBadge isOpen={poll.isOpen} />
				<Badge label={t('nonBinding')} tone="warning" />
			</Row>
			<Text variant="cardTitle" role="heading">
				{poll.question}
			</Text>
			<Text variant="supporting" color="textSecondary">
				{t(poll.isOpen ? 'closesAt' : 'closedAt', { time })}
			</Text>
		</Stack>
	);
}
