import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ElectionsScreen } from '../screens/elections/ElectionsScreen';
import type { ConsoleTabParamList } from './types';

const Tabs = createBottomTabNavigator<ConsoleTabParamList>();

export function ConsoleTabs(): ReactElement {
	const { t } = useTranslation('navigation');
	return (
		<Tabs.Navigator screenOptions={{ headerShown: false }}>
			<Tabs.Screen
				name="Elections"
				component={ElectionsScreen}
				options={{ title: t('tabs.elections') }}
			/>
		</Tabs.Navigator>
	);
}
