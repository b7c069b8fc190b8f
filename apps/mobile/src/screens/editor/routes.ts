import type { RouteTable } from '../../navigation/route-table';
import { CandidateEditorScreen } from './CandidateEditorScreen';
import { DraftConflictScreen } from './DraftConflictScreen';
import { ElectionEditorScreen } from './ElectionEditorScreen';
import { ElectionRulesScreen } from './ElectionRulesScreen';
import { FieldEditorScreen } from './FieldEditorScreen';
import { MotionEditorScreen } from './MotionEditorScreen';
import { OfficeEditorScreen } from './OfficeEditorScreen';
import { PublishElectionScreen } from './PublishElectionScreen';
import { RegistrationFieldsScreen } from './RegistrationFieldsScreen';

export type EditorParamList = {
	ElectionEditor: { electionId: string };
	OfficeEditor: { electionId: string; officeId: string };
	MotionEditor: { electionId: string; officeId: string };
	CandidateEditor: { electionId: string; officeId: string; candidateId: string };
	RegistrationFields: { electionId: string };
	FieldEditor: { electionId: string; fieldId: string };
	ElectionRules: { electionId: string };
	PublishElection: { electionId: string; revision: number };
	DraftConflict: { electionId: string };
};

export const editorRoutes: RouteTable<EditorParamList> = {
	ElectionEditor: { component: ElectionEditorScreen, access: 'signedIn' },
	OfficeEditor: { component: OfficeEditorScreen, access: 'signedIn' },
	MotionEditor: { component: MotionEditorScreen, access: 'signedIn' },
	CandidateEditor: { component: CandidateEditorScreen, access: 'signedIn' },
	RegistrationFields: { component: RegistrationFieldsScreen, access: 'signedIn' },
	FieldEditor: { component: FieldEditorScreen, access: 'signedIn' },
	ElectionRules: { component: ElectionRulesScreen, access: 'signedIn' },
	PublishElection: { component: PublishElectionScreen, access: 'signedIn' },
	DraftConflict: { component: DraftConflictScreen, access: 'signedIn' },
};
