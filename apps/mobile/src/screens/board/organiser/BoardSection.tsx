import { useGetBoardQuery, useRemoveBoardMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Banner,
	ErrorBanner,
	ListRow,
	Note,
	RowGroup,
	Section,
	SwitchRow,
	useConfirm,
} from '../../../components';
import { useIsOnline } from '../../../hooks';
import { useRootNavigation } from '../../../navigation/use-root-navigation';
import { BoardRow } from './BoardRow';

interface BoardSectionProps {
	electionId: string;
	/** True while the draft is not yet on the server. */
	disabled?: boolean;
}

/** The editor's board toggle. A board is saved on the server at once, apart from the draft. */
export function BoardSection({ electionId, disabled = false }: BoardSectionProps): ReactElement {
	const { t } = useTranslation('board');
	const navigation = useRootNavigation();
	const confirm = useConfirm();
	const isOnline = useIsOnline();
	const query = useGetBoardQuery({ electionId }, { skip: disabled });
	const [removeBoard, removal] = useRemoveBoardMutation();
	const board = query.currentData;
	const isKnown = disabled || board !== undefined;
	const openSettings = (): void => navigation.navigate('BoardSettings', { electionId });

	async function confirmRemoval(): Promise<void> {
		const isConfirmed = await confirm({
			title: t('section.removeTitle'),
			message: t('section.removeMessage'),
			confirmLabel: t('section.removeConfirm'),
			destructive: true,
		});
		if (isConfirmed) {
			await removeBoard({ electionId });
		}
	}

	return (
		<Section title={t('section.title')}>
			<RowGroup>
				<SwitchRow
					title={t('section.toggle')}
					subtitle={t(disabled || !isOnline ? 'section.needsServer' : 'section.toggleHint')}
					value={Boolean(board)}
					disabled={board === undefined || !isOnline || removal.isLoading}
					onChange={(isOn) => (isOn ? openSettings() : void confirmRemoval())}
				/>
				{board && (
					<ListRow
						icon="users"
						title={t('section.members')}
						value={t('section.thresholdOfSize', {
							threshold: board.threshold,
							size: board.members.length,
						})}
						onPress={openSettings}
					/>
				)}
				{board && <BoardRow electionId={electionId} />}
			</RowGroup>
			{board && board.threshold === board.members.length && (
				<Banner tone="warning" message={t('settings.everyoneNeeded')} />
			)}
			{isKnown && !board && <Note icon="circle-info">{t('section.serverHoldsKey')}</Note>}
			<ErrorBanner error={removal.error} />
			{!isKnown && isOnline && <ErrorBanner error={query.error} onRetry={query.refetch} />}
		</Section>
	);
}
