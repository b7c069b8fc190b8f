import { createOrganiser, createTeamMember } from '../scenarios/accounts';
import { expect, test } from './fixtures';

test('a board member may not read the chain', async ({ backend }) => {
	const { client } = await createTeamMember(backend, await createOrganiser(backend), 'board');

	await expect(client.listAuditEntries({})).rejects.toMatchObject({ code: 'forbidden' });
});

test('a known head beyond the end of the chain is a removed tail', async ({ backend }) => {
	const { client } = await createOrganiser(backend);

	const { fault } = await client.verifyAuditChain({ knownSeq: 9, knownHash: 'a'.repeat(64) });

	expect(fault?.kind).toBe('tail_removed');
});
