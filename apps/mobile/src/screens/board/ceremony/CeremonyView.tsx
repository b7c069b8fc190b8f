import { useSubmitBoardDecryptionMutation } from '@tallyseal/api';
import { type ShareState, TOTALS_SCAN_THRESHOLD } from '@tallyseal/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, ListRow, RowGroup } from '../../../components';
import { useAppDispatch } from '../../../store';
import { ceremonyFinished } from '../../../store/ceremony-slice';
import { BoardErrorBanner } from '../BoardErrorBanner';
import { BoardHero } from '../BoardHero';
import { UnlockButton, UnlockField } from '../key/UnlockField';
import { useUnlockForm } from '../key/use-unlock-form';
import type { MemberProps } from '../member-context';
import { MemberList } from '../MemberRow';
import { MemberScreen } from '../MemberScreen';
import { MoveKeyRow } from '../move/MoveKeyRow';
import { BallotProgressCard } from './BallotProgressCard';
import { TotalsScanCard } from './TotalsScanCard';
import { useBallotCheck } from './use-ballot-check';

export function CeremonyView({
	context,
	shareState,
}: MemberProps & { shareState: ShareState }): ReactElement {
	const { t } = useTranslation('board');
	const dispatch = useAppDispatch();
	const [submitBoardDecryption] = useSubmitBoardDecryptionMutation();
	const { board, keyStore } = context;
	const { electionId, attempt } = board;
	const check = useBallotCheck(shareState);
	const { totals } = check;

	const form = useUnlockForm(context, async (passphraseKey) => {
		if (totals === undefined) {
			throw new Error('totals must be approved before the passphrase is accepted');
		}
		const keyShare = await keyStore.readShare(attempt, passphraseKey);
		const { partialDecryption, state } = await totals.decrypt(keyShare);
		await keyStore.updateShare(attempt, () => ({ state }));
		await submitBoardDecryption({ electionId, decryptionSubmission: partialDecryption }).unwrap();
		dispatch(ceremonyFinished(electionId));
	});

	return (
		<MemberScreen
			context={context}
			title={t('ceremony.title')}
			hero={<BoardHero board={board} />}
			footer={
				<UnlockButton form={form} icon="key" label={t('ceremony.submit')} disabled={!totals} />
			}
		>
			{totals ? (
				<Card>
					<ListRow
						icon="check-to-slot"
						iconTone="success"
						title={t('ceremony.added', { count: totals.ballotCount })}
						subtitle={t('ceremony.onlyTotals', { count: totals.rollSize })}
					/>
					<Divider />
					<UnlockField board={board} form={form} />
				</Card>
			) : (
				<>
					{check.error ? (
						<BoardErrorBanner board={board} error={check.error} onRetry={() => check.start()} />
					) : (
						<BallotProgressCard check={check} />
					)}
					{(check.progress?.ballotCount ?? 0) > TOTALS_SCAN_THRESHOLD && (
						<TotalsScanCard electionId={electionId} onScan={check.start} />
					)}
				</>
			)}
			<MemberList board={board} />
			<RowGroup>
				<MoveKeyRow electionId={electionId} />
			</RowGroup>
		</MemberScreen>
	);
}
