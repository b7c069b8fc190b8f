import type { RouteTable } from '../../navigation/route-table';
import { AddVotersScreen } from './AddVotersScreen';
import { ExportMembersScreen } from './ExportMembersScreen';
import { ImportMembersScreen } from './ImportMembersScreen';
import { EditMemberScreen, NewMemberScreen } from './MemberScreens';

export type DirectoryParamList = {
	NewMember: undefined;
	EditMember: { memberId: string };
	ImportMembers: undefined;
	ExportMembers: undefined;
	AddVoters: { electionId: string };
};

export const directoryRoutes: RouteTable<DirectoryParamList> = {
	NewMember: { component: NewMemberScreen, access: 'signedIn' },
	EditMember: { component: EditMemberScreen, access: 'signedIn' },
	ImportMembers: { component: ImportMembersScreen, access: 'signedIn' },
	ExportMembers: { component: ExportMembersScreen, access: 'signedIn' },
	AddVoters: { component: AddVotersScreen, access: 'signedIn' },
};
