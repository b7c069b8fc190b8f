import type { StandInRoutes } from '../route';

export const deliveriesRoutes: StandInRoutes = {};
