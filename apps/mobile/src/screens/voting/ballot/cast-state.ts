import { isRequestError, type RequestError } from '@tallyseal/api';

import type { CastOutcome } from './send-ballot';

export type CastState = { status: 'idle' | 'encrypting' | 'sending' } | CastOutcome;

type RefusalKind = 'final' | 'retryable';

/** The replies that prove that this ballot was not stored. */
const REFUSAL_KINDS: Partial<Record<RequestError['code'], RefusalKind>> = {
	already_voted: 'final',
	duplicate_ballot: 'final',
	election_cancelled: 'final',
	election_closed: 'final',
	invalid_ballot: 'final',
	unknown_credential: 'final',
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
export function isFinallyRefused(castState: CastState): boolean {
	return classifyFailure(castState) === 'final';
}

/** True if the ballot was sent and no reply says whether it is stored. */
export function isUnconfirmed(castState: CastState): boolean {
	return classifyFailure(castState) === 'unconfirmed';
}
