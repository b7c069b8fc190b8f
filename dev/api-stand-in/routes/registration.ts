import type { StandInRoutes } from '../route';

export const registrationRoutes: StandInRoutes = {};
