import type { ElectionState } from '@tallyseal/api';
import { isBeforeClose } from '../elections/election-state';

export function canApproveVoters(state: ElectionState): boolean {
	return state === 'draft' || isBeforeClose(state);
}

export function canRemoveVoters(state: ElectionState): boolean {
	return state === 'draft' || state === 'published';
}
