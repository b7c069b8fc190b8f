import {
	type ApprovalResult,
	type RollSummary,
	useApproveAllRegistrantsMutation,
	useRejectAllRegistrantsMutation,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row, useConfirm, useOutcomeToast } from '../../components';

interface BulkReviewButtonsProps {
	electionId: string;
	summary: RollSummary;
}

export function BulkReviewButtons({ electionId, summary }: BulkReviewButtonsProps): ReactElement {
	const { t } = useTranslation('registration');
	const confirm = useConfirm();
	const showOutcome = useOutcomeToast();
	const [approveAll, approval] = useApproveAllRegistrantsMutation();
	const [rejectAll, rejection] = useRejectAllRegistrantsMutation();
	const { pendingCount: count, registrantCount } = summary;

	function describeApproval({ count: approvedCount, duplicateCount }: ApprovalResult): string {
		return duplicateCount > 0
			? t('review.approveAll.doneWithDuplicates', { approvedCount, duplicateCount })
			: t('review.approveAll.done', { count: approvedCount });
	}

	// The closure keeps the counts of the press, so whoever registers during the dialog is left out.
	async function confirmDecision(decision: 'approveAll' | 'rejectAll'): Promise<void> {
		const isConfirmed = await confirm({
			title: t(`review.${decision}.title`, { count }),
			message: t(`review.${decision}.message`),
			confirmLabel: t(`review.${decision}.confirm`),
			destructive: decision === 'rejectAll',
		});
		if (!isConfirmed) {
			return;
		}
		const request = { electionId, bulkReviewRequest: { registrantCount } };
		if (decision === 'approveAll') {
			await showOutcome(approveAll(request).unwrap(), describeApproval);
		} else {
			await showOutcome(rejectAll(request).unwrap(), (result) =>
				t('review.rejectAll.done', { count: result.count }),
			);
		}
	}

	return (
		<Row wrap gap="sm" style={styles.row}>
			<Button
				variant="text"
				label={t('review.rejectAll.button')}
				busy={rejection.isLoading}
				disabled={approval.isLoading}
				onPress={() => confirmDecision('rejectAll')}
			/>
			<Button
				label={t('review.approveAll.button', { count })}
				busy={approval.isLoading}
				disabled={rejection.isLoading}
				onPress={() => confirmDecision('approveAll')}
				style={styles.mainButton}
			/>
		</Row>
	);
}

const styles = StyleSheet.create({
	row: { justifyContent: 'center' },
	mainButton: { flexGrow: 1 },
});
