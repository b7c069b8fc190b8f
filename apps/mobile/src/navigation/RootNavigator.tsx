import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useAppSelector } from '../store';
import { selectRole } from '../store/session-slice';
import { useNavigationTheme } from '../theme';
import { navigationRef } from './navigation-ref';
import { ROUTES } from './routes';
import { useIncomingLinks } from './use-incoming-links';

const Stack = createNativeStackNavigator();

const HOME_ROUTES = { organiser: 'Console', observer: 'Console', board: 'BoardHome' } as const;

export function RootNavigator(): ReactElement {
	const theme = useNavigationTheme();
	const role = useAppSelector(selectRole);
	const openPendingLink = useIncomingLinks();
	const sessionAccess = role === null ? 'signedOut' : 'signedIn';
	const availableRoutes = Object.entries(ROUTES).filter(
		([, { access }]) => access === 'public' || access === sessionAccess,
	);

	return (
		<NavigationContainer
			ref={navigationRef}
			theme={theme}
			documentTitle={{ enabled: false }}
			onReady={openPendingLink}
			onStateChange={openPendingLink}
		>
			<Stack.Navigator
				initialRouteName={role === null ? 'Welcome' : HOME_ROUTES[role]}
				screenOptions={{ headerShown: false }}
			>
				{/* A changed navigationKey removes the open screens, so signing in or out leads home. */}
				<Stack.Group navigationKey={role ?? 'signedOut'}>
					{availableRoutes.map(([name, { component, options }]) => (
						<Stack.Screen
							key={name}
							name={name}
							component={component as ComponentType}
							options={options}
						/>
					))}
				</Stack.Group>
			</Stack.Navigator>
		</NavigationContainer>
	);
}
