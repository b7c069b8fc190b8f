import type { StandInRoutes } from '../route';

export const billingRoutes: StandInRoutes = {};
