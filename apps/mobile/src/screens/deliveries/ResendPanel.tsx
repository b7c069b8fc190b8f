import {
	type NoticeItem,
	type ResendOptions,
	useDismissNoticeMutation,
	useGetResendOptionsQuery,
	useResendNoticeMutation,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
	Button,
	FormError,
	FormTextField,
	Note,
	QueryState,
	Spinner,
	Stack,
	Text,
	useOutcomeToast,
	useServerErrors,
	useToast,
} from '../../components';
import { SPACING } from '../../theme';

interface ResendPanelProps {
	electionId: string;
	notice: NoticeItem;
	onDone: () => void;
}

function ResendForm({
	electionId,
	notice,
	options,
	onDone,
}: ResendPanelProps & { options: ResendOptions }): ReactElement {
	const { t } = useTranslation('deliveries');
	const showToast = useToast();
	const [resendNotice, { isLoading }] = useResendNoticeMutation();
	const form = useForm({ defaultValues: { email: options.email } });
	const showErrors = useServerErrors(form);
	const email = useWatch({ control: form.control, name: 'email' }).trim().toLowerCase();
	const isAddressChanged = email !== options.email;

	const submitForm = form.handleSubmit((resendRequest) =>
		resendNotice({ electionId, noticeId: notice.id, resendRequest })
			.unwrap()
			.then(() => {
				showToast(t('resend.done', { email }));
				onDone();
			}, showErrors),
	);

	return (
		<>
			{options.canChangeAddress && (
				<FormTextField
					control={form.control}
					name="email"
					rules={{ required: true }}
					kind="email"
					autoComplete="off"
					label={t(notice.needsAttention ? 'resend.correctAddress' : 'resend.address')}
				/>
			)}
			<Stack gap="none">
				{(isAddressChanged || notice.kind === 'credential') && (
					<Text variant="supporting" color="textSecondary">
						{t(isAddressChanged ? 'resend.changesAddress' : 'resend.replacesCode')}
					</Text>
				)}
				<Text variant="supporting" color="textSecondary">
					{t('resend.remaining', { count: options.remainingResendCount })}
				</Text>
			</Stack>
			<FormError control={form.control} />
			<Button
				compact
				icon="paper-plane"
				label={t(isAddressChanged ? 'resend.saveAndResend' : 'resend.submit')}
				busy={isLoading}
				onPress={submitForm}
			/>
		</>
	);
}

export function ResendPanel(props: ResendPanelProps): ReactElement {
	const { electionId, notice, onDone } = props;
	const { t } = useTranslation('deliveries');
	const showOutcome = useOutcomeToast();
	const query = useGetResendOptionsQuery({ electionId, noticeId: notice.id });
	const [dismissNotice, dismissal] = useDismissNoticeMutation();

	function renderOptions(options: ResendOptions): ReactElement {
		if (!options.canResend) {
			return <Note icon="circle-info">{t('resend.unavailable')}</Note>;
		}
		if (options.remainingResendCount === 0) {
			return <Note icon="clock">{t('resend.exhausted')}</Note>;
		}
		return <ResendForm key={options.email} {...props} options={options} />;
	}

	async function submitDismissal(): Promise<void> {
		await showOutcome(dismissNotice({ electionId, noticeId: notice.id }).unwrap(), () =>
			t('resend.dismissed'),
		);
		onDone();
	}

	return (
		<Stack gap="sm" style={styles.panel}>
			{notice.recipientName !== '' && <Note icon="user">{notice.recipientName}</Note>}
			<QueryState query={query} skeleton={<Spinner />}>
				{renderOptions}
			</QueryState>
			{notice.needsAttention && (
				<Button
					compact
					variant="text"
					label={t('resend.dismiss')}
					busy={dismissal.isLoading}
					onPress={submitDismissal}
				/>
			)}
		</Stack>
	);
}

const styles = StyleSheet.create({ panel: { paddingBottom: SPACING.md } });
