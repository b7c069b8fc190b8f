import {
	type PollView,
	useClosePollMutation,
	useDeletePollMutation,
	useLivePoll,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Button,
	Card,
	ListRow,
	QrCode,
	QueryState,
	RowGroup,
	Screen,
	Section,
	Stack,
	Text,
	useConfirm,
	useOutcomeToast,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useServices } from '../../services';
import { PollCounts } from './PollCounts';
import { PollHeading } from './PollHeading';

function PollActions({ poll: { slug, isOpen } }: { poll: PollView }): ReactElement {
	const { t } = useTranslation('polls');
	const navigation = useRootNavigation();
	const confirm = useConfirm();
	const showOutcome = useOutcomeToast();
	const [closePoll] = useClosePollMutation();
	const [deletePoll] = useDeletePollMutation();

	const confirmAction = async (action: 'close' | 'delete'): Promise<void> => {
		const isConfirmed = await confirm({
			title: t(`${action}.title`),
			message: t(`${action}.message`),
			confirmLabel: t(`${action}.action`),
			destructive: true,
		});
		if (isConfirmed) {
			const request: Promise<unknown> =
				action === 'close'
					? closePoll({ slug }).unwrap()
					: deletePoll({ slug })
							.unwrap()
							.then(() => navigation.goBack());
			await showOutcome(request, () => t(`${action}.done`));
		}
	};

	return (
		<RowGroup>
			{isOpen && (
				<ListRow
					showsChevron={false}
					icon="lock"
					title={t('close.action')}
					onPress={() => confirmAction('close')}
				/>
			)}
			<ListRow
				icon="trash"
				iconTone="error"
				titleColor="error"
				showsChevron={false}
				title={t('delete.action')}
				onPress={() => confirmAction('delete')}
			/>
		</RowGroup>
	);
}

export function PollDetailsScreen({ route }: ScreenProps<'PollDetails'>): ReactElement {
	const { t } = useTranslation('polls');
	const { sharing } = useServices();
	const query = useLivePoll(route.params.slug);
	const url = query.currentData?.url;
	return (
		<Screen
			title={t('poll')}
			onRefresh={query.refetch}
			footer={
				url && (
					<Button
						icon="arrow-up-from-bracket"
						label={t('share.action')}
						onPress={() => sharing.shareText(url)}
					/>
				)
			}
		>
			<QueryState query={query}>
				{(poll) => (
					<>
						<Card>
							<PollHeading poll={poll} />
						</Card>
						<PollCounts poll={poll} />
						<Section title={t('share.title')}>
							<Card>
								<Stack align="center">
									<QrCode value={poll.url} label={t('share.qrLabel')} size={180} />
									<Text variant="supporting" color="textSecondary" align="center" selectable>
										{poll.url}
									</Text>
								</Stack>
							</Card>
						</Section>
						<PollActions poll={poll} />
					</>
				)}
			</QueryState>
		</Screen>
	);
}
