import { type TestNoticeRequest, useSendTestNoticeMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField } from '../../components';
import { useRequestFeedback } from '../registration/use-request-feedback';

interface MessageFieldProps<Values extends FieldValues> {
	electionId: string;
	kind: TestNoticeRequest['kind'];
	control: Control<Values>;
	name: FieldPath<Values>;
}

/** The organiser's own message in a mail, with a button that sends them a test of it. */
export function MessageField<Values extends FieldValues>({
	electionId,
	kind,
	control,
	name,
}: MessageFieldProps<Values>): ReactElement {
	const { t } = useTranslation('deliveries');
	const reportRequest = useRequestFeedback();
	const [sendTestNotice, { isLoading }] = useSendTestNoticeMutation();
	const message: string = useWatch({ control, name });
	return (
		<>
			<FormTextField
				control={control}
				name={name}
				multiline
				label={t('message.label')}
				hint={t(`message.hints.${kind}`)}
			/>
			<Button
				compact
				variant="tonal"
				icon="envelope"
				label={t('message.sendTest')}
				busy={isLoading}
				onPress={() =>
					reportRequest(
						sendTestNotice({ electionId, testNoticeRequest: { kind, message } }),
						({ email }) => t('message.testSent', { email }),
					)
				}
			/>
		</>
	);
}
