import type { ElectionState } from '@tallyseal/api';

/** True from Publish to close, when people can register and get codes. */
export function isRegistrationPeriod(state: ElectionState): boolean {
	return state === 'published' || state === 'open';
}

export function canApproveVoters(state: ElectionState): boolean {
	return state === 'draft' || isRegistrationPeriod(state);
}

export function canRemoveVoters(state: ElectionState): boolean {
	return state === 'draft' || state === 'published';
}
