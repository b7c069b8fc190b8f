import { useCreateOrganisationMutation, useUpdateOrganisationMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, SelectField, useLeaveConfirmation, useSubmit } from '../../components';
import { useLanguage } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store';
import { selectAccount } from '../../store/session-slice';
import { AccountField } from './AccountField';
import { LANGUAGE_OPTIONS } from './language-options';
import { refreshAccount } from './session-thunks';

/** Edits the account's organisation, or creates one if it has none. */
export function OrganisationFormScreen({
	navigation,
}: ScreenProps<'OrganisationForm'>): ReactElement {
	const { t } = useTranslation(['account', 'common']);
	const dispatch = useAppDispatch();
	const language = useLanguage();
	const organisation = useAppSelector(selectAccount)?.organisation;
	const [createOrganisation] = useCreateOrganisationMutation();
	const [updateOrganisation] = useUpdateOrganisationMutation();
	const form = useForm({
		defaultValues: { name: organisation?.name ?? '', locale: organisation?.locale ?? language },
	});
	const { allowLeaving } = useLeaveConfirmation(form.formState.isDirty);

	const submit = useSubmit(form, async (profileRequest) => {
		const saveOrganisation = organisation ? updateOrganisation : createOrganisation;
		const account = await saveOrganisation({ profileRequest }).unwrap();
		allowLeaving();
		navigation.goBack();
		await dispatch(refreshAccount(account));
	});

	return (
		<FormScreen
			heading={t(organisation ? 'organisation.editTitle' : 'chooseOrganisation.create')}
			control={form.control}
			submitButton={{
				label: t(organisation ? 'common:actions.save' : 'organisation.create'),
				onPress: submit,
			}}
		>
			<Card>
				<AccountField
					control={form.control}
					name="name"
					kind="name"
					label={t('fields.organisationName')}
					hint={t('organisation.nameHint')}
				/>
				<Controller
					control={form.control}
					name="locale"
					render={({ field: { value, onChange } }) => (
						<SelectField
							label={t('fields.language')}
							hint={t('organisation.languageHint')}
							options={LANGUAGE_OPTIONS}
							value={value}
							onChange={onChange}
						/>
					)}
				/>
			</Card>
		</FormScreen>
	);
}
