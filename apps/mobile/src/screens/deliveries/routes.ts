import type { RouteTable } from '../../navigation/route-table';

export type DeliveriesParamList = Record<never, never>;

export const deliveriesRoutes: RouteTable<DeliveriesParamList> = {};
