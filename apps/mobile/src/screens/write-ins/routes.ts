import type { RouteTable } from '../../navigation/route-table';
import { WriteInModerationScreen } from './WriteInModerationScreen';

export type WriteInsParamList = {
	WriteInModeration: { electionId: string };
};

export const writeInsRoutes: RouteTable<WriteInsParamList> = {
	WriteInModeration: { component: WriteInModerationScreen, access: 'signedIn' },
};
