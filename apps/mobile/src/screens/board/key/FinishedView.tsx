import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ListRow, RowGroup, useConfirm, useToast } from '../../../components';
import { useAction } from '../../../hooks';
import { useRootNavigation } from '../../../navigation/use-root-navigation';
import { BoardErrorBanner } from '../BoardErrorBanner';
import { BoardHero } from '../BoardHero';
import type { MemberProps } from '../member-context';
import { MemberList } from '../MemberRow';
import { MemberScreen } from '../MemberScreen';

/** The member's share was submitted, or is no longer needed. */
export function FinishedView({ context }: MemberProps): ReactElement {
	const { t } = useTranslation('board');
	const navigation = useRootNavigation();
	const confirm = useConfirm();
	const showToast = useToast();
	const { board, membership, storedKey, keyStore } = context;
	const { electionId, stage } = board;
	const cancellation = membership.publication?.amendments.find(
		({ kind }) => kind === 'cancellation',
	);

	const deletion = useAction(async () => {
		const isConfirmed = await confirm({
			title: t('finished.deleteTitle'),
			message: t(stage === 'opened' ? 'finished.deleteOpened' : 'finished.deleteCancelled'),
			confirmLabel: t('finished.deleteConfirm'),
			destructive: true,
		});
		if (isConfirmed) {
			await keyStore.deleteKey(board.attempt);
			showToast(t('finished.deleted'));
		}
	});

	return (
		<MemberScreen
			context={context}
			title={t(stage === 'cancelled' ? 'key.title' : 'ceremony.title')}
			hero={<BoardHero board={board} />}
			footer={
				stage === 'opened' && (
					<Button
						icon="chart-simple"
						label={t('finished.seeResults')}
						onPress={() => navigation.navigate('Verification', { electionId })}
					/>
				)
			}
		>
			{stage === 'decryption' && (
				<Banner
					tone="success"
					title={t('tasks.submitted.title')}
					message={t('finished.submitted')}
				/>
			)}
			{cancellation && (
				<Banner tone="neutral" message={t('key.reason', { reason: cancellation.reason })} />
			)}
			<MemberList board={board} />
			{stage !== 'decryption' && storedKey && (
				<RowGroup>
					<ListRow
						icon="trash"
						iconTone="error"
						title={t('finished.delete')}
						subtitle={t('finished.deleteHint')}
						onPress={deletion.run}
					/>
				</RowGroup>
			)}
			<BoardErrorBanner board={board} error={deletion.error} />
		</MemberScreen>
	);
}
