import type { RollMember } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Avatar,
	CheckboxRow,
	Chips,
	EmptyState,
	ListRow,
	Note,
	PagedList,
	SearchField,
} from '../../components';
import { describeMember } from './describe-member';
import { FilterCard } from './FilterCard';
import type { VoterSelection } from './use-voter-selection';

const KINDS = ['all', 'chosen', 'filter'] as const;

function SelectionRow({
	member,
	selection: { kind, chosenIds, setChosenIds },
}: {
	member: RollMember;
	selection: VoterSelection;
}): ReactElement {
	const { t } = useTranslation('directory');
	const { id, name, isAddable } = member;
	const content = {
		...describeMember(member),
		...(!isAddable && { subtitle: t('voters.notAddable'), titleColor: 'textSecondary' as const }),
		leading: <Avatar name={name} size={40} tone={isAddable ? 'primary' : 'neutral'} />,
	};
	const isChosen = chosenIds.includes(id);
	if (kind !== 'chosen' || !(isAddable || isChosen)) {
		return <ListRow {...content} />;
	}
	return (
		<CheckboxRow
			{...content}
			checked={isChosen}
			onChange={(isChecked) =>
				setChosenIds(isChecked ? [...chosenIds, id] : chosenIds.filter((otherId) => otherId !== id))
			}
		/>
	);
}

export function SelectionList({ selection }: { selection: VoterSelection }): ReactElement {
	const { t } = useTranslation(['directory', 'common']);
	const { kind, members, counts, isFilterIncomplete } = selection;
	const excludedCount =
		counts && kind !== 'chosen' && !isFilterIncomplete
			? counts.memberCount - counts.addableCount
			: 0;
	const noMatchesTitle = t(kind === 'filter' ? 'voters.noFilterMatches' : 'common:noMatches');
	return (
		<PagedList
			query={isFilterIncomplete ? { ...members, items: [], fetchNextPage: () => {} } : members}
			appearance="grouped"
			getKey={(member) => member.id}
			renderItem={(member) => <SelectionRow member={member} selection={selection} />}
			header={
				<>
					<Chips
						options={KINDS.map((value) => ({ value, label: t(`voters.modes.${value}`) }))}
						value={kind}
						onChange={selection.setKind}
					/>
					{kind === 'chosen' && (
						<SearchField
							label={t('search')}
							value={selection.search}
							onChangeText={selection.setSearch}
						/>
					)}
					{kind === 'filter' && (
						<FilterCard filter={selection.filterDraft} onChange={selection.setFilterDraft} />
					)}
					{excludedCount > 0 && (
						<Note icon="circle-info">{t('voters.excluded', { count: excludedCount })}</Note>
					)}
				</>
			}
			empty={
				isFilterIncomplete ? (
					<Note icon="filter">{t('voters.filterPrompt')}</Note>
				) : (
					<EmptyState icon="magnifying-glass" title={noMatchesTitle} />
				)
			}
		/>
	);
}
