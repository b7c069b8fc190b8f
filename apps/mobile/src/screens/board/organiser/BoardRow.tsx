import { type BoardProgress, useGetBoardQuery } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, type ListRowProps } from '../../../components';
import { useRootNavigation } from '../../../navigation/use-root-navigation';
import { useBoardText } from '../use-board-text';

function SummarisedRow({ board, ...row }: { board: BoardProgress } & ListRowProps): ReactElement {
	return <ListRow {...row} subtitle={useBoardText(board).summary} />;
}

/** An organiser's row that shows the board's stage and opens its progress. */
export function BoardRow({ electionId }: { electionId: string }): ReactElement {
	const { t } = useTranslation('board');
	const navigation = useRootNavigation();
	const { currentData: board } = useGetBoardQuery({ electionId });
	const row: ListRowProps = {
		icon: 'key',
		title: t('progress.title'),
		onPress: () => navigation.navigate('BoardProgress', { electionId }),
	};
	return board ? <SummarisedRow board={board} {...row} /> : <ListRow {...row} />;
}
