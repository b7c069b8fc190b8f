import { findCandidateName } from '../configuration/options';
import type { Configuration } from '../types/configuration';
import type { Amendment, ApprovedWriteIn } from '../types/tally';

/** The close time in force after `amendments`. */
export function getEffectiveClosesAt(
	configuration: Configuration,
	amendments: readonly Amendment[],
): string {
	return amendments.reduce(
		(closesAt, amendment) => amendment.closesAt ?? closesAt,
		configuration.closesAt,
	);
}

export function getWithdrawnOptionIds(
	amendments: readonly Amendment[],
	officeId: string | null,
): string[] {
	return amendments
		.filter((amendment) => amendment.kind === 'withdrawal' && amendment.officeId === officeId)
		.flatMap(({ optionId }) => optionId ?? [])
		.sort();
}

export function isCancelled(amendments: readonly Amendment[]): boolean {
	return amendments.some(({ kind }) => kind === 'cancellation');
}

/**
 * Whether `amendment` may follow `earlierAmendments`. `writeIns` is null for a cancelled election,
 * whose record does not list them.
 */
export function isValidAmendment(
	configuration: Configuration,
	writeIns: readonly ApprovedWriteIn[] | null,
	earlierAmendments: readonly Amendment[],
	{ kind, amendedAt, closesAt, officeId, optionId }: Amendment,
): boolean {
	if (isCancelled(earlierAmendments)) return false;
	const namesNoCandidate = officeId === null && optionId === null;
	const previousClosesAt = getEffectiveClosesAt(configuration, earlierAmendments);
	const isBeforeClose = amendedAt <= previousClosesAt;
	switch (kind) {
		case 'extension': {
			const isLater = closesAt !== null && closesAt > previousClosesAt;
			return namesNoCandidate && isLater && isBeforeClose;
		}
		case 'withdrawal':
			return (
				isBeforeClose &&
				closesAt === null &&
				optionId !== null &&
				!getWithdrawnOptionIds(earlierAmendments, officeId).includes(optionId) &&
				(writeIns === null ||
					findCandidateName(configuration, writeIns, officeId, optionId) !== undefined)
			);
		case 'cancellation':
			return namesNoCandidate && closesAt === null;
	}
}
