import type { Motion } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Stack } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import type { LocalOffice } from '../../store/drafts-slice';
import { DRAFT_LIMITS, findById, removeById } from './draft-document';
import { DraftScreen } from './DraftScreen';
import { DraftTextField } from './DraftTextField';
import { MotionRuleSection } from './MotionRuleSection';
import { RemoveButton } from './RemoveButton';
import { RemovedItemScreen } from './RemovedItemScreen';
import { useDraftEditor } from './use-draft-editor';

export function MotionEditorScreen({ route }: ScreenProps<'MotionEditor'>): ReactElement {
	const { t } = useTranslation('editor');
	const { electionId, officeId } = route.params;
	const editor = useDraftEditor(electionId);
	const office = editor && findById(editor.document.offices, officeId);
	const motion = office?.motion;
	if (!editor || !office || !motion) {
		return <RemovedItemScreen title={t('motion.title')} />;
	}

	const changeOffice = (changes: Partial<LocalOffice>): void =>
		editor.editItem(
			(document) => document.offices,
			officeId,
			(draft) => Object.assign(draft, changes),
		);
	const changeMotion = (changes: Partial<Motion>): void =>
		changeOffice({ motion: { ...motion, ...changes } });

	return (
		<DraftScreen draft={editor} title={t('motion.title')}>
			<Card>
				<Stack>
					<DraftTextField
						label={t('motion.name')}
						placeholder={t('motion.namePlaceholder')}
						value={office.title}
						error={editor.getFieldError(officeId, 'title')}
						onChangeText={(title) => changeOffice({ title })}
					/>
					<DraftTextField
						multiline
						label={t('motion.text')}
						hint={t('motion.textHint')}
						maxLength={DRAFT_LIMITS.motionLength}
						value={motion.text}
						error={editor.getFieldError(officeId, 'motionText')}
						onChangeText={(text) => changeMotion({ text })}
					/>
				</Stack>
			</Card>
			<MotionRuleSection
				rule={motion}
				error={editor.getFieldError(officeId, 'motionRule')}
				onChange={changeMotion}
			/>
			<RemoveButton
				kind="motion"
				isBlank={!office.title && !motion.text}
				onRemove={() => editor.edit((document) => removeById(document.offices, officeId))}
			/>
		</DraftScreen>
	);
}
