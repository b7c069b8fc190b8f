import type { RouteTable } from '../../navigation/route-table';
import { AccountScreen } from './AccountScreen';
import { ChangeNameScreen } from './ChangeNameScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ConfirmEmailScreen } from './ConfirmEmailScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { InviteScreen } from './InviteScreen';
import { OrganisationFormScreen } from './OrganisationFormScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { StartScreen } from './StartScreen';
import { TeamScreen } from './TeamScreen';
import { VerifyEmailScreen } from './VerifyEmailScreen';

export type AccountParamList = {
	Welcome: undefined;
	SignUp: undefined;
	VerifyEmail: { email: string };
	ConfirmEmail: { token: string };
	SignIn: { email: string } | undefined;
	ForgotPassword: { email: string } | undefined;
	ResetPassword: { token: string };
	Account: undefined;
	ChangeName: undefined;
	ChangePassword: undefined;
	DeleteAccount: undefined;
	OrganisationForm: undefined;
	Team: undefined;
	Invite: undefined;
};

export const accountRoutes: RouteTable<AccountParamList> = {
	Welcome: { component: StartScreen, access: 'signedOut' },
	SignUp: { component: SignUpScreen, access: 'signedOut' },
	VerifyEmail: { component: VerifyEmailScreen, access: 'signedOut' },
	ConfirmEmail: { component: ConfirmEmailScreen, access: 'public' },
	SignIn: { component: SignInScreen, access: 'signedOut' },
	ForgotPassword: { component: ForgotPasswordScreen, access: 'signedOut' },
	ResetPassword: { component: ResetPasswordScreen, access: 'public' },
	Account: { component: AccountScreen, access: 'account' },
	ChangeName: { component: ChangeNameScreen, access: 'account' },
	ChangePassword: { component: ChangePasswordScreen, access: 'account' },
	DeleteAccount: { component: DeleteAccountScreen, access: 'account' },
	OrganisationForm: { component: OrganisationFormScreen, access: 'account' },
	Team: { component: TeamScreen, access: 'signedIn' },
	Invite: { component: InviteScreen, access: 'signedIn' },
};
