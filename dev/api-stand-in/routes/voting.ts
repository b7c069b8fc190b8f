import type { StandInRoutes } from '../route';

export const votingRoutes: StandInRoutes = {};
