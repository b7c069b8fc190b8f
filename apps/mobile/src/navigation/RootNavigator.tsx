import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useAppSelector } from '../store';
import { selectAccount, selectRole } from '../store/session-slice';
import { useNavigationTheme } from '../theme';
import { navigationRef } from './navigation-ref';
import { ROUTES } from './routes';
import { createSessionRouter } from './session-router';
import type { RouteName } from './types';
import { useIncomingLinks } from './use-incoming-links';
import { useSignInAfterExpiry } from './use-sign-in-after-expiry';

const Stack = createNativeStackNavigator();

const HOME_ROUTES = { organiser: 'Console', observer: 'Console', board: 'BoardHome' } as const;

export function RootNavigator(): ReactElement {
	const theme = useNavigationTheme();
	const role = useAppSelector(selectRole);
	const accountId = useAppSelector((state) => selectAccount(state)?.id);
	const organisationId = useAppSelector((state) => selectAccount(state)?.organisation?.id);
	const membershipKey = `${accountId}:${organisationId}:${role}`;
	const openPendingLink = useIncomingLinks();
	useSignInAfterExpiry();
	const homeName = role === null ? 'Welcome' : HOME_ROUTES[role];
	const isAllowed = {
		public: true,
		account: accountId !== undefined,
		signedOut: role === null,
		signedIn: role !== null,
	};
	// The home route is first, because React Navigation reads `initialRouteName` only on mount.
	const routeNames = [...new Set([homeName, ...Object.keys(ROUTES)] as RouteName[])].filter(
		(name) => isAllowed[ROUTES[name].access],
	);

	return (
		<NavigationContainer
			ref={navigationRef}
			theme={theme}
			documentTitle={{ enabled: false }}
			onReady={openPendingLink}
			onStateChange={openPendingLink}
		>
			<Stack.Navigator UNSTABLE_router={createSessionRouter} screenOptions={{ headerShown: false }}>
				{routeNames.map((name) => (
					<Stack.Screen
						key={name}
						name={name}
						// A changed navigationKey removes the route's open screens.
						navigationKey={ROUTES[name].access === 'public' ? undefined : membershipKey}
						component={ROUTES[name].component as ComponentType}
						options={ROUTES[name].options}
					/>
				))}
			</Stack.Navigator>
		</NavigationContainer>
	);
}
