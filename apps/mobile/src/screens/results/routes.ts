import type { RouteTable } from '../../navigation/route-table';

export type ResultsParamList = Record<never, never>;

export const resultsRoutes: RouteTable<ResultsParamList> = {};
