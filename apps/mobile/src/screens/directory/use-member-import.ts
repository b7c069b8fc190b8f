import {
	type ColumnRole,
	hasErrorCode,
	type ImportCounts,
	type ImportOptions,
	type ImportPreview,
	isRequestError,
	type TextEncoding,
	useConfirmMemberImportMutation,
	usePreviewMemberImportMutation,
	useUploadMemberFileMutation,
} from '@tallyseal/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks';
import { type LocalFile, useServices } from '../../services';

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
	/** The last file, if the server could not detect its encoding. */
	undecodedFile: LocalFile | null;
	pickFile: () => Promise<void>;
	chooseEncoding: (file: LocalFile, encoding: TextEncoding) => Promise<void>;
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
	const [error, setError] = useState<unknown>(null);
	const [isBusy, setIsBusy] = useState(false);
	const [undecodedFile, setUndecodedFile] = useState<LocalFile | null>(null);

	const runStep = async (step: () => Promise<Upload | null>): Promise<void> => {
		setError(null);
		setIsBusy(true);
		try {
			setUpload(await step());
		} catch (stepError) {
			setError(stepError);
			if (hasErrorCode(stepError, 'not_found')) {
				setUpload(null);
			}
		} finally {
			setIsBusy(false);
		}
	};

	const describeError = (): string => {
		if (hasErrorCode(error, 'not_found')) {
			return t('import.expired');
		}
		return isRequestError(error) ? getErrorMessage(error) : t('import.openFailed');
	};

	const sendFile = async (file: LocalFile, encoding?: TextEncoding): Promise<Upload> => {
		const body = new FormData();
		await files.appendToFormData(body, 'file', file);
		const request = uploadFile({ encoding, bodyUploadMemberFile: body as never });
		if (hasErrorCode((await request).error, 'file_encoding_unknown')) {
			setUpload(null);
			setUndecodedFile(file);
		}
		return { fileName: file.name, preview: await request.unwrap() };
	};

	return {
		upload,
		errorMessage: error === null ? null : describeError(),
		isBusy,
		undecodedFile,
		pickFile: () =>
			runStep(async () => {
				const file = await files.pickCsvFile();
				setUndecodedFile(null);
				return file === null ? upload : sendFile(file);
			}),
		chooseEncoding: (file, encoding) => runStep(() => sendFile(file, encoding)),
		changeOptions: (
			{ fileName, preview: { id, encoding, encodingChoices }, chosenRoles },
			changes,
		) =>
			runStep(async () => {
				const knownEncoding = encodingChoices.length === 0 ? encoding : null;
				const importOptions = { encoding: knownEncoding, roles: chosenRoles, ...changes };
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
