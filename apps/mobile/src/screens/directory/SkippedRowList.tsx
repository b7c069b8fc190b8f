import type { ImportPreview } from '@tallyseal/api';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { List, ListRow, Note } from '../../components';

/** The body of an import screen: `header`, then the rows that the import skips. */
export function SkippedRowList({
	preview: { skippedRows, counts },
	header,
}: {
	preview: ImportPreview;
	header: ReactNode;
}): ReactElement {
	const { t } = useTranslation('directory');
	const unlistedCount = counts.skippedCount - skippedRows.length;
	return (
		<List
			items={skippedRows}
			appearance="grouped"
			header={header}
			getKey={({ rowNumber }) => String(rowNumber)}
			getSectionTitle={() => t('import.skippedRows')}
			renderItem={({ rowNumber, reason, value, firstRowNumber }) => (
				<ListRow
					title={t('import.row', { row: rowNumber })}
					subtitle={value}
					error={t(`import.reasons.${reason}`, { row: firstRowNumber })}
				/>
			)}
			footer={
				unlistedCount > 0 && (
					<Note icon="circle-info">{t('import.moreSkipped', { count: unlistedCount })}</Note>
				)
			}
		/>
	);
}
