import { faDownload } from '@fortawesome/free-solid-svg-icons';
import { getRecordPath } from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/Button';

export function DownloadRecordButton({ electionId }: { electionId: string }): ReactElement {
	const { t } = useTranslation('verification');
	return (
		<LinkButton
			download
			href={`${getRecordPath(electionId)}/download`}
			icon={faDownload}
			label={t('download')}
			variant="outline"
		/>
	);
}
