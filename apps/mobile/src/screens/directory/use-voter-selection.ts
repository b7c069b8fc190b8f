import {
	type AddVotersRequest,
	api,
	type RollMember,
	type SelectionCounts,
	useCountRollMembersQuery,
} from '@tallyseal/api';
import { useState } from 'react';
import { type PagedQuery, useDebouncedValue, usePagedQuery } from '../../hooks';
import { buildFilter, EMPTY_FILTER, type FilterDraft } from './member-filter';

export type SelectionKind = AddVotersRequest['selection']['kind'];

export interface VoterSelection {
	kind: SelectionKind;
	setKind: (kind: SelectionKind) => void;
	search: string;
	setSearch: (search: string) => void;
	filterDraft: FilterDraft;
	setFilterDraft: (filter: FilterDraft) => void;
	isFilterIncomplete: boolean;
	chosenIds: string[];
	setChosenIds: (ids: string[]) => void;
	members: PagedQuery<RollMember>;
	/** Of the members that match the filter, or of all members without one. */
	counts: SelectionCounts | undefined;
	countError: unknown;
	/** Null until the count of what is on screen is known. */
	request: AddVotersRequest | null;
}

/** Holds which members the organiser selects for `electionId`, and counts them. */
export function useVoterSelection(electionId: string): VoterSelection {
	const [kind, setKind] = useState<SelectionKind>('all');
	const [search, setSearch] = useState('');
	const [filterDraft, setFilterDraft] = useState(EMPTY_FILTER);
	const [chosenIds, setChosenIds] = useState<string[]>([]);
	const debouncedSearch = useDebouncedValue(search);
	const debouncedDraft = useDebouncedValue(filterDraft);
	const filter = kind === 'filter' ? buildFilter(debouncedDraft) : null;

	const members = usePagedQuery(api.endpoints.listRollMembers, {
		electionId,
		search: kind === 'chosen' ? debouncedSearch : '',
		...filter,
	});
	const { currentData: counts, error } = useCountRollMembersQuery({ electionId, ...filter });

	const buildRequest = (): AddVotersRequest | null => {
		switch (kind) {
			case 'all':
				return counts ? { selection: { kind }, expectedCount: counts.addableCount } : null;
			case 'chosen':
				return { selection: { kind, memberIds: chosenIds }, expectedCount: chosenIds.length };
			case 'filter':
				return filter && counts && debouncedDraft === filterDraft
					? { selection: { kind, filter }, expectedCount: counts.addableCount }
					: null;
		}
	};

	return {
		kind,
		setKind,
		search,
		setSearch,
		filterDraft,
		setFilterDraft,
		isFilterIncomplete: kind === 'filter' && filter === null,
		chosenIds,
		setChosenIds,
		members,
		counts,
		countError: error,
		request: buildRequest(),
	};
}
