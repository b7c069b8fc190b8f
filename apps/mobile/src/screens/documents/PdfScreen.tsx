import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorState, Screen, Skeleton } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { type LocalFile, useServices } from '../../services';
import { FileButtons } from './FileButtons';
import { usePdfDocument } from './use-pdf-document';
import { useFileDownload } from './use-server-file';

export function PdfScreen({ route }: ScreenProps<'Pdf'>): ReactElement {
	const { title, file } = usePdfDocument(route.params);
	const { PdfView } = useServices();
	const downloadFile = useFileDownload();
	const [attemptCount, setAttemptCount] = useState(0);
	const [{ localFile, error }, setOutcome] = useState<{ localFile?: LocalFile; error?: unknown }>(
		{},
	);

	// An event, so that a change of language, which renames `file`, does not download it again.
	const downloadDocument = useEffectEvent(() => downloadFile(file));
	useEffect(() => {
		downloadDocument().then(
			(downloadedFile) => setOutcome({ localFile: downloadedFile }),
			(downloadError: unknown) => setOutcome({ error: downloadError }),
		);
	}, [file.path, attemptCount]);

	const retryDownload = (): void => {
		setOutcome({});
		setAttemptCount(attemptCount + 1);
	};

	return (
		<Screen
			title={title}
			subtitle={route.params.subject}
			body={localFile ? 'fixed' : 'scroll'}
			footer={<FileButtons file={file} />}
		>
			{localFile && (
				<PdfView
					file={localFile}
					accessibilityLabel={title}
					onError={(viewError) => setOutcome({ error: viewError })}
					style={styles.document}
				/>
			)}
			{error !== undefined && <ErrorState error={error} onRetry={retryDownload} />}
			{!localFile && error === undefined && <Skeleton shape="cards" />}
		</Screen>
	);
}

const styles = StyleSheet.create({ document: { flex: 1 } });
