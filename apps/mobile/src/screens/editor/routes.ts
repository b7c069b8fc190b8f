import type { RouteTable } from '../../navigation/route-table';

export type EditorParamList = Record<never, never>;

export const editorRoutes: RouteTable<EditorParamList> = {};
