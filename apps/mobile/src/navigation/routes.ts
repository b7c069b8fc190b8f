import { accountRoutes } from '../screens/account/routes';
import { auditRoutes } from '../screens/audit/routes';
import { boardRoutes } from '../screens/board/routes';
import { deliveriesRoutes } from '../screens/deliveries/routes';
import { directoryRoutes } from '../screens/directory/routes';
import { documentsRoutes } from '../screens/documents/routes';
import { editorRoutes } from '../screens/editor/routes';
import { electionsRoutes } from '../screens/elections/routes';
import { pollsRoutes } from '../screens/polls/routes';
import { registrationRoutes } from '../screens/registration/routes';
import { resultsRoutes } from '../screens/results/routes';
import { verificationRoutes } from '../screens/verification/routes';
import { votingRoutes } from '../screens/voting/routes';
import { writeInsRoutes } from '../screens/write-ins/routes';
import { ConsoleTabs } from './ConsoleTabs';
import type { RouteTable } from './route-table';
import type { RootParamList } from './types';

export const ROUTES: RouteTable<RootParamList> = {
	Console: { component: ConsoleTabs, access: 'signedIn' },
	...accountRoutes,
	...auditRoutes,
	...boardRoutes,
	...deliveriesRoutes,
	...directoryRoutes,
	...documentsRoutes,
	...editorRoutes,
	...electionsRoutes,
	...pollsRoutes,
	...registrationRoutes,
	...resultsRoutes,
	...verificationRoutes,
	...votingRoutes,
	...writeInsRoutes,
};
