import type { RouteTable } from '../../navigation/route-table';
import type { Receipt } from '../../store/receipts-slice';
import { BallotPreviewScreen, type PreviewBallot } from './ballot/BallotPreviewScreen';
import { BallotScreen } from './ballot/BallotScreen';
import { CredentialEntryScreen } from './credential/CredentialEntryScreen';
import { CastReceiptScreen } from './receipts/CastReceiptScreen';
import { ReceiptScreen } from './receipts/ReceiptScreen';
import { ReceiptsScreen } from './receipts/ReceiptsScreen';
import type { VoterSession } from './voter-session';

// Navigation state is never persisted, so the credential in these params stays in memory.
export type VotingParamList = {
	CredentialEntry: { code?: string } | undefined;
	Ballot: { session: VoterSession };
	BallotPreview: PreviewBallot;
	CastReceipt: { receipt: Receipt; isEarlierAttempt: boolean };
	Receipts: undefined;
	Receipt: { receipt: Receipt };
};

export const votingRoutes: RouteTable<VotingParamList> = {
	CredentialEntry: { component: CredentialEntryScreen, access: 'public' },
	Ballot: { component: BallotScreen, access: 'public' },
	BallotPreview: { component: BallotPreviewScreen, access: 'signedIn' },
	CastReceipt: { component: CastReceiptScreen, access: 'public' },
	Receipts: { component: ReceiptsScreen, access: 'public' },
	Receipt: { component: ReceiptScreen, access: 'public' },
};
