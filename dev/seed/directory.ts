import type { ApiClient } from '../scenarios/api-client';
import { importMembers } from '../scenarios/directory';
import { MEMBERS } from './people';

export async function seedDirectory(organiser: ApiClient): Promise<void> {
	const rows = MEMBERS.map(({ name, email, membershipNumber, building }) =>
		[name, email, membershipNumber, building].join(','),
	);
	await importMembers(organiser, ['Name,Email,Membership number,Building', ...rows].join('\n'));
}
