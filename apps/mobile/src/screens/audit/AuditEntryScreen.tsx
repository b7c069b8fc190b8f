import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Banner,
	Card,
	HashBlock,
	Inset,
	ListRow,
	RowGroup,
	Screen,
	Section,
	Text,
} from '../../components';
import { useFormat } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useEntryTexts } from './use-entry-texts';

export function AuditEntryScreen({ route }: ScreenProps<'AuditEntry'>): ReactElement {
	const { t } = useTranslation('audit');
	const { formatDate } = useFormat();
	const { entry } = route.params;
	const { action, actor } = useEntryTexts(entry);
	return (
		<Screen title={t('entry.title', { seq: entry.seq })} heading={action}>
			{entry.hash !== entry.recomputedHash && (
				<Banner tone="error" message={t('faults.entry_altered')} />
			)}
			<RowGroup>
				<ListRow icon="user" title={actor} subtitle={t('entry.actor')} />
				<ListRow
					icon="clock"
					title={formatDate(entry.at, 'fullDateTime')}
					subtitle={t('entry.time')}
				/>
				{entry.electionTitle ? (
					<ListRow
						icon="check-to-slot"
						title={entry.electionTitle}
						subtitle={t('entry.election')}
					/>
				) : null}
			</RowGroup>
			<Section title={t('entry.chainHeading')}>
				<Card>
					<Text variant="supporting" color="textSecondary">
						{t('entry.chainExplanation')}
					</Text>
					<Text variant="label">{t('entry.hash')}</Text>
					<HashBlock value={entry.hash} />
					<Text variant="label">{t('entry.previousHash')}</Text>
					<HashBlock value={entry.prevHash} />
					<Text variant="label">{t('entry.payload')}</Text>
					<Inset>
						<Text monospace selectable variant="caption">
							{`${entry.action}\n${entry.payload}`}
						</Text>
					</Inset>
				</Card>
			</Section>
		</Screen>
	);
}
