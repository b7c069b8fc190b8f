/** Turns a voter's selections into the option lists and plaintexts of a ballot. */
import { getListedOptionIds, OTHER_OPTION_ID, takesWriteIns } from '../configuration/options';
import type { OfficeSelection, OfficeWriteIns } from '../types/ballot';
import type { Configuration, Office } from '../types/configuration';
import { matchWriteIn } from './write-ins';

/** The selections do not make a valid ballot. */
export class SelectionError extends Error {}

export interface OfficeLayout {
	officeId: string;
	seats: number;
	approvedOptionIds: string[];
	unapprovedOptionIds: string[];
	selectedOptionIds: Set<string>;
	proposedName: string | null;
}

function layOutBlankOffice(
	configuration: Configuration,
	office: Office,
	writeIns: OfficeWriteIns | undefined,
): OfficeLayout {
	const approvedOptionIds = getListedOptionIds(office);
	const unapprovedOptionIds: string[] = [];
	if (takesWriteIns(configuration, office)) {
		approvedOptionIds.push(...(writeIns?.approved ?? []).map(({ optionId }) => optionId));
		unapprovedOptionIds.push(OTHER_OPTION_ID, ...(writeIns?.pendingOptionIds ?? []));
	}
	return {
		officeId: office.id,
		seats: office.seats,
		approvedOptionIds: approvedOptionIds.sort(),
		unapprovedOptionIds: unapprovedOptionIds.sort(),
		selectedOptionIds: new Set(),
		proposedName: null,
	};
}

function layOutOffice(
	configuration: Configuration,
	office: Office,
	writeIns: OfficeWriteIns | undefined,
	selection: OfficeSelection | undefined,
): OfficeLayout {
	const layout = layOutBlankOffice(configuration, office, writeIns);
	for (const optionId of selection?.optionIds ?? []) {
		if (!layout.approvedOptionIds.includes(optionId)) {
			throw new SelectionError(`a selected option is not in office ${office.id}`);
		}
		layout.selectedOptionIds.add(optionId);
	}

	const match = matchWriteIn(office, writeIns, selection?.writeInName ?? '');
	if (match.kind !== 'blank') {
		if (!takesWriteIns(configuration, office)) {
			throw new SelectionError(`office ${office.id} takes no write-ins`);
		}
		if (match.kind === 'invalid') {
			throw new SelectionError(`writeInName of office ${office.id} is invalid: ${match.problem}`);
		}
		layout.selectedOptionIds.add(match.optionId);
		if (match.kind === 'new') {
			layout.unapprovedOptionIds = [...layout.unapprovedOptionIds, match.optionId].sort();
			layout.proposedName = match.name;
		}
	}

	if (layout.selectedOptionIds.size > office.seats) {
		throw new SelectionError(`office ${office.id} allows at most ${office.seats} selections`);
	}
	return layout;
}

export function layOutBallot(
	configuration: Configuration,
	writeIns: readonly OfficeWriteIns[],
	selections: readonly OfficeSelection[],
): OfficeLayout[] {
	for (const { officeId } of selections) {
		if (!configuration.offices.some(({ id }) => id === officeId)) {
			throw new SelectionError(`office ${officeId} is not in the configuration`);
		}
	}
	return configuration.offices.map((office) =>
		layOutOffice(
			configuration,
			office,
			writeIns.find(({ officeId }) => officeId === office.id),
			selections.find(({ officeId }) => officeId === office.id),
		),
	);
}
