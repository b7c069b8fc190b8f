import type { RouteTable } from '../../navigation/route-table';
import { BoardElectionScreen } from './BoardElectionScreen';
import { BoardHomeScreen } from './BoardHomeScreen';
import { CheckKeyScreen } from './key/CheckKeyScreen';
import { MoveKeyScreen } from './move/MoveKeyScreen';
import { ReceiveKeyScreen } from './move/ReceiveKeyScreen';
import { BoardProgressScreen } from './organiser/BoardProgressScreen';
import { BoardSettingsScreen } from './organiser/BoardSettingsScreen';

export type BoardParamList = {
	BoardHome: undefined;
	BoardElection: { electionId: string };
	CheckKey: { electionId: string };
	MoveKey: { electionId: string };
	ReceiveKey: { electionId: string };
	BoardProgress: { electionId: string };
	BoardSettings: { electionId: string };
};

export const boardRoutes: RouteTable<BoardParamList> = {
	BoardHome: { component: BoardHomeScreen, access: 'signedIn' },
	BoardElection: { component: BoardElectionScreen, access: 'signedIn' },
	CheckKey: { component: CheckKeyScreen, access: 'signedIn' },
	MoveKey: { component: MoveKeyScreen, access: 'signedIn' },
	ReceiveKey: { component: ReceiveKeyScreen, access: 'signedIn' },
	BoardProgress: { component: BoardProgressScreen, access: 'signedIn' },
	BoardSettings: { component: BoardSettingsScreen, access: 'signedIn' },
};
