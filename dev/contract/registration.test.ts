import { createOrganiser } from '../scenarios/accounts';
import { createApiClient } from '../scenarios/api-client';
import { buildField, createDraft, createElection } from '../scenarios/elections';
import { waitForLink } from '../scenarios/inbox';
import { createVoter, registerVoter } from '../scenarios/registration';
import { expect, test } from './fixtures';

test('a draft has no registration form', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { id: electionId } = await createDraft(client);
	await expect(client.getRegistrationForm({ electionId })).rejects.toMatchObject({
		code: 'not_found',
	});
});

test('a repeated address is already registered', async ({ backend }) => {
	const { id } = await createElection((await createOrganiser(backend)).client);
	await registerVoter(backend, id, { email: ' Ann@Example.org ' });
	await expect(registerVoter(backend, id, { email: 'ann@example.org' })).rejects.toMatchObject({
		code: 'already_registered',
	});
});

test('an answer that misses its pattern is refused at its field', async ({ backend }) => {
	const field = buildField('Number', { pattern: '\\d+' });
	const { client } = await createOrganiser(backend);
	const { id } = await createElection(client, { registrationFields: [field] });
	await expect(registerVoter(backend, id, { answers: { [field.id]: 'x' } })).rejects.toMatchObject({
		params: { fields: { [`answers.${field.id}`]: { code: 'pattern_mismatch' } } },
	});
});

test('registration is refused while it is off', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { id } = await createElection(client, { allowSelfRegistration: false });
	await expect(registerVoter(backend, id)).rejects.toMatchObject({ code: 'self_registration_off' });
});

test('approving all covers only the registrants of the summary', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { id: electionId } = await createElection(client);
	await registerVoter(backend, electionId);
	const { registrantCount } = await client.getRollSummary({ electionId });
	await registerVoter(backend, electionId);
	await client.approveAllRegistrants({ electionId, bulkReviewRequest: { registrantCount } });
	expect(await client.getRollSummary({ electionId })).toMatchObject({
		approvedCount: 1,
		pendingCount: 1,
	});
});

test('an approval is final once voting is open', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { id: electionId } = await createElection(client);
	await createVoter(backend, client, electionId);
	const { items } = await client.listRegistrants({ electionId, status: 'approved' });
	const ids = { electionId, registrantId: items[0]!.id };
	await expect(client.rejectRegistrant(ids)).rejects.toMatchObject({ code: 'already_reviewed' });
	await expect(
		client.removeVoter({ ...ids, removalRequest: { reason: 'duplicate' } }),
	).rejects.toMatchObject({ code: 'roll_final' });
});

test('a lost-code link works once', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { email } = await createVoter(backend, client, (await createElection(client)).id);
	const voterClient = createApiClient(backend);
	await voterClient.requestLostCode({ lostCodeRequest: { email } });
	const token = (await waitForLink(backend, email, '/l/new-code')).hash.slice(1);
	const confirmation = { newCodeConfirmation: { token } };
	expect(await voterClient.confirmNewCode(confirmation)).toMatchObject({ email });
	await expect(voterClient.confirmNewCode(confirmation)).rejects.toMatchObject({
		code: 'new_code_link_invalid',
	});
});
