import { useRejectWriteInMutation, type WriteInItem, type WriteInRejection } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
	Button,
	FormError,
	FormTextField,
	Sheet,
	Text,
	useServerErrors,
	useToast,
} from '../../components';

const MAX_REASON_LENGTH = 500;

interface RejectionSheetProps {
	electionId: string;
	writeIn: WriteInItem;
	/** The typed reason is kept while the sheet is hidden. */
	visible: boolean;
	onClose: () => void;
}

export function RejectionSheet({
	electionId,
	writeIn,
	visible,
	onClose,
}: RejectionSheetProps): ReactElement {
	const { t } = useTranslation('writeIns');
	const showToast = useToast();
	const [rejectWriteIn, { isLoading }] = useRejectWriteInMutation();
	const form = useForm<WriteInRejection>({ defaultValues: { reason: '' } });
	const showErrors = useServerErrors(form);
	const { id, name } = writeIn;

	const submitRejection = form.handleSubmit(async (writeInRejection) => {
		const { error } = await rejectWriteIn({ electionId, writeInId: id, writeInRejection });
		if (error) {
			showErrors(error);
			return;
		}
		onClose();
		showToast(t('reject.done', { name }));
	});

	return (
		<Sheet
			visible={visible}
			title={t('reject.title', { name })}
			onClose={onClose}
			footer={
				<Button
					variant="danger"
					label={t('reject.confirm')}
					busy={isLoading}
					onPress={submitRejection}
				/>
			}
		>
			<Text color="textSecondary">{t('reject.message')}</Text>
			<FormTextField
				multiline
				control={form.control}
				name="reason"
				label={t('reject.reason')}
				hint={t('reject.reasonHint')}
				maxLength={MAX_REASON_LENGTH}
				rules={{ validate: (reason) => reason.trim() !== '' || t('reject.reasonRequired') }}
			/>
			<FormError control={form.control} />
		</Sheet>
	);
}
