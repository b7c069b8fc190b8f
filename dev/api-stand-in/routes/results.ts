import type { StandInRoutes } from '../route';

export const resultsRoutes: StandInRoutes = {};
