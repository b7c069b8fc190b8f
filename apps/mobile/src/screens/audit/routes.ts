import type { RouteTable } from '../../navigation/route-table';

export type AuditParamList = Record<never, never>;

export const auditRoutes: RouteTable<AuditParamList> = {};
