import type { FilterOperator, MemberFilter } from '@tallyseal/api';

/** A filter that the organiser is still filling in. */
export type FilterDraft = Required<Omit<MemberFilter, 'field'>> & Partial<MemberFilter>;

export const EMPTY_FILTER: FilterDraft = { label: '', operator: 'equals', value: '' };

export function needsValue(operator: FilterOperator): boolean {
	return operator !== 'is_empty' && operator !== 'is_not_empty';
}

/** Returns null while `draft` lacks its column or a value that its operator needs. */
export function buildFilter({ field, ...draft }: FilterDraft): MemberFilter | null {
	const lacksValue = needsValue(draft.operator) && draft.value.trim() === '';
	return field === undefined || lacksValue ? null : { field, ...draft };
}
