import type { StandInRoutes } from '../route';

export const directoryRoutes: StandInRoutes = {};
