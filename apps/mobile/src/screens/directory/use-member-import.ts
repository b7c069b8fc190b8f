import {
	type ColumnRole,
	hasErrorCode,
	type ImportCounts,
	type ImportOptions,
	type ImportPreview,
	isRequestError,
	useConfirmMemberImportMutation,
	usePreviewMemberImportMutation,
	useUploadMemberFileMutation,
} from '@tallyseal/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks';
import { useServices } from '../../services';

export interface Upload {
	fileName: string;
	preview: ImportPreview;
	/** Set once the organiser changes a column; until then the server detects the roles. */
	chosenRoles?: ColumnRole[] | null;
	/** Set once the import is confirmed. */
	result?: ImportCounts;
}

export interface MemberImport {
	upload: Upload | null;
	errorMessage: string | null;
	isBusy: boolean;
	pickFile: () => Promise<void>;
	changeOptions: (upload: Upload, changes: ImportOptions) => Promise<void>;
	confirmImport: (upload: Upload) => Promise<void>;
}

/** Runs the steps of an import. A failed step keeps the last preview. */
export function useMemberImport(): MemberImport {
	const { t } = useTranslation('directory');
	const { files } = useServices();
	const getErrorMessage = useErrorMessage();
	const [uploadFile] = useUploadMemberFileMutation();
	const [requestPreview] = usePreviewMemberImportMutation();
	const [requestImport] = useConfirmMemberImportMutation();
	const [upload, setUpload] = useState<Upload | null>(null);
	const [errorMessage, setErrorMessage] = useState<string | null>(null);
	const [isBusy, setIsBusy] = useState(false);

	const runStep = async (step: () => Promise<Upload | null>): Promise<void> => {
		setErrorMessage(null);
		setIsBusy(true);
		try {
			setUpload(await step());
		} catch (error) {
			if (hasErrorCode(error, 'not_found')) {
				setUpload(null);
				setErrorMessage(t('import.expired'));
			} else {
				setErrorMessage(isRequestError(error) ? getErrorMessage(error) : t('import.openFailed'));
			}
		} finally {
			setIsBusy(false);
		}
	};

	return {
		upload,
		errorMessage,
		isBusy,
		pickFile: () =>
			runStep(async () => {
				const file = await files.pickCsvFile();
				if (file === null) {
					return upload;
				}
				const body = new FormData();
				await files.appendToFormData(body, 'file', file);
				const preview = await uploadFile({ bodyUploadMemberFile: body as never }).unwrap();
				return { fileName: file.name, preview };
			}),
		changeOptions: ({ fileName, preview: { id, encoding }, chosenRoles }, changes) =>
			runStep(async () => {
				const importOptions = { encoding, roles: chosenRoles, ...changes };
				const preview = await requestPreview({ importId: id, importOptions }).unwrap();
				return { fileName, preview, chosenRoles: importOptions.roles };
			}),
		confirmImport: (shownUpload) =>
			runStep(async () => {
				const { id, encoding, columns } = shownUpload.preview;
				const importOptions = { encoding, roles: columns.map(({ role }) => role) };
				const result = await requestImport({ importId: id, importOptions }).unwrap();
				return { ...shownUpload, result };
			}),
	};
}
