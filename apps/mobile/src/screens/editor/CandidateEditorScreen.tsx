import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Stack } from '../../components';
import { useFormat } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store';
import type { LocalCandidate } from '../../store/drafts-slice';
import { DRAFT_LIMITS, findById, listCandidates, removeById } from './draft-document';
import { syncEditedDrafts } from './draft-sync';
import { DraftScreen } from './DraftScreen';
import { DraftTextField } from './DraftTextField';
import { PhotoField } from './PhotoField';
import { RemoveButton } from './RemoveButton';
import { RemovedItemScreen } from './RemovedItemScreen';
import { useDraftEditor } from './use-draft-editor';
import { usePhotoUri } from './use-photo-uri';

export function CandidateEditorScreen({ route }: ScreenProps<'CandidateEditor'>): ReactElement {
	const { t } = useTranslation('editor');
	const { electionId, officeId, candidateId } = route.params;
	const dispatch = useAppDispatch();
	const { formatNumber } = useFormat();
	const getPhotoUri = usePhotoUri();
	const editor = useDraftEditor(electionId);
	const candidate = editor && findById(listCandidates(editor.document), candidateId);
	if (!editor || !candidate) {
		return <RemovedItemScreen title={t('candidate.title')} />;
	}

	const changeCandidate = (changes: Partial<LocalCandidate>): void =>
		editor.editItem(listCandidates, candidateId, (draft) => Object.assign(draft, changes));
	const photoUri = getPhotoUri(candidate);

	return (
		<DraftScreen draft={editor} title={t('candidate.title')}>
			<Card>
				<PhotoField
					name={candidate.name}
					photoUri={photoUri}
					error={editor.getFieldError(candidateId, 'photo')}
					onPick={(photoName) => {
						changeCandidate({ photoName });
						// At once, so that a refusal appears while this screen is open.
						void dispatch(syncEditedDrafts());
					}}
					onRemove={() => changeCandidate({ photoName: undefined, photoHash: null })}
				/>
			</Card>
			<Card>
				<Stack>
					<DraftTextField
						kind="name"
						label={t('candidate.name')}
						value={candidate.name}
						error={editor.getFieldError(candidateId, 'name')}
						onChangeText={(name) => changeCandidate({ name })}
					/>
					<DraftTextField
						multiline
						label={t('candidate.statement')}
						hint={t('candidate.statementHint', {
							length: formatNumber(candidate.statement.length),
							limit: formatNumber(DRAFT_LIMITS.statementLength),
						})}
						maxLength={DRAFT_LIMITS.statementLength}
						value={candidate.statement}
						onChangeText={(statement) => changeCandidate({ statement })}
					/>
				</Stack>
			</Card>
			<RemoveButton
				kind="candidate"
				isBlank={!candidate.name && !candidate.statement && !photoUri}
				onRemove={() =>
					editor.editItem(
						(document) => document.offices,
						officeId,
						(office) => removeById(office.candidates, candidateId),
					)
				}
			/>
		</DraftScreen>
	);
}
