import type { StandInRoutes } from '../route';

export const auditRoutes: StandInRoutes = {};
