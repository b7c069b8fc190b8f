import type { CheckedRecord } from '@tallyseal/protocol';
import type { VerificationTarget } from '@tallyseal/verification';
import type { RouteTable } from '../../navigation/route-table';
import { RecountedTotalsScreen } from './RecountedTotalsScreen';
import { ScanCertificateScreen } from './ScanCertificateScreen';
import { VerificationScreen } from './VerificationScreen';

export type VerificationParamList = {
	Verification: VerificationTarget;
	RecountedTotals: { record: CheckedRecord };
	ScanCertificate: undefined;
};

export const verificationRoutes: RouteTable<VerificationParamList> = {
	Verification: { component: VerificationScreen, access: 'public' },
	RecountedTotals: { component: RecountedTotalsScreen, access: 'public' },
	ScanCertificate: { component: ScanCertificateScreen, access: 'public' },
};
