import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
	NativeStackNavigationProp,
	NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountParamList } from '../screens/account/routes';
import type { AuditParamList } from '../screens/audit/routes';
import type { BoardParamList } from '../screens/board/routes';
import type { DeliveriesParamList } from '../screens/deliveries/routes';
import type { DirectoryParamList } from '../screens/directory/routes';
import type { DocumentsParamList } from '../screens/documents/routes';
import type { EditorParamList } from '../screens/editor/routes';
import type { ElectionsParamList } from '../screens/elections/routes';
import type { PollsParamList } from '../screens/polls/routes';
import type { RegistrationParamList } from '../screens/registration/routes';
import type { ResultsParamList } from '../screens/results/routes';
import type { VerificationParamList } from '../screens/verification/routes';
import type { VotingParamList } from '../screens/voting/routes';
import type { WriteInsParamList } from '../screens/write-ins/routes';

export type ConsoleTabParamList = {
	Elections: undefined;
	Polls: undefined;
	Directory: undefined;
	Audit: undefined;
	Billing: undefined;
};

export type RootParamList = {
	Console: NavigatorScreenParams<ConsoleTabParamList> | undefined;
} & AccountParamList &
	AuditParamList &
	BoardParamList &
	DeliveriesParamList &
	DirectoryParamList &
	DocumentsParamList &
	EditorParamList &
	ElectionsParamList &
	PollsParamList &
	RegistrationParamList &
	ResultsParamList &
	VerificationParamList &
	VotingParamList &
	WriteInsParamList;

export type RouteName = keyof RootParamList;

export type RootNavigation = NativeStackNavigationProp<RootParamList>;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootParamList, Name>;
