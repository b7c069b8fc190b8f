import { isRequestError, type RequestError } from '@tallyseal/api';

import type { CastOutcome } from './send-ballot';

export type CastState = { status: 'idle' | 'encrypting' | 'sending' } | CastOutcome;

type RefusalKind = 'permanent' | 'retryable';

/** The replies that prove that this ballot was not stored. */
const REFUSAL_KINDS: Partial<Record<RequestError['code'], RefusalKind>> = {
	already_voted: 'permanent',
	duplicate_ballot: 'permanent',
	election_cancelled: 'permanent',
	election_closed: 'permanent',
	invalid_ballot: 'permanent',
	unknown_credential: 'permanent',
	election_not_open: 'retryable',
	rate_limited: 'retryable',
};

function classifyFailure(castState: CastState): RefusalKind | 'unconfirmed' | null {
	if (castState.status !== 'failed' || !isRequestError(castState.error)) {
		return null;
	}
	return REFUSAL_KINDS[castState.error.code] ?? 'unconfirmed';
}

/** True if sending this ballot again cannot succeed. */
export function isPermanentlyRefused(castState: CastState): boolean {
	return classifyFailure(castState) === 'permanent';
}

/** True if the ballot was sent and no reply says whether it is stored. */
export function isUnconfirmed(castState: CastState): boolean {
	return classifyFailure(castState) === 'unconfirmed';
}
