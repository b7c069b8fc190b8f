import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
	Banner,
	Button,
	Card,
	IconButton,
	ProgressBar,
	Screen,
	Spinner,
	Text,
	useConfirm,
	useToast,
	VerdictCard,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useAppDispatch } from '../../../store';
import { receiptDeleted } from '../../../store/receipts-slice';
import { ReceiptCard } from './ReceiptCard';
import { type ReceiptCheck, useReceiptCheck } from './use-receipt-check';

const OUTCOME_TONES = {
	counted: 'success',
	recorded: 'primary',
	open: 'primary',
	cancelled: 'neutral',
	missing: 'error',
	mismatch: 'error',
} as const;

function CheckStatus({ check }: { check: ReceiptCheck }): ReactElement {
	const { t } = useTranslation(['voting', 'common']);
	if (check.outcome === null) {
		const { progress } = check;
		return (
			<Card>
				<Spinner label={t('check.running')} />
				{progress && (
					<>
						<ProgressBar value={progress.checkedBallotCount} total={progress.ballotCount} />
						<Text variant="supporting" color="textSecondary" align="center">
							{t('check.progress', {
								checked: progress.checkedBallotCount,
								count: progress.ballotCount,
							})}
						</Text>
					</>
				)}
			</Card>
		);
	}
	const texts = {
		title: t(`check.${check.outcome}.title`),
		message: t(`check.${check.outcome}.message`),
	};
	if (check.outcome === 'unreadable') {
		return (
			<Banner
				{...texts}
				tone="warning"
				action={{ label: t('common:actions.retry'), onPress: check.checkAgain }}
			/>
		);
	}
	return <VerdictCard {...texts} compact tone={OUTCOME_TONES[check.outcome]} />;
}

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>): ReactElement {
	const { t } = useTranslation(['voting', 'common']);
	const dispatch = useAppDispatch();
	const confirm = useConfirm();
	const showToast = useToast();
	const { receipt } = route.params;
	const check = useReceiptCheck(receipt);
	const hasRecord =
		check.outcome !== null && check.outcome !== 'open' && check.outcome !== 'unreadable';

	const deleteReceipt = async (): Promise<void> => {
		if (
			await confirm({
				title: t('receipt.deleteTitle'),
				message: t('receipt.deleteMessage'),
				confirmLabel: t('common:actions.delete'),
				destructive: true,
			})
		) {
			dispatch(receiptDeleted(receipt.receiptHash));
			showToast(t('receipt.deleted'));
			navigation.goBack();
		}
	};

	return (
		<Screen
			title={receipt.electionTitle}
			subtitle={receipt.organisationName}
			actions={<IconButton icon="trash" label={t('receipt.delete')} onPress={deleteReceipt} />}
			offlineNotice={false}
			onRefresh={check.checkAgain}
			footer={
				hasRecord && (
					<Button
						icon="shield-halved"
						label={t(check.outcome === 'counted' ? 'seeResult' : 'check.details')}
						onPress={() => navigation.navigate('Verification', { electionId: receipt.electionId })}
					/>
				)
			}
		>
			<CheckStatus check={check} />
			<ReceiptCard receipt={receipt} />
		</Screen>
	);
}
