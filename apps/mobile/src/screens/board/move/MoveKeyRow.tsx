import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useRootNavigation } from '../../../navigation/use-root-navigation';

export function MoveKeyRow({ electionId }: { electionId: string }): ReactElement {
	const { t } = useTranslation('board');
	const navigation = useRootNavigation();
	return (
		<ListRow
			icon="mobile-screen"
			title={t('move.title')}
			subtitle={t('move.rowHint')}
			onPress={() => navigation.navigate('MoveKey', { electionId })}
		/>
	);
}
