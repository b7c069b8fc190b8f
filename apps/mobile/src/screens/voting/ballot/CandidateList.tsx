import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { List, matchesSearch, SearchField, Text } from '../../../components';
import { useBallot } from './ballot-context';
import type { Contest } from './ballot-form';
import { CandidateCard } from './CandidateCard';

const MIN_LONG_LIST_LENGTH = 15;

export function hasLongCandidateList({ candidates }: Contest): boolean {
	return candidates.length >= MIN_LONG_LIST_LENGTH;
}

interface CandidateListProps {
	contest: Contest;
	selectedOptionIds: string[];
	onToggle: (optionId: string) => void;
	footer: ReactNode;
}

/** The candidates of one office. A long list gets a search field. */
export function CandidateList({
	contest,
	selectedOptionIds,
	onToggle,
	footer,
}: CandidateListProps): ReactElement {
	const { t } = useTranslation(['voting', 'common']);
	const { photoUris } = useBallot();
	const [search, setSearch] = useState('');
	return (
		<List
			appearance="cards"
			items={contest.candidates.filter(({ name }) => matchesSearch(name, search))}
			getKey={({ id }) => id}
			renderItem={(candidate) => (
				<CandidateCard
					candidate={candidate}
					photoUri={photoUris[candidate.id]}
					role={contest.office.seats === 1 ? 'radio' : 'checkbox'}
					isSelected={selectedOptionIds.includes(candidate.id)}
					onToggle={() => onToggle(candidate.id)}
				/>
			)}
			header={
				hasLongCandidateList(contest) && (
					<SearchField label={t('contest.search')} value={search} onChangeText={setSearch} />
				)
			}
			empty={
				search !== '' && (
					<Text color="textSecondary" align="center">
						{t('common:noMatches')}
					</Text>
				)
			}
			footer={footer}
		/>
	);
}
