import type { StandInRoutes } from '../route';

export const electionsRoutes: StandInRoutes = {};
