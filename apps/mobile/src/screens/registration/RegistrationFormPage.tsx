import { type RegistrationForm, useRegisterVoterMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
	Card,
	FormScreen,
	FormTextField,
	LinkButton,
	Note,
	useLeaveConfirmation,
	useSubmit,
} from '../../components';
import { useFormat, useLanguage } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { AnswerField, type RegistrationValues } from './AnswerField';

interface RegistrationFormPageProps {
	electionId: string;
	election: RegistrationForm;
	onRegistered: (email: string) => void;
}

export function RegistrationFormPage({
	electionId,
	election,
	onRegistered,
}: RegistrationFormPageProps): ReactElement {
	const { t } = useTranslation('registration');
	const navigation = useRootNavigation();
	const { formatZonedTime } = useFormat();
	const locale = useLanguage();
	const [registerVoter] = useRegisterVoterMutation();
	const form = useForm<RegistrationValues>({
		defaultValues: {
			name: '',
			email: '',
			answers: Object.fromEntries(election.fields.map(({ id }) => [id, ''])),
		},
	});
	const { control, formState } = form;
	useLeaveConfirmation(formState.isDirty);

	const submit = useSubmit(
		form,
		async (values) => {
			await registerVoter({ electionId, registrationRequest: { ...values, locale } }).unwrap();
			onRegistered(values.email.trim());
		},
		{ already_registered: 'email' },
	);

	return (
		<FormScreen
			title={t('register.title')}
			heading={election.title}
			description={election.organisationName}
			control={control}
			submitButton={{ label: t('register.submit'), onPress: submit }}
		>
			<Card>
				<FormTextField
					control={control}
					name="name"
					rules={{ required: true }}
					kind="name"
					label={t('register.name')}
				/>
				<FormTextField
					control={control}
					name="email"
					rules={{ required: true }}
					kind="email"
					label={t('email')}
					hint={t('register.emailHint')}
				/>
				{election.fields.map((field) => (
					<AnswerField key={field.id} control={control} field={field} />
				))}
			</Card>
			<Note icon="calendar-day">
				{t('register.closesAt', { time: formatZonedTime(election.closesAt, election.timeZone) })}
			</Note>
			<Note icon="lock">{t('register.privacy')}</Note>
			<LinkButton label={t('register.lostCode')} onPress={() => navigation.navigate('LostCode')} />
		</FormScreen>
	);
}
