import { createOrganiser } from '../scenarios/accounts';
import { addAllMembers, createMember } from '../scenarios/directory';
import { createElection } from '../scenarios/elections';
import { expect, test } from './fixtures';

test('a member address that is in use is a field error', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	await createMember(client, { email: 'ann@example.org' });

	await expect(createMember(client, { email: ' Ann@example.org' })).rejects.toMatchObject({
		params: { fields: { email: { code: 'member_email_in_use' } } },
	});
});

test('a member search keeps the count of all members', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	await createMember(client, { name: 'Ann Lee' });
	await createMember(client, { name: 'Bo Roy' });

	expect(await client.listMembers({ search: 'ROY' })).toMatchObject({
		items: [{ name: 'Bo Roy', membershipNo: null }],
		memberCount: 2,
	});
});

test('a filter counts the matching members that are not on the roll', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { id: electionId } = await createElection(client);
	const customFields = [{ label: 'Block', value: 'A' }];
	await createMember(client, { customFields });
	await addAllMembers(client, electionId);
	await createMember(client, { customFields });
	await createMember(client);

	const filter = { field: 'custom', label: 'Block', operator: 'equals', value: 'a' } as const;

	expect(await client.countRollMembers({ electionId, ...filter })).toEqual({
		memberCount: 2,
		addableCount: 1,
	});
});

test('adding voters with an outdated count is refused', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { id: electionId } = await createElection(client);
	await createMember(client);
	const addVotersRequest = { selection: { kind: 'all' }, expectedCount: 2 } as const;

	await expect(client.addVoters({ electionId, addVotersRequest })).rejects.toMatchObject({
		code: 'member_selection_changed',
	});
});
