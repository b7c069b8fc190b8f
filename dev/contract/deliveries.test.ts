import { createOrganiser } from '../scenarios/accounts';
import { createElection } from '../scenarios/elections';
import { approveAllPending, createVoter, registerVoter } from '../scenarios/registration';
import { expect, test } from './fixtures';

test('a refused address bounces and needs attention', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { id: electionId } = await createElection(client);
	await registerVoter(backend, electionId, { email: 'ann@550.example.org' });
	await approveAllPending(client, electionId);
	await expect
		.poll(async () => (await client.listNotices({ electionId, status: 'bounced' })).items)
		.toMatchObject([
			{ kind: 'credential', failureReason: 'address_not_found', needsAttention: true },
		]);
});

test('the fourth resend of a day is refused', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { id: electionId } = await createElection(client);
	await createVoter(backend, client, electionId);
	const noticeId = (await client.listNotices({ electionId })).items[0]!.id;
	const resendNotice = () => client.resendNotice({ electionId, noticeId, resendRequest: {} });
	await Promise.all([resendNotice(), resendNotice(), resendNotice()]);
	await expect(resendNotice()).rejects.toMatchObject({
		code: 'resend_limit_reached',
		params: { limit: 3 },
	});
});

test('a reminder in the past is refused at its field', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { id: electionId } = await createElection(client);
	const reminderRequest = { message: '', localSendAt: '2020-01-01T09:00:00' };
	await expect(client.createReminder({ electionId, reminderRequest })).rejects.toMatchObject({
		params: { fields: { localSendAt: { code: 'reminder_time_passed' } } },
	});
});

test('replies go to the organiser by default', async ({ backend }) => {
	const { client, email } = await createOrganiser(backend);
	const { id: electionId } = await createElection(client);
	expect(await client.getMailPreferences({ electionId })).toEqual({
		replyTo: email,
		credentialMessage: '',
	});
});
