import type { RouteTable } from '../../navigation/route-table';
import { AmendmentsScreen } from './AmendmentsScreen';
import { CancelElectionScreen } from './CancelElectionScreen';
import { ElectionConfigurationScreen } from './ElectionConfigurationScreen';
import { ElectionOverviewScreen } from './ElectionOverviewScreen';
import { ExtendVotingScreen } from './ExtendVotingScreen';
import { WithdrawCandidateScreen } from './WithdrawCandidateScreen';

export type ElectionsParamList = {
	ElectionOverview: { electionId: string };
	ElectionConfiguration: { electionId: string };
	Amendments: { electionId: string };
	ExtendVoting: { electionId: string };
	WithdrawCandidate: { electionId: string };
	CancelElection: { electionId: string };
};

export const electionsRoutes: RouteTable<ElectionsParamList> = {
	ElectionOverview: { component: ElectionOverviewScreen, access: 'signedIn' },
	ElectionConfiguration: { component: ElectionConfigurationScreen, access: 'signedIn' },
	Amendments: { component: AmendmentsScreen, access: 'signedIn' },
	ExtendVoting: { component: ExtendVotingScreen, access: 'signedIn' },
	WithdrawCandidate: { component: WithdrawCandidateScreen, access: 'signedIn' },
	CancelElection: { component: CancelElectionScreen, access: 'signedIn' },
};
