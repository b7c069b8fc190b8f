import type { StandInRoutes } from '../route';

export const boardRoutes: StandInRoutes = {};
