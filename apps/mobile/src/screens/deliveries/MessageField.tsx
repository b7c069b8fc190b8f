import { type TestNoticeRequest, useSendTestNoticeMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, useOutcomeToast } from '../../components';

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
	const showOutcome = useOutcomeToast();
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
					showOutcome(
						sendTestNotice({ electionId, testNoticeRequest: { kind, message } }).unwrap(),
						({ email }) => t('message.testSent', { email }),
					)
				}
			/>
		</>
	);
}
