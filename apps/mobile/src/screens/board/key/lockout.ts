const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MS = 30_000;

export interface Lockout {
	failureCount: number;
	/** Epoch milliseconds of the last failure. */
	failedAt: number;
}

export const NO_LOCKOUT: Lockout = { failureCount: 0, failedAt: 0 };

export class LockoutError extends Error {
	constructor(readonly remainingSeconds: number) {
		super(`Passphrase entry is locked for ${remainingSeconds} s`);
	}
}

/** Every fifth failure in a row starts a lockout. */
export function getLockoutSeconds({ failureCount, failedAt }: Lockout, now: number): number {
	const elapsedMs = now - failedAt;
	// If the clock was set back, the lockout must not last until `now` reaches `failedAt`.
	const isLocked =
		failureCount > 0 && failureCount % MAX_FAILURE_COUNT === 0 && Math.abs(elapsedMs) < LOCKOUT_MS;
	return isLocked ? Math.ceil((LOCKOUT_MS - Math.max(0, elapsedMs)) / 1000) : 0;
}
