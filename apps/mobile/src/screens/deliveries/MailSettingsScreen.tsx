import {
	type MailPreferencesBody,
	useGetMailPreferencesQuery,
	useUpdateMailPreferencesMutation,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
	Button,
	Card,
	FormError,
	FormTextField,
	Note,
	QueryState,
	Screen,
	Section,
	useLeaveConfirmation,
	useServerErrors,
	useToast,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { MessageField } from './MessageField';

export function MailSettingsScreen({
	navigation,
	route,
}: ScreenProps<'MailSettings'>): ReactElement {
	const { electionId } = route.params;
	const { t } = useTranslation(['deliveries', 'common']);
	const showToast = useToast();
	const query = useGetMailPreferencesQuery({ electionId });
	const [updatePreferences, { isLoading }] = useUpdateMailPreferencesMutation();
	const form = useForm<MailPreferencesBody>({
		values: query.currentData,
		resetOptions: { keepDirtyValues: true },
	});
	const showErrors = useServerErrors(form);
	const { allowLeaving } = useLeaveConfirmation(Object.keys(form.formState.dirtyFields).length > 0);

	const submitForm = form.handleSubmit((mailPreferencesBody) =>
		updatePreferences({ electionId, mailPreferencesBody })
			.unwrap()
			.then(() => {
				showToast(t('settings.saved'));
				allowLeaving();
				navigation.goBack();
			}, showErrors),
	);

	return (
		<Screen
			title={t('settings.title')}
			footer={
				query.currentData && (
					<>
						<FormError control={form.control} />
						<Button label={t('common:actions.save')} busy={isLoading} onPress={submitForm} />
					</>
				)
			}
		>
			<QueryState query={query}>
				{() => (
					<>
						<Card>
							<FormTextField
								control={form.control}
								name="replyTo"
								rules={{ required: true }}
								kind="email"
								label={t('settings.replyTo')}
								hint={t('settings.replyToHint')}
							/>
						</Card>
						<Section title={t('settings.credentialMail')}>
							<Card>
								<MessageField
									electionId={electionId}
									kind="credential"
									control={form.control}
									name="credentialMessage"
								/>
							</Card>
						</Section>
						<Note icon="globe">{t('settings.languageNote')}</Note>
					</>
				)}
			</QueryState>
		</Screen>
	);
}
