import type { AmendmentKind } from '@tallyseal/api';
import type { ReactElement, ReactNode } from 'react';
import { type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
	Button,
	Card,
	FormError,
	FormTextField,
	Note,
	Screen,
	Stack,
	useConfirm,
	useLeaveConfirmation,
	useServerErrors,
	useToast,
} from '../../components';
import { useIsOnline } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';

const MAX_REASON_LENGTH = 500;

/** The fields of all three amendments; each form uses `reason` and at most one other. */
export interface AmendmentValues {
	reason: string;
	localClosesAt: string;
	optionId: string;
}

export const EMPTY_AMENDMENT: AmendmentValues = { reason: '', localClosesAt: '', optionId: '' };

interface AmendmentFormProps {
	kind: AmendmentKind;
	form: UseFormReturn<AmendmentValues>;
	/** Says what will happen, in the confirmation dialog. */
	describeEffect: (values: AmendmentValues) => string;
	/** Rejects with the request's error. */
	onSubmit: (values: AmendmentValues) => Promise<unknown>;
	children?: ReactNode;
}

/** The screen of one amendment: its own fields, the reason, and a confirmation. */
export function AmendmentForm({
	kind,
	form,
	describeEffect,
	onSubmit,
	children,
}: AmendmentFormProps): ReactElement {
	const { t } = useTranslation(['console', 'common']);
	const navigation = useRootNavigation();
	const confirm = useConfirm();
	const showToast = useToast();
	const isOnline = useIsOnline();
	const showErrors = useServerErrors(form, { candidate_not_standing: 'optionId' });
	const { isDirty, isSubmitting } = useFormState({ control: form.control });
	useLeaveConfirmation(isDirty && !isSubmitting);

	const submitAmendment = form.handleSubmit(async (values) => {
		const isConfirmed = await confirm({
			title: t(`amendments.${kind}.question`),
			message: describeEffect(values),
			confirmLabel: t(`amendments.${kind}.confirm`),
			cancelLabel: t('amendments.goBack'),
			destructive: kind !== 'extension',
		});
		if (isConfirmed) {
			await onSubmit(values).then(() => {
				showToast(t(`amendments.${kind}.done`));
				navigation.goBack();
			}, showErrors);
		}
	});

	return (
		<Screen
			title={t(`amendments.${kind}.title`)}
			footer={
				<Button
					variant={kind === 'cancellation' ? 'danger' : 'primary'}
					label={t(`amendments.${kind}.action`)}
					disabled={!isOnline}
					busy={isSubmitting}
					onPress={submitAmendment}
				/>
			}
		>
			<Note icon="circle-info">{t(`amendments.${kind}.explanation`)}</Note>
			<Card>
				<Stack>
					{children}
					<FormTextField
						multiline
						control={form.control}
						name="reason"
						rules={{ validate: (reason) => Boolean(reason.trim()) || t('common:form.required') }}
						label={t('amendments.reason')}
						hint={t('amendments.reasonHint')}
						maxLength={MAX_REASON_LENGTH}
					/>
				</Stack>
			</Card>
			<FormError control={form.control} />
		</Screen>
	);
}
