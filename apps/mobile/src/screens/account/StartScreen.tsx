import type { ReactElement } from 'react';
import { useAppSelector } from '../../store';
import { selectAccount } from '../../store/session-slice';
import { ChooseOrganisationScreen } from './ChooseOrganisationScreen';
import { WelcomeScreen } from './WelcomeScreen';

/** The first screen of someone who is in no organisation, with or without a session. */
export function StartScreen(): ReactElement {
	const account = useAppSelector(selectAccount);
	return account === null ? <WelcomeScreen /> : <ChooseOrganisationScreen account={account} />;
}
