import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { FileButtons } from '../documents/FileButtons';

export function ExportMembersScreen(): ReactElement {
	const { t } = useTranslation('directory');
	const name = t('export.fileName');
	return (
		<Screen
			title={t('export.title')}
			footer={<FileButtons file={{ path: '/directory/export', name, mimeType: 'text/csv' }} />}
		>
			<EmptyState icon="file-csv" title={name} message={t('export.message')} />
		</Screen>
	);
}
