import { api } from '@tallyseal/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Avatar,
	Button,
	EmptyState,
	LinkButton,
	ListRow,
	PagedList,
	Row,
	SearchField,
	Stack,
	Text,
} from '../../components';
import { useDebouncedValue, usePagedQuery } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { ConsoleScreen } from '../account/ConsoleScreen';
import { describeMember } from './describe-member';
import { EmptyDirectory } from './EmptyDirectory';

export function DirectoryScreen(): ReactElement {
	const { t } = useTranslation(['directory', 'common']);
	const navigation = useRootNavigation();
	const [search, setSearch] = useState('');
	const members = usePagedQuery(api.endpoints.listMembers, { search: useDebouncedValue(search) });
	const memberCount = members.firstPage?.memberCount ?? 0;
	const hasMembers = memberCount > 0;

	const header = (
		<Stack>
			<SearchField label={t('search')} value={search} onChangeText={setSearch} />
			<Row spread wrap>
				<Text variant="label" color="textSecondary">
					{t('memberCount', { count: memberCount })}
				</Text>
				<Row gap="lg" wrap>
					<LinkButton
						icon="file-import"
						label={t('importShort')}
						onPress={() => navigation.navigate('ImportMembers')}
					/>
					<LinkButton
						icon="download"
						label={t('export.action')}
						onPress={() => navigation.navigate('ExportMembers')}
					/>
				</Row>
			</Row>
		</Stack>
	);

	return (
		<ConsoleScreen
			title={t('title')}
			body="list"
			actions={
				hasMembers && (
					<Button
						compact
						icon="plus"
						label={t('new')}
						aria-label={t('editor.newTitle')}
						onPress={() => navigation.navigate('NewMember')}
					/>
				)
			}
		>
			<PagedList
				query={members}
				appearance="grouped"
				header={hasMembers && header}
				getKey={(member) => member.id}
				renderItem={(member) => (
					<ListRow
						{...describeMember(member)}
						leading={<Avatar name={member.name} size={40} />}
						onPress={() => navigation.navigate('EditMember', { memberId: member.id })}
					/>
				)}
				empty={
					hasMembers ? (
						<EmptyState icon="magnifying-glass" title={t('common:noMatches')} />
					) : (
						<EmptyDirectory />
					)
				}
			/>
		</ConsoleScreen>
	);
}
