import type { CheckName, Mismatch, UnreadableReason } from './types/verification';

/** The operation's `signal` was aborted. */
export class AbortedError extends Error {
	constructor() {
		super('The operation was aborted');
	}
}

/** Bytes that are not a valid point, scalar or proof. */
export class EncodingError extends Error {}

/** A document could not be fetched or parsed, so nothing is known about its integrity. */
export class UnreadableError extends Error {
	constructor(
		readonly reason: UnreadableReason,
		message: string,
		override readonly cause?: unknown,
	) {
		super(message);
	}
}

/** A document was read and failed one of the checks in docs/protocol.md. */
export class MismatchError extends Error {
	readonly mismatch: Mismatch;

	constructor(
		check: CheckName,
		message: string,
		details: Omit<Mismatch, 'check' | 'message'> = {},
	) {
		super(`${check}: ${message}`);
		this.mismatch = { ...details, check, message };
	}
}

/** Throws a `MismatchError` for `check` unless the two values of `fieldName` are equal. */
export function assertSameValue<Value extends string | number>(
	check: CheckName,
	fieldName: string,
	published: Value,
	recomputed: Value,
): void {
	if (published !== recomputed) {
		throw new MismatchError(check, `${fieldName} is ${published}, expected ${recomputed}`, {
			published: String(published),
			recomputed: String(recomputed),
		});
	}
}
