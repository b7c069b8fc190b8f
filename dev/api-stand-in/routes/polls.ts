import type { StandInRoutes } from '../route';

export const pollsRoutes: StandInRoutes = {};
