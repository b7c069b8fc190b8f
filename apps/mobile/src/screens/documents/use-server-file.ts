import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { useErrorMessage } from '../../hooks';
import { DownloadError, type LocalFile, useServices } from '../../services';
import { useAppSelector } from '../../store';
import { selectSessionToken } from '../../store/session-slice';

/** A file that the API serves. */
export interface ServerFile {
	/** Relative to the API's address. */
	path: string;
	/** The name that the user sees, with its extension. */
	name: string;
	mimeType: 'application/pdf' | 'text/csv' | 'application/x-ndjson' | 'application/json';
}

type FileAction = 'save' | 'share';

/** Returns a function that downloads with the session token, and rejects with `{code, params}`. */
export function useFileDownload(): (file: ServerFile) => Promise<LocalFile> {
	const { files, serverUrl } = useServices();
	const token = useAppSelector(selectSessionToken);
	return useCallback(
		async ({ path, name, mimeType }) => {
			const headers = token === null ? undefined : { Authorization: `Bearer ${token}` };
			try {
				return await files.downloadFile({ url: `${serverUrl}${path}`, name, mimeType, headers });
			} catch (error) {
				const code = error instanceof DownloadError ? 'download_failed' : 'network_error';
				throw Object.assign(new Error(`Download of ${path} failed`, { cause: error }), {
					code,
					params: {},
				});
			}
		},
		[files, serverUrl, token],
	);
}

/** Saves or shares a file of the API, and reports the outcome in a toast. */
export function useFileActions(): {
	pendingAction: FileAction | null;
	runAction: (action: FileAction, file: ServerFile) => Promise<void>;
} {
	const { t } = useTranslation('documents');
	const { sharing } = useServices();
	const downloadFile = useFileDownload();
	const showToast = useToast();
	const getErrorMessage = useErrorMessage();
	const [pendingAction, setPendingAction] = useState<FileAction | null>(null);

	const runAction = async (action: FileAction, file: ServerFile): Promise<void> => {
		setPendingAction(action);
		try {
			const localFile = await downloadFile(file);
			if (action === 'share') {
				await sharing.shareFile(localFile);
			} else if (await sharing.saveFile(localFile)) {
				showToast(t('saved'));
			}
		} catch (error) {
			showToast(getErrorMessage(error), 'error');
		} finally {
			setPendingAction(null);
		}
	};
	return { pendingAction, runAction };
}
