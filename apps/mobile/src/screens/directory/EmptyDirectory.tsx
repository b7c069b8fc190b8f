import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components';
import { useRootNavigation } from '../../navigation/use-root-navigation';

export function EmptyDirectory(): ReactElement {
	const { t } = useTranslation('directory');
	const navigation = useRootNavigation();
	return (
		<EmptyState
			icon="address-book"
			title={t('empty.title')}
			message={t('empty.message')}
			action={{
				label: t('import.title'),
				icon: 'file-import',
				onPress: () => navigation.navigate('ImportMembers'),
			}}
		>
			<Button
				variant="text"
				label={t('addMember')}
				onPress={() => navigation.navigate('NewMember')}
			/>
		</EmptyState>
	);
}
