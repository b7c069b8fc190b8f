import type { RouteTable } from '../../navigation/route-table';
import { WelcomeScreen } from './WelcomeScreen';

export type AccountParamList = { Welcome: undefined };

export const accountRoutes: RouteTable<AccountParamList> = {
	Welcome: { component: WelcomeScreen, access: 'signedOut' },
};
