import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components';
import { ElectionsScreen } from '../screens/elections/ElectionsScreen';
import type { ConsoleTabParamList } from './types';

const Tabs = createBottomTabNavigator<ConsoleTabParamList>();

const TAB_ICONS = {
	Elections: 'check-to-slot',
	Polls: 'square-poll-vertical',
	Directory: 'address-book',
	Audit: 'link',
	Billing: 'file-invoice',
} as const;

export function ConsoleTabs(): ReactElement {
	const { t } = useTranslation('navigation');
	return (
		<Tabs.Navigator
			screenOptions={{ headerShown: false }}
			tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
		>
			<Tabs.Screen
				name="Elections"
				component={ElectionsScreen}
				options={{ title: t('tabs.elections') }}
			/>
		</Tabs.Navigator>
	);
}
