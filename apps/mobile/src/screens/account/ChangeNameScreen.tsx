import { useUpdateAccountMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, useLeaveConfirmation, useSubmit } from '../../components';
import { useLanguage } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store';
import { selectAccount } from '../../store/session-slice';
import { AccountField } from './AccountField';

export function ChangeNameScreen({ navigation }: ScreenProps<'ChangeName'>): ReactElement {
	const { t } = useTranslation(['account', 'common']);
	const locale = useLanguage();
	const account = useAppSelector(selectAccount);
	const [updateAccount] = useUpdateAccountMutation();
	const form = useForm({ defaultValues: { name: account?.name ?? '' } });
	const { allowLeaving } = useLeaveConfirmation(form.formState.isDirty);

	const submit = useSubmit(form, async ({ name }) => {
		await updateAccount({ profileRequest: { name, locale } }).unwrap();
		allowLeaving();
		navigation.goBack();
	});

	return (
		<FormScreen
			heading={t('account.changeName')}
			control={form.control}
			submitButton={{ label: t('common:actions.save'), onPress: submit }}
		>
			<Card>
				<AccountField control={form.control} name="name" kind="name" onSubmitEditing={submit} />
			</Card>
		</FormScreen>
	);
}
