import type { RouteTable } from '../../navigation/route-table';

export type BoardParamList = Record<never, never>;

export const boardRoutes: RouteTable<BoardParamList> = {};
