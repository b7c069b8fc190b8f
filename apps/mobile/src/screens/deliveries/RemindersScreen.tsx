import {
	type ReminderItem,
	type ReminderOverview,
	useCancelReminderMutation,
	useGetRemindersQuery,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
	Badge,
	Button,
	Card,
	EmptyState,
	Inset,
	Note,
	QueryState,
	Row,
	Screen,
	Text,
	useConfirm,
	useOutcomeToast,
} from '../../components';
import { useFormat } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { isBeforeClose } from '../elections/election-state';

interface ReminderCardProps {
	electionId: string;
	reminder: ReminderItem;
	timeZone: string;
}

function ReminderCard({ electionId, reminder, timeZone }: ReminderCardProps): ReactElement {
	const { t } = useTranslation('deliveries');
	const confirm = useConfirm();
	const showOutcome = useOutcomeToast();
	const [cancelReminder, { isLoading }] = useCancelReminderMutation();
	const time = useFormat().formatZonedTime(reminder.sendAt, timeZone);
	const count = reminder.recipientCount;

	async function confirmCancellation(): Promise<void> {
		const isConfirmed = await confirm({
			title: t('reminders.cancel.title'),
			message: t('reminders.cancel.message', { time }),
			confirmLabel: t('reminders.cancel.button'),
			cancelLabel: t('reminders.cancel.keep'),
			destructive: true,
		});
		if (isConfirmed) {
			await showOutcome(cancelReminder({ electionId, reminderId: reminder.id }).unwrap(), () =>
				t('reminders.cancel.done'),
			);
		}
	}

	return (
		<Card>
			<Row>
				{count === null ? (
					<Badge icon="clock" label={t('reminders.scheduled')} />
				) : (
					<Badge tone="primary" icon="paper-plane" label={t('reminders.sent', { count })} />
				)}
			</Row>
			<Text variant="rowTitle">{time}</Text>
			{reminder.message !== '' && (
				<Inset>
					<Text variant="supporting">{reminder.message}</Text>
				</Inset>
			)}
			{count === null && (
				<Button
					compact
					variant="neutral"
					label={t('reminders.cancel.button')}
					busy={isLoading}
					onPress={confirmCancellation}
				/>
			)}
		</Card>
	);
}

export function RemindersScreen({ navigation, route }: ScreenProps<'Reminders'>): ReactElement {
	const { electionId } = route.params;
	const { t } = useTranslation('deliveries');
	const query = useGetRemindersQuery({ electionId });
	const canRemind = query.currentData && isBeforeClose(query.currentData.state);

	function renderReminders({ reminders, timeZone }: ReminderOverview): ReactElement {
		if (reminders.length === 0) {
			const message = t(canRemind ? 'reminders.empty.message' : 'reminders.empty.unavailable');
			return <EmptyState icon="bell" title={t('reminders.empty.title')} message={message} />;
		}
		return (
			<>
				{reminders.map((reminder) => (
					<ReminderCard
						key={reminder.id}
						electionId={electionId}
						reminder={reminder}
						timeZone={timeZone}
					/>
				))}
				<Note icon="shield-halved">{t('reminders.wholeRoll')}</Note>
			</>
		);
	}

	return (
		<Screen
			title={t('reminders.title')}
			subtitle={query.currentData?.title}
			onRefresh={query.refetch}
			footer={
				canRemind && (
					<Button
						icon="plus"
						label={t('newReminder.title')}
						onPress={() => navigation.navigate('NewReminder', { electionId })}
					/>
				)
			}
		>
			<QueryState query={query}>{renderReminders}</QueryState>
		</Screen>
	);
}
