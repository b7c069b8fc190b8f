import type { RouteTable } from '../../navigation/route-table';

export type WriteInsParamList = Record<never, never>;

export const writeInsRoutes: RouteTable<WriteInsParamList> = {};
