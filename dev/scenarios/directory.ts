import type { ImportCounts, ImportPreview, MemberDetails, MemberInput } from '@tallyseal/api';
import type { ApiClient } from './api-client';
import { createUniqueAddress } from './inbox';

export function createMember(
	organiser: ApiClient,
	overrides: Partial<MemberInput> = {},
): Promise<MemberDetails> {
	const memberInput = { name: 'Mona Field', email: createUniqueAddress('member'), ...overrides };
	return organiser.createMember({ memberInput });
}

export function uploadMemberFile(organiser: ApiClient, csv: string): Promise<ImportPreview> {
	const body = new FormData();
	body.append('file', new Blob([csv]), 'members.csv');
	return organiser.uploadMemberFile({ bodyUploadMemberFile: body as never });
}

/** Imports `csv` with the detected columns. Needs the real server. */
export async function importMembers(organiser: ApiClient, csv: string): Promise<ImportCounts> {
	const { id } = await uploadMemberFile(organiser, csv);
	return organiser.confirmMemberImport({ importId: id, importOptions: {} });
}

/** Adds the whole directory to the roll, and returns the number of new voters. */
export async function addAllMembers(organiser: ApiClient, electionId: string): Promise<number> {
	const { addableCount } = await organiser.countRollMembers({ electionId });
	const { addedCount } = await organiser.addVoters({
		electionId,
		addVotersRequest: { selection: { kind: 'all' }, expectedCount: addableCount },
	});
	return addedCount;
}
