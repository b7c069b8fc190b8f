import { useCreateReminderMutation, useGetRemindersQuery } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
	Button,
	Card,
	FormError,
	Note,
	QueryState,
	RowGroup,
	Screen,
	SwitchRow,
	useConfirm,
	useLeaveConfirmation,
	useNow,
	useServerErrors,
	useToast,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { DAY_MS, toLocalTime } from '../editor/local-time';
import { LocalTimeField } from '../editor/LocalTimeField';
import { MessageField } from './MessageField';

interface ReminderValues {
	message: string;
	isScheduled: boolean;
	localSendAt: string | null;
}

export function NewReminderScreen({ navigation, route }: ScreenProps<'NewReminder'>): ReactElement {
	const { electionId } = route.params;
	const { t } = useTranslation('deliveries');
	const confirm = useConfirm();
	const showToast = useToast();
	const now = useNow(DAY_MS);
	const query = useGetRemindersQuery({ electionId });
	const overview = query.currentData;
	const [createReminder, { isLoading }] = useCreateReminderMutation();
	const form = useForm<ReminderValues>({
		defaultValues: { message: '', isScheduled: false, localSendAt: null },
	});
	const { control } = form;
	const isScheduled = useWatch({ control, name: 'isScheduled' });
	const showErrors = useServerErrors(form);
	const { allowLeaving } = useLeaveConfirmation(form.formState.isDirty);

	const confirmSending = (): Promise<boolean> =>
		confirm({
			title: t('newReminder.confirm.title', { count: overview?.voterCount ?? 0 }),
			message: t('newReminder.confirm.message'),
			confirmLabel: t('newReminder.confirm.button'),
		});

	const submitForm = form.handleSubmit(async ({ message, localSendAt }) => {
		if (!isScheduled && !(await confirmSending())) {
			return;
		}
		const reminderRequest = { message, localSendAt: isScheduled ? localSendAt : null };
		await createReminder({ electionId, reminderRequest })
			.unwrap()
			.then(() => {
				showToast(t(isScheduled ? 'newReminder.scheduled' : 'newReminder.sent'));
				allowLeaving();
				navigation.goBack();
			}, showErrors);
	});

	return (
		<Screen
			title={t('newReminder.title')}
			subtitle={overview?.title}
			leading="close"
			footer={
				overview && (
					<>
						<FormError control={control} />
						<Button
							icon={isScheduled ? 'clock' : 'paper-plane'}
							label={t(isScheduled ? 'newReminder.schedule' : 'newReminder.sendNow')}
							busy={isLoading}
							onPress={submitForm}
						/>
					</>
				)
			}
		>
			<QueryState query={query}>
				{({ timeZone }) => (
					<>
						<Card>
							<MessageField
								electionId={electionId}
								kind="reminder"
								control={control}
								name="message"
							/>
						</Card>
						<RowGroup>
							<SwitchRow
								title={t('newReminder.sendLater')}
								value={isScheduled}
								onChange={(value) => form.setValue('isScheduled', value)}
							/>
						</RowGroup>
						{isScheduled && (
							<Card>
								<Controller
									control={control}
									name="localSendAt"
									rules={{ required: t('newReminder.timeRequired') }}
									render={({ field, fieldState }) => (
										<LocalTimeField
											label={t('newReminder.time')}
											hint={t('newReminder.timeHint')}
											value={field.value}
											suggestedValue={toLocalTime(now + DAY_MS, timeZone)}
											timeZone={timeZone}
											error={fieldState.error?.message}
											onChange={field.onChange}
										/>
									)}
								/>
							</Card>
						)}
						<Note icon="shield-halved">{t('reminders.wholeRoll')}</Note>
					</>
				)}
			</QueryState>
		</Screen>
	);
}
