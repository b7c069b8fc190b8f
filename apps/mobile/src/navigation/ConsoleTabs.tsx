import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useGetConsoleBadgesQuery, useGetPlanQuery } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components';
import { useIsOrganiser } from '../hooks';
import { AuditScreen } from '../screens/audit/AuditScreen';
import { BillingScreen } from '../screens/billing/BillingScreen';
import { DirectoryScreen } from '../screens/directory/DirectoryScreen';
import { ElectionsScreen } from '../screens/elections/ElectionsScreen';
import { PollsScreen } from '../screens/polls/PollsScreen';
import type { ConsoleTabParamList } from './types';

const Tabs = createBottomTabNavigator<ConsoleTabParamList>();

export const TAB_ICONS = {
	Elections: 'check-to-slot',
	Polls: 'square-poll-vertical',
	Directory: 'address-book',
	Audit: 'link',
	Billing: 'file-invoice',
} as const;

/** An observer gets only the Elections and Audit tabs. */
export function ConsoleTabs(): ReactElement {
	const { t } = useTranslation('navigation');
	const isOrganiser = useIsOrganiser();
	const { data: badges } = useGetConsoleBadgesQuery(undefined, { skip: !isOrganiser });
	const { data: plan } = useGetPlanQuery(undefined, { skip: !isOrganiser });
	return (
		<Tabs.Navigator
			screenOptions={{ headerShown: false }}
			tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
		>
			<Tabs.Screen
				name="Elections"
				component={ElectionsScreen}
				options={{ title: t('tabs.elections'), tabBarBadge: badges?.undeliveredCount || undefined }}
			/>
			{isOrganiser && (
				<Tabs.Screen name="Polls" component={PollsScreen} options={{ title: t('tabs.polls') }} />
			)}
			{isOrganiser && (
				<Tabs.Screen
					name="Directory"
					component={DirectoryScreen}
					options={{ title: t('tabs.directory') }}
				/>
			)}
			<Tabs.Screen name="Audit" component={AuditScreen} options={{ title: t('tabs.audit') }} />
			{isOrganiser && (
				<Tabs.Screen
					name="Billing"
					component={BillingScreen}
					options={{ title: t('tabs.billing'), tabBarBadge: plan?.pendingOfferCount || undefined }}
				/>
			)}
		</Tabs.Navigator>
	);
}
