import type { RouteTable } from '../../navigation/route-table';

export type PollsParamList = Record<never, never>;

export const pollsRoutes: RouteTable<PollsParamList> = {};
