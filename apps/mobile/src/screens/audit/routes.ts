import type { AuditEntryDetails } from '@tallyseal/api';
import type { RouteTable } from '../../navigation/route-table';
import { AuditEntryScreen } from './AuditEntryScreen';

export type AuditParamList = { AuditEntry: { entry: AuditEntryDetails } };

export const auditRoutes: RouteTable<AuditParamList> = {
	AuditEntry: { component: AuditEntryScreen, access: 'signedIn' },
};
