import type { RouteTable } from '../../navigation/route-table';

export type VotingParamList = Record<never, never>;

export const votingRoutes: RouteTable<VotingParamList> = {};
