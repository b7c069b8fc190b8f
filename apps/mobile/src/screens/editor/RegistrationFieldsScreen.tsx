import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Note } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { describeField } from './describe-draft';
import { createField, DRAFT_LIMITS, moveItem } from './draft-document';
import { DraftScreen } from './DraftScreen';
import { OrderedRows } from './OrderedRows';
import { RemovedItemScreen } from './RemovedItemScreen';
import { useDraftEditor } from './use-draft-editor';

export function RegistrationFieldsScreen({
	route,
	navigation,
}: ScreenProps<'RegistrationFields'>): ReactElement {
	const { t } = useTranslation('editor');
	const { electionId } = route.params;
	const editor = useDraftEditor(electionId);
	if (!editor) {
		return <RemovedItemScreen title={t('fields.title')} />;
	}

	const fields = editor.document.registrationFields;
	const openField = (fieldId: string): void =>
		navigation.navigate('FieldEditor', { electionId, fieldId });
	const addField = (): void => {
		const field = createField();
		editor.edit((document) => document.registrationFields.push(field));
		openField(field.id);
	};

	return (
		<DraftScreen draft={editor} title={t('fields.title')}>
			{fields.length === 0 ? (
				<EmptyState
					icon="list-check"
					title={t('fields.emptyTitle')}
					message={t('fields.introduction')}
				/>
			) : (
				<Note icon="circle-info">{t('fields.introduction')}</Note>
			)}
			<OrderedRows
				items={fields}
				describeItem={(field) => ({
					title: field.label || t('untitled.field'),
					subtitle: describeField(t, field),
					error: editor.getFirstError([field]),
					onPress: () => openField(field.id),
				})}
				onMove={(fromIndex, toIndex) =>
					editor.edit((document) => moveItem(document.registrationFields, fromIndex, toIndex))
				}
			/>
			{fields.length < DRAFT_LIMITS.fieldCount ? (
				<Button variant="tonal" icon="plus" label={t('fields.add')} onPress={addField} />
			) : (
				<Note icon="circle-info">{t('fields.limit', { count: DRAFT_LIMITS.fieldCount })}</Note>
			)}
		</DraftScreen>
	);
}
