import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { useRootNavigation } from '../../navigation/use-root-navigation';

/** Replaces a screen whose draft or item another organiser has removed or published. */
export function RemovedItemScreen({ title }: { title: string }): ReactElement {
	const { t } = useTranslation(['editor', 'common']);
	const navigation = useRootNavigation();
	// A screen that is animating out after its own Remove shows nothing.
	return (
		<Screen title={title}>
			{navigation.isFocused() && (
				<EmptyState
					icon="circle-info"
					title={t('removed.title')}
					message={t('removed.message')}
					action={{ label: t('common:actions.back'), onPress: () => navigation.goBack() }}
				/>
			)}
		</Screen>
	);
}
