import type { RouteTable } from '../../navigation/route-table';
import { CertificatesScreen } from './CertificatesScreen';
import { ParticipantsScreen } from './ParticipantsScreen';
import { ResultsScreen } from './ResultsScreen';
import { SettleTieScreen } from './SettleTieScreen';

export type ResultsParamList = {
	Results: { electionId: string };
	Participants: { electionId: string; electionTitle: string };
	Certificates: { electionId: string };
	SettleTie: { electionId: string; officeId: string };
};

export const resultsRoutes: RouteTable<ResultsParamList> = {
	Results: { component: ResultsScreen, access: 'signedIn' },
	Participants: { component: ParticipantsScreen, access: 'signedIn' },
	Certificates: { component: CertificatesScreen, access: 'signedIn' },
	SettleTie: { component: SettleTieScreen, access: 'signedIn' },
};
