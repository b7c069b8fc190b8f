import { type ReactElement, useEffect } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store';
import { selectAccount, selectHasSessionExpired } from '../../store/session-slice';
import { ChooseOrganisationScreen } from './ChooseOrganisationScreen';
import { WelcomeScreen } from './WelcomeScreen';

/** The first screen of someone who is in no organisation, with or without a session. */
export function StartScreen({ navigation, route }: ScreenProps<'Welcome'>): ReactElement {
	const account = useAppSelector(selectAccount);
	const hasSessionExpired = useAppSelector(selectHasSessionExpired);

	useEffect(() => {
		if (hasSessionExpired) {
			navigation.reset({ routes: [{ name: 'Welcome', key: route.key }, { name: 'SignIn' }] });
		}
	}, [hasSessionExpired, navigation, route.key]);

	return account === null ? <WelcomeScreen /> : <ChooseOrganisationScreen account={account} />;
}
