import type { ElectionDraft } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '../../components';
import { describeSettings } from './describe-draft';

interface SettingsSectionProps {
	draft: ElectionDraft;
	boardThreshold: number | null;
	boardSize: number | null;
}

/** An election's options and key holder, read-only. */
export function SettingsSection({
	draft,
	boardThreshold,
	boardSize,
}: SettingsSectionProps): ReactElement {
	const { t } = useTranslation('editor');
	return (
		<Section title={t('options.title')}>
			<RowGroup>
				{describeSettings(t, draft).map(({ label, text }) => (
					<ListRow key={label} title={label} value={text} />
				))}
				<ListRow
					title={t('key.title')}
					subtitle={
						boardSize === null
							? t('key.server')
							: t('key.board', { threshold: boardThreshold, size: boardSize })
					}
				/>
			</RowGroup>
		</Section>
	);
}
