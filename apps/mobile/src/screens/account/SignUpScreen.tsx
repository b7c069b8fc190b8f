import { useSignUpMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
	Button,
	Card,
	FormScreen,
	FormTextField,
	useLeaveConfirmation,
	useSubmit,
} from '../../components';
import { useLanguage } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store';
import { signUpStarted } from '../../store/session-slice';
import { AccountField } from './AccountField';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
	const { t } = useTranslation('account');
	const dispatch = useAppDispatch();
	const locale = useLanguage();
	const [signUp, { isSuccess }] = useSignUpMutation();
	const form = useForm({
		defaultValues: { name: '', email: '', password: '', organisationName: '' },
	});
	const { control } = form;
	useLeaveConfirmation(form.formState.isDirty && !isSuccess);

	const submit = useSubmit(form, async (values) => {
		const organisationName = values.organisationName.trim() || null;
		const { signUpToken } = await signUp({
			signUpRequest: { ...values, organisationName, locale },
		}).unwrap();
		const email = values.email.trim();
		dispatch(signUpStarted({ email, signUpToken }));
		// This screen stays underneath, so that a mistyped address can be corrected.
		navigation.navigate('VerifyEmail', { email });
	});

	return (
		<FormScreen
			heading={t('signUp.title')}
			description={t('signUp.description')}
			control={control}
			submitButton={{ label: t('signUp.submit'), onPress: submit }}
		>
			<Card>
				<AccountField
					control={control}
					name="name"
					kind="name"
					autoComplete="name"
					onSubmitEditing={() => form.setFocus('email')}
				/>
				<AccountField
					control={control}
					name="email"
					kind="email"
					onSubmitEditing={() => form.setFocus('password')}
				/>
				<AccountField
					control={control}
					name="password"
					kind="newPassword"
					label={t('fields.password')}
					onSubmitEditing={() => form.setFocus('organisationName')}
				/>
				<FormTextField
					control={control}
					name="organisationName"
					kind="name"
					label={t('fields.organisationName')}
					hint={t('signUp.organisationHint')}
					onSubmitEditing={submit}
				/>
			</Card>
			<Button
				variant="text"
				label={t('signUp.signInInstead')}
				onPress={() => navigation.replace('SignIn')}
			/>
		</FormScreen>
	);
}
