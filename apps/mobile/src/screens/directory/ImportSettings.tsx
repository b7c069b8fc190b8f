import type { ImportOptions, ImportPreview } from '@tallyseal/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Banner, ListRow, RowGroup, Section, SelectSheet } from '../../components';
import { assignRole, COLUMN_ROLES, isNameRole } from './column-roles';
import { ColumnRow } from './ColumnRow';
import { describeMember } from './describe-member';
import { EncodingCard } from './EncodingCard';
import { EncodingQuestion } from './EncodingQuestion';

interface ImportSettingsProps {
	preview: ImportPreview;
	disabled: boolean;
	onChange: (changes: ImportOptions) => void;
}

/** The columns and the encoding of a file, with the members that they give. */
export function ImportSettings({ preview, disabled, onChange }: ImportSettingsProps): ReactElement {
	const { t } = useTranslation('directory');
	const [columnIndex, setColumnIndex] = useState(0);
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const { columns, encodingChoices, sampleMembers } = preview;
	const roles = columns.map(({ role }) => role);
	return (
		<>
			{encodingChoices.length > 0 && (
				<EncodingQuestion
					choices={encodingChoices}
					disabled={disabled}
					onChoose={(encoding) => onChange({ encoding })}
				/>
			)}
			{!roles.includes('email') && (
				<Banner tone="error" message={t('errors.import_needs_email_column')} />
			)}
			{!roles.some(isNameRole) && <Banner tone="warning" message={t('import.noName')} />}
			<Section title={t('import.columns')}>
				<RowGroup>
					{columns.map((column, index) => (
						<ColumnRow
							key={index}
							column={column}
							disabled={disabled}
							onPress={() => {
								setColumnIndex(index);
								setIsSheetOpen(true);
							}}
						/>
					))}
				</RowGroup>
			</Section>
			<Section title={t('import.samples')}>
				{sampleMembers.length > 0 && (
					<RowGroup>
						{sampleMembers.map((member) => (
							<ListRow
								key={member.rowNumber}
								{...describeMember(member)}
								leading={<Avatar name={member.name || member.email} size={40} />}
							/>
						))}
					</RowGroup>
				)}
				<EncodingCard
					hint={t('import.encodingHint')}
					disabled={disabled}
					value={preview.encoding}
					onChange={(encoding) => onChange({ encoding })}
				/>
			</Section>
			<SelectSheet
				visible={isSheetOpen}
				title={t('import.columnQuestion', { label: columns[columnIndex]?.label ?? '' })}
				options={COLUMN_ROLES.map((value) => ({ value, label: t(`columns.${value}`) }))}
				value={roles[columnIndex]}
				onChange={(role) => onChange({ roles: assignRole(roles, columnIndex, role) })}
				onClose={() => setIsSheetOpen(false)}
			/>
		</>
	);
}
