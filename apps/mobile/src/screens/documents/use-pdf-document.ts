import { useTranslation } from 'react-i18next';
import type { ServerFile } from './use-server-file';

/** A PDF that the API serves. It holds no translated text, because it is a route parameter. */
export interface PdfDocument {
	kind: 'certificate' | 'invoice' | 'report';
	/** Relative to the API's address. */
	path: string;
	/** The certificate's holder, the invoice's plan or the report's election. */
	subject: string;
}

/** Returns the title and the file of a document in the user's language. */
export function usePdfDocument({ kind, path, subject }: PdfDocument): {
	title: string;
	file: ServerFile;
} {
	const { t } = useTranslation(['results', 'billing']);
	const { title, name } = {
		certificate: {
			title: t('certificates.single'),
			name: `${t('certificates.fileName', { name: subject })}.pdf`,
		},
		invoice: { title: t('billing:invoice.title'), name: t('billing:invoice.fileName') },
		report: {
			title: t('documents.report'),
			name: `${t('documents.reportFileName', { title: subject })}.pdf`,
		},
	}[kind];
	return { title, file: { path, name, mimeType: 'application/pdf' } };
}
