import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, type ScreenLayoutProps } from '../../components';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useAppSelector } from '../../store';
import { selectAccount } from '../../store/session-slice';

/** A top-level screen of a signed-in account, with its organisation's name and account button. */
export function ConsoleScreen({
	actions,
	...props
}: Omit<ScreenLayoutProps, 'variant' | 'subtitle'>): ReactElement {
	const { t } = useTranslation('account');
	const navigation = useRootNavigation();
	const account = useAppSelector(selectAccount);
	return (
		<Screen
			{...props}
			variant="console"
			subtitle={account?.organisation?.name}
			actions={
				<>
					{actions}
					<IconButton
						filled
						icon="user"
						label={t('account.title')}
						onPress={() => navigation.navigate('Account')}
					/>
				</>
			}
		/>
	);
}
