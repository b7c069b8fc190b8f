import { type PollInput, useCreatePollMutation } from '@tallyseal/api';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfHour } from 'date-fns/startOfHour';
import { type ReactElement, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
	Button,
	Card,
	FormScreen,
	FormTextField,
	IconButton,
	Note,
	Section,
	Stack,
	useLeaveConfirmation,
	useSubmit,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { CloseTimeField } from './CloseTimeField';

const MIN_OPTION_COUNT = 2;
const MAX_OPTION_COUNT = 20;

function createDefaultValues(): PollInput {
	return {
		question: '',
		options: ['', ''],
		closesAt: startOfHour(addWeeks(Date.now(), 1)).toISOString(),
	};
}

export function NewPollScreen({ navigation }: ScreenProps<'NewPoll'>): ReactElement {
	const { t } = useTranslation('polls');
	const [defaultValues] = useState(createDefaultValues);
	const form = useForm({ defaultValues });
	const options = useWatch({ control: form.control, name: 'options' });
	const { allowLeaving } = useLeaveConfirmation(form.formState.isDirty);
	const [createPoll] = useCreatePollMutation();

	// useFieldArray supports only arrays of objects.
	const replaceOptions = (nextOptions: string[]): void =>
		form.reset({ ...form.getValues(), options: nextOptions }, { keepDefaultValues: true });

	const submit = useSubmit(form, async (pollInput) => {
		const { slug } = await createPoll({ pollInput }).unwrap();
		allowLeaving();
		navigation.replace('PollDetails', { slug });
	});

	return (
		<FormScreen
			title={t('newPoll')}
			leading="close"
			control={form.control}
			submitButton={{ label: t('form.create'), onPress: submit }}
		>
			<Card>
				<Stack gap="lg">
					<FormTextField
						control={form.control}
						name="question"
						rules={{ required: true }}
						label={t('form.question')}
					/>
					<Controller
						control={form.control}
						name="closesAt"
						render={({ field, fieldState }) => (
							<CloseTimeField
								value={field.value}
								error={fieldState.error?.message}
								onChange={field.onChange}
							/>
						)}
					/>
				</Stack>
			</Card>
			<Section title={t('form.options')}>
				<Card>
					<Stack gap="lg">
						{options.map((_option, index) => (
							<FormTextField
								key={index}
								control={form.control}
								name={`options.${index}`}
								rules={{ required: true }}
								label={t('form.option', { number: index + 1 })}
								trailing={
									options.length > MIN_OPTION_COUNT && (
										<IconButton
											icon="xmark"
											color="textSecondary"
											label={t('form.removeOption', { number: index + 1 })}
											onPress={() =>
												replaceOptions(options.filter((_other, otherIndex) => otherIndex !== index))
											}
										/>
									)
								}
							/>
						))}
						{options.length < MAX_OPTION_COUNT && (
							<Button
								compact
								variant="tonal"
								icon="plus"
								label={t('form.addOption')}
								onPress={() => replaceOptions([...options, ''])}
							/>
						)}
					</Stack>
				</Card>
			</Section>
			<Note icon="circle-info">{t('form.note')}</Note>
		</FormScreen>
	);
}
