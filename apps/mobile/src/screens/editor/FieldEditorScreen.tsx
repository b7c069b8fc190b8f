import type { DraftField } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RowGroup, SelectField, Stack, SwitchRow } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { DRAFT_LIMITS, findById, removeById, truncateLine } from './draft-document';
import { DraftScreen } from './DraftScreen';
import { DraftTextField } from './DraftTextField';
import { RemoveButton } from './RemoveButton';
import { RemovedItemScreen } from './RemovedItemScreen';
import { useDraftEditor } from './use-draft-editor';

const FIELD_TYPES = ['text', 'number', 'choice'] as const;

function splitChoices(text: string): string[] {
	return text.split('\n', DRAFT_LIMITS.choiceCount).map(truncateLine);
}

export function FieldEditorScreen({ route }: ScreenProps<'FieldEditor'>): ReactElement {
	const { t } = useTranslation('editor');
	const { electionId, fieldId } = route.params;
	const editor = useDraftEditor(electionId);
	const field = editor && findById(editor.document.registrationFields, fieldId);
	if (!editor || !field) {
		return <RemovedItemScreen title={t('field.title')} />;
	}

	const changeField = (changes: Partial<DraftField>): void =>
		editor.editItem(
			(document) => document.registrationFields,
			fieldId,
			(draft) => Object.assign(draft, changes),
		);

	return (
		<DraftScreen draft={editor} title={t('field.title')}>
			<Card>
				<Stack>
					<DraftTextField
						label={t('field.label')}
						placeholder={t('field.labelPlaceholder')}
						value={field.label}
						error={editor.getFieldError(fieldId, 'label')}
						onChangeText={(label) => changeField({ label })}
					/>
					<SelectField
						label={t('field.type')}
						options={FIELD_TYPES.map((value) => ({ value, label: t(`field.types.${value}`) }))}
						value={field.type}
						onChange={(type) => changeField({ type })}
					/>
					{field.type === 'choice' ? (
						<DraftTextField
							key="choices"
							multiline
							label={t('field.choices')}
							hint={t('field.choicesHint', { count: DRAFT_LIMITS.choiceCount })}
							maxLength={undefined}
							value={field.choices.join('\n')}
							error={editor.getFieldError(fieldId, 'choices')}
							onChangeText={(text) => changeField({ choices: splitChoices(text) })}
						/>
					) : (
						<DraftTextField
							key="pattern"
							label={t('field.pattern')}
							hint={t('field.patternHint', { example: 'M[0-9]{4}' })}
							autoCapitalize="none"
							autoCorrect={false}
							maxLength={DRAFT_LIMITS.patternLength}
							value={field.pattern ?? ''}
							error={editor.getFieldError(fieldId, 'pattern')}
							onChangeText={(text) => changeField({ pattern: text || null })}
						/>
					)}
				</Stack>
			</Card>
			<RowGroup>
				<SwitchRow
					title={t('field.required')}
					value={field.required}
					onChange={(required) => changeField({ required })}
				/>
			</RowGroup>
			<RemoveButton
				kind="field"
				isBlank={!field.label && !field.pattern && !field.choices.some(Boolean)}
				onRemove={() => editor.edit((document) => removeById(document.registrationFields, fieldId))}
			/>
		</DraftScreen>
	);
}
