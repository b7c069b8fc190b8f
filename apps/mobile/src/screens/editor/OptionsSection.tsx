import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section, SwitchRow } from '../../components';
import { useFormat } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import type { DraftEditor } from './use-draft-editor';

export function OptionsSection({ editor }: { editor: DraftEditor }): ReactElement {
	const { t } = useTranslation('editor');
	const navigation = useRootNavigation();
	const { formatNumber } = useFormat();
	const { id: electionId, document, edit, getFieldError, getFirstError } = editor;
	return (
		<Section title={t('options.title')}>
			<RowGroup>
				<SwitchRow
					title={t('options.writeIns')}
					subtitle={document.allowWriteIns && t('options.writeInsHint')}
					value={document.allowWriteIns}
					onChange={(value) => edit((draft) => (draft.allowWriteIns = value))}
				/>
				<ListRow
					title={t('fields.title')}
					value={formatNumber(document.registrationFields.length)}
					error={getFirstError(document.registrationFields)}
					onPress={() => navigation.navigate('RegistrationFields', { electionId })}
				/>
				<ListRow
					title={t('options.more')}
					subtitle={t('options.moreHint')}
					error={getFieldError(electionId, 'quorum')}
					onPress={() => navigation.navigate('ElectionRules', { electionId })}
				/>
			</RowGroup>
		</Section>
	);
}
