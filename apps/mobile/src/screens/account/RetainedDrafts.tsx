import type { AccountDetails } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Button,
	ButtonRow,
	Card,
	Inset,
	Note,
	Stack,
	Text,
	useConfirm,
	useToast,
} from '../../components';
import { useAppDispatch, useAppSelector } from '../../store';
import {
	type RetainedDraftGroup,
	selectRetainedDraftGroups,
} from '../../store/retained-drafts-slice';
import { selectAccount } from '../../store/session-slice';
import { deleteRetainedDrafts, moveRetainedDrafts } from './draft-retention';

interface GroupCardProps {
	account: AccountDetails;
	group: RetainedDraftGroup;
}

function GroupCard({ account, group }: GroupCardProps): ReactElement {
	const { t } = useTranslation(['account', 'common', 'editor']);
	const dispatch = useAppDispatch();
	const confirm = useConfirm();
	const showToast = useToast();
	const canMove = account.role === 'organiser';

	const moveDrafts = (): void => {
		dispatch(moveRetainedDrafts(account.id, group));
		showToast(t('retainedDrafts.moved'));
	};

	const confirmDeletion = async (): Promise<void> => {
		const isConfirmed = await confirm({
			title: t('retainedDrafts.deleteTitle'),
			message: t('deletion.irreversible'),
			confirmLabel: t('deletion.confirm'),
			destructive: true,
		});
		if (isConfirmed) {
			await dispatch(deleteRetainedDrafts(account.id, group));
		}
	};

	return (
		<Card tone="warning">
			<Stack gap="xs">
				<Text role="heading" variant="rowTitle">
					{t('retainedDrafts.title')}
				</Text>
				<Text variant="supporting" color="textSecondary">
					{t(canMove ? 'retainedDrafts.moveMessage' : 'retainedDrafts.waitMessage', {
						organisation: group.organisation.name,
					})}
				</Text>
			</Stack>
			<Inset>
				{group.drafts.map(({ id, document }) => (
					<Note key={id} icon="file-lines">
						{document.title.trim() || t('editor:untitled.election')}
					</Note>
				))}
			</Inset>
			<ButtonRow>
				<Button
					compact
					variant="neutral"
					label={t('common:actions.delete')}
					onPress={confirmDeletion}
				/>
				{canMove && (
					<Button compact variant="tonal" label={t('retainedDrafts.move')} onPress={moveDrafts} />
				)}
			</ButtonRow>
		</Card>
	);
}

/** One card for each former organisation of which the signed-in account has unsynced drafts. */
export function RetainedDrafts(): ReactElement {
	const account = useAppSelector(selectAccount);
	const groups = useAppSelector(selectRetainedDraftGroups);
	return (
		<>
			{account &&
				groups.map((group) => (
					<GroupCard key={group.organisation.id} account={account} group={group} />
				))}
		</>
	);
}
