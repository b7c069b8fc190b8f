import { useListBoardMembershipsQuery } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useAppSelector } from '../../store';
import { selectAccount } from '../../store/session-slice';
import { getMemberTask, isTaskDue } from './board-progress';

/** Tells an organiser who sits on a board that it waits for them. */
export function BoardTaskBanner(): ReactElement | null {
	const { t } = useTranslation('board');
	const navigation = useRootNavigation();
	const account = useAppSelector(selectAccount);
	const { data } = useListBoardMembershipsQuery({}, { skip: account?.role !== 'organiser' });
	const board = data?.items.find((item) => isTaskDue(item, account?.id));
	if (board === undefined) {
		return null;
	}
	return (
		<Banner
			outlined
			tone="primary"
			icon="key"
			title={t(`tasks.${getMemberTask(board, account?.id)}.title`)}
			message={board.title || t('untitled')}
			action={{
				label: t('home.open'),
				onPress: () => navigation.navigate('BoardElection', { electionId: board.electionId }),
			}}
		/>
	);
}
