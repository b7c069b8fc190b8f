import type { RouteTable } from '../../navigation/route-table';
import { ConfirmNewCodeScreen } from './ConfirmNewCodeScreen';
import { LostCodeScreen } from './LostCodeScreen';
import { RegistrationReviewScreen } from './RegistrationReviewScreen';
import { RegistrationShareScreen } from './RegistrationShareScreen';
import { VoterRegistrationScreen } from './VoterRegistrationScreen';

export type RegistrationParamList = {
	VoterRegistration: { electionId: string };
	RegistrationReview: { electionId: string };
	RegistrationShare: { electionId: string };
	LostCode: undefined;
	ConfirmNewCode: { token: string };
};

export const registrationRoutes: RouteTable<RegistrationParamList> = {
	VoterRegistration: { component: VoterRegistrationScreen, access: 'public' },
	RegistrationReview: { component: RegistrationReviewScreen, access: 'signedIn' },
	RegistrationShare: { component: RegistrationShareScreen, access: 'signedIn' },
	LostCode: { component: LostCodeScreen, access: 'public' },
	ConfirmNewCode: { component: ConfirmNewCodeScreen, access: 'public' },
};
