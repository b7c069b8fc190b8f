import type { RouteTable } from '../../navigation/route-table';

export type RegistrationParamList = Record<never, never>;

export const registrationRoutes: RouteTable<RegistrationParamList> = {};
