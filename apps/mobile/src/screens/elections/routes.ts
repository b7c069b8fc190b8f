import type { RouteTable } from '../../navigation/route-table';

export type ElectionsParamList = Record<never, never>;

export const electionsRoutes: RouteTable<ElectionsParamList> = {};
