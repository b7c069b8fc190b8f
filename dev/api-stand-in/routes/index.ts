import type { StandInRoutes } from '../route';
import { accountsRoutes } from './accounts';
import { auditRoutes } from './audit';
import { billingRoutes } from './billing';
import { boardRoutes } from './board';
import { deliveriesRoutes } from './deliveries';
import { directoryRoutes } from './directory';
import { electionsRoutes } from './elections';
import { pollsRoutes } from './polls';
import { registrationRoutes } from './registration';
import { resultsRoutes } from './results';
import { votingRoutes } from './voting';

export const ROUTES: StandInRoutes = {
	...accountsRoutes,
	...auditRoutes,
	...billingRoutes,
	...boardRoutes,
	...deliveriesRoutes,
	...directoryRoutes,
	...electionsRoutes,
	...pollsRoutes,
	...registrationRoutes,
	...resultsRoutes,
	...votingRoutes,
};
