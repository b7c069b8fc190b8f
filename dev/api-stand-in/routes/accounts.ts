import type { StandInRoutes } from '../route';

export const accountsRoutes: StandInRoutes = {};
