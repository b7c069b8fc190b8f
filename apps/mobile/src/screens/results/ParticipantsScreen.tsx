import { api } from '@tallyseal/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Avatar,
	EmptyState,
	ListRow,
	Note,
	PagedList,
	Screen,
	SearchField,
	Text,
} from '../../components';
import { useDebouncedValue, usePagedQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { FileButtons } from '../documents/FileButtons';

export function ParticipantsScreen({ route }: ScreenProps<'Participants'>): ReactElement {
	const { electionId, electionTitle } = route.params;
	const { t } = useTranslation(['results', 'common']);
	const [searchText, setSearchText] = useState('');
	const search = useDebouncedValue(searchText.trim());
	const query = usePagedQuery(api.endpoints.listParticipants, { electionId, search });
	const isExportable = query.items.length > 0 || search !== '';

	return (
		<Screen
			title={t('voters.title')}
			subtitle={electionTitle}
			body="list"
			footer={
				isExportable && (
					<>
						<Text variant="supporting" color="textSecondary" align="center">
							{t('voters.exportHint')}
						</Text>
						<FileButtons
							file={{
								path: `/elections/${electionId}/participants.csv`,
								name: `${t('voters.fileName', { title: electionTitle })}.csv`,
								mimeType: 'text/csv',
							}}
						/>
					</>
				)
			}
		>
			<PagedList
				query={query}
				getKey={({ id }) => id}
				renderItem={({ name, email }) => (
					<ListRow leading={<Avatar name={name} size={40} />} title={name} subtitle={email} />
				)}
				header={
					<>
						<SearchField
							label={t('voters.search')}
							value={searchText}
							onChangeText={setSearchText}
						/>
						<Note icon="lock">{t('voters.hint')}</Note>
					</>
				}
				empty={
					search === '' ? (
						<EmptyState
							icon="user-check"
							title={t('voters.emptyTitle')}
							message={t('voters.emptyMessage')}
						/>
					) : (
						<EmptyState icon="magnifying-glass" tone="neutral" title={t('common:noMatches')} />
					)
				}
			/>
		</Screen>
	);
}
