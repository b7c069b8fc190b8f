import { useChangePasswordMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, useSubmit, useToast } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store';
import { AccountField } from './AccountField';
import { startSession } from './session-thunks';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
	const { t } = useTranslation('account');
	const dispatch = useAppDispatch();
	const showToast = useToast();
	const [changePassword] = useChangePasswordMutation();
	const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });

	const submit = useSubmit(
		form,
		async (changePasswordRequest) => {
			await dispatch(startSession(await changePassword({ changePasswordRequest }).unwrap()));
			showToast(t('password.changed'));
			navigation.goBack();
		},
		{ wrong_password: 'currentPassword' },
	);

	return (
		<FormScreen
			heading={t('password.changeTitle')}
			description={t('password.description')}
			control={form.control}
			submitButton={{ label: t('password.submit'), onPress: submit }}
		>
			<Card>
				<AccountField
					control={form.control}
					name="currentPassword"
					kind="password"
					label={t('fields.currentPassword')}
					onSubmitEditing={() => form.setFocus('newPassword')}
				/>
				<AccountField
					control={form.control}
					name="newPassword"
					kind="newPassword"
					onSubmitEditing={submit}
				/>
			</Card>
		</FormScreen>
	);
}
