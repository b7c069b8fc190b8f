import { useApproveWriteInMutation, type WriteInItem } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
	Avatar,
	Badge,
	Button,
	ButtonRow,
	ErrorBanner,
	ListRow,
	Stack,
	useConfirm,
	useToast,
} from '../../components';
import { SPACING } from '../../theme';

const STATUS_BADGES = {
	pending: { tone: 'neutral', icon: 'clock' },
	approved: { tone: 'success', icon: 'check' },
	rejected: { tone: 'error', icon: 'xmark' },
} as const;

interface WriteInRowProps {
	electionId: string;
	writeIn: WriteInItem;
	canModerate: boolean;
	onReject: () => void;
}

export function WriteInRow({
	electionId,
	writeIn,
	canModerate,
	onReject,
}: WriteInRowProps): ReactElement {
	const { t } = useTranslation('writeIns');
	const confirm = useConfirm();
	const showToast = useToast();
	const [approveWriteIn, { isLoading, error }] = useApproveWriteInMutation();
	const { id, name, officeTitle, status, rejectionReason } = writeIn;

	if (status !== 'pending' || !canModerate) {
		return (
			<ListRow
				leading={<Avatar name={name} size={36} />}
				title={name}
				subtitle={rejectionReason}
				trailing={<Badge {...STATUS_BADGES[status]} label={t(`badges.${status}`)} />}
			/>
		);
	}

	const confirmApproval = async (): Promise<void> => {
		const isConfirmed = await confirm({
			title: t('approve.title', { name }),
			message: t('approve.message', { office: officeTitle }),
			confirmLabel: t('approve.confirm'),
		});
		if (isConfirmed && (await approveWriteIn({ electionId, writeInId: id })).data) {
			showToast(t('approve.done', { name }));
		}
	};

	return (
		<Stack gap="xs" style={styles.pendingRow}>
			<ListRow leading={<Avatar name={name} />} title={name} />
			<ErrorBanner error={error} />
			<ButtonRow>
				<Button
					compact
					variant="neutral"
					icon="xmark"
					label={t('reject.action')}
					aria-label={t('reject.actionFor', { name })}
					disabled={isLoading}
					onPress={onReject}
				/>
				<Button
					compact
					variant="tonal"
					icon="check"
					label={t('approve.action')}
					aria-label={t('approve.actionFor', { name })}
					busy={isLoading}
					onPress={confirmApproval}
				/>
			</ButtonRow>
		</Stack>
	);
}

const styles = StyleSheet.create({
	pendingRow: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
