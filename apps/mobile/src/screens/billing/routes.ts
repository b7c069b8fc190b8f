import type { RouteTable } from '../../navigation/route-table';

export type BillingParamList = Record<never, never>;

export const billingRoutes: RouteTable<BillingParamList> = {};
