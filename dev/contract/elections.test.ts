import { createOrganiser, createTeamMember } from '../scenarios/accounts';
import {
	buildOffice,
	createDraft,
	createElection,
	editDraft,
	publishDraft,
} from '../scenarios/elections';
import { expect, test } from './fixtures';

test('a saved draft reads back with the next revision', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { id, draft } = await createDraft(client);

	await editDraft(client, id, { title: 'Renamed' });

	expect(await client.getDraft({ electionId: id })).toMatchObject({
		state: 'draft',
		revision: 2,
		draft: { ...draft, title: 'Renamed' },
	});
});

test('a save from a stale revision is a conflict', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { id, draft } = await createDraft(client);
	await editDraft(client, id, { title: 'Renamed' });

	const save = client.saveDraft({ electionId: id, draftUpdate: { baseRevision: 1, draft } });

	await expect(save).rejects.toMatchObject({ code: 'draft_conflict' });
});

test('a repeated save succeeds without a new revision', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { id, draft } = await createDraft(client);

	const saved = await client.saveDraft({ electionId: id, draftUpdate: { baseRevision: 0, draft } });

	expect(saved.revision).toBe(1);
});

test('a save to a deleted draft is not found', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { id, draft } = await createDraft(client);
	await client.deleteDraft({ electionId: id });

	const save = client.saveDraft({ electionId: id, draftUpdate: { baseRevision: 1, draft } });

	await expect(save).rejects.toMatchObject({ code: 'not_found' });
});

test('a published election is frozen', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { id } = await createElection(client);

	await expect(editDraft(client, id, { title: 'Renamed' })).rejects.toMatchObject({
		code: 'election_frozen',
	});
});

test('Publish refuses an office with fewer candidates than seats', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { id } = await createDraft(client, { offices: [buildOffice('Chair', 2, ['Ann Lee'])] });

	await expect(publishDraft(client, id)).rejects.toMatchObject({
		code: 'office_needs_candidates',
		params: { count: 2 },
	});
});

test('an observer lists published elections and no drafts', async ({ backend }) => {
	const organiser = await createOrganiser(backend);
	const observer = await createTeamMember(backend, organiser, 'observer');
	await createDraft(organiser.client);
	const { id } = await createElection(organiser.client);

	expect((await observer.client.listElections({})).items).toMatchObject([{ id, state: 'open' }]);
});
