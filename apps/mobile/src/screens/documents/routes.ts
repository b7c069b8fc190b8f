import type { RouteTable } from '../../navigation/route-table';
import { PdfScreen } from './PdfScreen';
import type { ServerFile } from './use-server-file';

export type DocumentsParamList = { Pdf: { title: string; subtitle?: string; file: ServerFile } };

export const documentsRoutes: RouteTable<DocumentsParamList> = {
	Pdf: { component: PdfScreen, access: 'signedIn' },
};
