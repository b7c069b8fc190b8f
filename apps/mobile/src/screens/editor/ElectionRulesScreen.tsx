import type { Quorum } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Note, RadioRow, RowGroup, Section, SwitchRow } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { CountField } from './CountField';
import { DRAFT_LIMITS } from './draft-document';
import { DraftScreen } from './DraftScreen';
import { RemovedItemScreen } from './RemovedItemScreen';
import { useDraftEditor } from './use-draft-editor';

const MAX_QUORUM_VALUES = { percentage: 100, count: DRAFT_LIMITS.quorumCount };

export function ElectionRulesScreen({ route }: ScreenProps<'ElectionRules'>): ReactElement {
	const { t } = useTranslation('editor');
	const { electionId } = route.params;
	const editor = useDraftEditor(electionId);
	if (!editor) {
		return <RemovedItemScreen title={t('options.more')} />;
	}

	const { quorum, randomCandidateOrder } = editor.document;
	const setQuorum = (value: Quorum | null): void =>
		editor.edit((document) => (document.quorum = value));

	return (
		<DraftScreen draft={editor} title={t('options.more')}>
			<RowGroup>
				<SwitchRow
					title={t('options.randomOrder')}
					subtitle={t('options.randomOrderHint')}
					value={randomCandidateOrder}
					onChange={(value) => editor.edit((document) => (document.randomCandidateOrder = value))}
				/>
			</RowGroup>
			<Section title={t('quorum.title')}>
				<RowGroup role="radiogroup" aria-label={t('quorum.title')}>
					<RadioRow
						title={t('quorum.none')}
						checked={quorum === null}
						onSelect={() => setQuorum(null)}
					/>
					{(['percentage', 'count'] as const).map((kind) => (
						<RadioRow
							key={kind}
							title={t(`quorum.kinds.${kind}`)}
							checked={quorum?.kind === kind}
							onSelect={() => quorum?.kind !== kind && setQuorum({ kind, value: 0 })}
						/>
					))}
				</RowGroup>
				{quorum && (
					<Card>
						<CountField
							label={t(`quorum.values.${quorum.kind}`)}
							value={quorum.value}
							max={MAX_QUORUM_VALUES[quorum.kind]}
							error={editor.getFieldError(electionId, 'quorum')}
							onChange={(value) => setQuorum({ ...quorum, value })}
						/>
					</Card>
				)}
				<Note icon="circle-info">{t('quorum.hint')}</Note>
			</Section>
		</DraftScreen>
	);
}
