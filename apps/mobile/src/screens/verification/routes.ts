import type { RouteTable } from '../../navigation/route-table';

export type VerificationParamList = Record<never, never>;

export const verificationRoutes: RouteTable<VerificationParamList> = {};
