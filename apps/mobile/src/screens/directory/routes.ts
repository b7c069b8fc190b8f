import type { RouteTable } from '../../navigation/route-table';

export type DirectoryParamList = Record<never, never>;

export const directoryRoutes: RouteTable<DirectoryParamList> = {};
