import type { Configuration, Office } from '../types/configuration';
import type { ApprovedWriteIn } from '../types/tally';

export const OTHER_OPTION_ID = 'other';
/** In display order. */
export const MOTION_OPTION_IDS = ['yes', 'no', 'abstain'] as const;

export function getListedOptionIds(office: Office): string[] {
	return office.motion ? [...MOTION_OPTION_IDS] : office.candidates.map(({ id }) => id);
}

export function takesWriteIns(configuration: Configuration, office: Office): boolean {
	return configuration.allowWriteIns && office.motion === null;
}

/** The listed options of `office` and those of `writeIns` that belong to it. */
export function getApprovedOptionIds(
	office: Office,
	writeIns: readonly ApprovedWriteIn[],
): string[] {
	const officeWriteIns = writeIns.filter(({ officeId }) => officeId === office.id);
	return [...getListedOptionIds(office), ...officeWriteIns.map(({ optionId }) => optionId)];
}

/** The name of a listed candidate or an approved write-in; undefined for any other option. */
export function findCandidateName(
	configuration: Configuration,
	writeIns: readonly ApprovedWriteIn[],
	officeId: string | null,
	optionId: string | null,
): string | undefined {
	const office = configuration.offices.find(({ id }) => id === officeId);
	const candidate =
		office?.candidates.find(({ id }) => id === optionId) ??
		writeIns.find((writeIn) => writeIn.officeId === officeId && writeIn.optionId === optionId);
	return candidate?.name;
}
