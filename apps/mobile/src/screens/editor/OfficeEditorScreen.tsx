import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, RowGroup, Section, Stepper, Text } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import type { LocalOffice } from '../../store/drafts-slice';
import { createCandidate, DRAFT_LIMITS, findById, moveItem, removeById } from './draft-document';
import { DraftScreen } from './DraftScreen';
import { DraftTextField } from './DraftTextField';
import { OrderedRows } from './OrderedRows';
import { RemoveButton } from './RemoveButton';
import { RemovedItemScreen } from './RemovedItemScreen';
import { useDraftEditor } from './use-draft-editor';
import { usePhotoUri } from './use-photo-uri';

export function OfficeEditorScreen({
	route,
	navigation,
}: ScreenProps<'OfficeEditor'>): ReactElement {
	const { t } = useTranslation('editor');
	const { electionId, officeId } = route.params;
	const getPhotoUri = usePhotoUri();
	const editor = useDraftEditor(electionId);
	const office = editor && findById(editor.document.offices, officeId);
	if (!editor || !office) {
		return <RemovedItemScreen title={t('office.title')} />;
	}

	const editOffice = (recipe: (draft: LocalOffice) => unknown): void =>
		editor.editItem((document) => document.offices, officeId, recipe);
	const openCandidate = (candidateId: string): void =>
		navigation.navigate('CandidateEditor', { electionId, officeId, candidateId });
	const addCandidate = (): void => {
		const candidate = createCandidate();
		editOffice((draft) => draft.candidates.push(candidate));
		openCandidate(candidate.id);
	};
	const candidatesError = editor.getFieldError(officeId, 'candidates');

	return (
		<DraftScreen draft={editor} title={t('office.title')}>
			<Card>
				<DraftTextField
					label={t('office.name')}
					placeholder={t('office.namePlaceholder')}
					value={office.title}
					error={editor.getFieldError(officeId, 'title')}
					onChangeText={(text) => editOffice((draft) => (draft.title = text))}
				/>
			</Card>
			<RowGroup>
				<Stepper
					title={t('office.seats')}
					subtitle={t('office.seatsHint', { count: office.seats })}
					value={office.seats}
					min={1}
					max={DRAFT_LIMITS.candidateCount}
					onChange={(seats) => editOffice((draft) => (draft.seats = seats))}
				/>
			</RowGroup>
			<Section title={t('office.candidates')}>
				{candidatesError && (
					<Text variant="label" color="error">
						{candidatesError}
					</Text>
				)}
				<OrderedRows
					items={office.candidates}
					describeItem={(candidate) => ({
						title: candidate.name || t('untitled.candidate'),
						subtitle: t(candidate.statement ? 'candidate.hasStatement' : 'candidate.noStatement'),
						leading: <Avatar name={candidate.name} photoUri={getPhotoUri(candidate)} />,
						error: editor.getFirstError([candidate]),
						onPress: () => openCandidate(candidate.id),
					})}
					onMove={(fromIndex, toIndex) =>
						editOffice((draft) => moveItem(draft.candidates, fromIndex, toIndex))
					}
				/>
				{office.candidates.length < DRAFT_LIMITS.candidateCount ? (
					<Button
						variant="tonal"
						icon="plus"
						label={t('office.addCandidate')}
						onPress={addCandidate}
					/>
				) : (
					<Text variant="supporting" color="textSecondary">
						{t('office.limit', { count: DRAFT_LIMITS.candidateCount })}
					</Text>
				)}
			</Section>
			<RemoveButton
				kind="office"
				isBlank={!office.title && office.candidates.length === 0}
				onRemove={() => editor.edit((document) => removeById(document.offices, officeId))}
			/>
		</DraftScreen>
	);
}
