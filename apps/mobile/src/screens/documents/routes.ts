import type { RouteTable } from '../../navigation/route-table';
import { PdfScreen } from './PdfScreen';
import type { PdfDocument } from './use-pdf-document';

export type DocumentsParamList = { Pdf: PdfDocument };

export const documentsRoutes: RouteTable<DocumentsParamList> = {
	Pdf: { component: PdfScreen, access: 'signedIn' },
};
