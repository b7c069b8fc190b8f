import { type LostCodeRequest, useRequestLostCodeMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
	Button,
	Card,
	EmptyState,
	FormError,
	FormTextField,
	Note,
	Screen,
	useAnnouncement,
	useServerErrors,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';

export function LostCodeScreen({ navigation }: ScreenProps<'LostCode'>): ReactElement {
	const { t } = useTranslation(['registration', 'common']);
	const [requestLostCode, { isSuccess, isLoading, reset }] = useRequestLostCodeMutation();
	const form = useForm<LostCodeRequest>({ defaultValues: { email: '' } });
	const showErrors = useServerErrors(form);
	useAnnouncement(isSuccess ? t('lostCode.sent.title') : undefined);

	const submitForm = form.handleSubmit((lostCodeRequest) =>
		requestLostCode({ lostCodeRequest }).unwrap().catch(showErrors),
	);

	if (isSuccess) {
		return (
			<Screen
				heading={t('lostCode.title')}
				footer={<Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />}
			>
				<EmptyState
					icon="envelope-open-text"
					title={t('lostCode.sent.title')}
					message={t('lostCode.sent.message', { email: form.getValues('email').trim() })}
					action={{ variant: 'text', label: t('lostCode.sent.tryAnother'), onPress: reset }}
				/>
				<Note icon="envelope">{t('checkSpam')}</Note>
			</Screen>
		);
	}
	return (
		<Screen
			heading={t('lostCode.title')}
			description={t('lostCode.description')}
			footer={<Button label={t('lostCode.submit')} busy={isLoading} onPress={submitForm} />}
		>
			<FormError control={form.control} />
			<Card>
				<FormTextField
					control={form.control}
					name="email"
					rules={{ required: true }}
					kind="email"
					label={t('email')}
					hint={t('lostCode.emailHint')}
					returnKeyType="send"
					onSubmitEditing={() => void submitForm()}
				/>
			</Card>
			<Note icon="shield-halved">{t('lostCode.note')}</Note>
		</Screen>
	);
}
