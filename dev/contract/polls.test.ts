import { createOrganiser } from '../scenarios/accounts';
import { answerPoll, createPoll } from '../scenarios/polls';
import { expect, test } from './fixtures';

test('a device token answers a poll once', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { slug } = await createPoll(client);
	const vote = { slug, pollVoteInput: { optionIndex: 0, deviceToken: 'a'.repeat(16) } };
	await client.answerPoll(vote);

	await expect(client.answerPoll(vote)).rejects.toMatchObject({ code: 'poll_already_answered' });
});

test('a closed poll takes no answer', async ({ backend }) => {
	const { client } = await createOrganiser(backend);
	const { slug } = await createPoll(client);
	await client.closePoll({ slug });

	await expect(answerPoll(backend, slug, [0])).rejects.toMatchObject({ code: 'poll_closed' });
});

test('a repeated poll option is a field error', async ({ backend }) => {
	const { client } = await createOrganiser(backend);

	await expect(createPoll(client, { options: ['Yes', 'Yes'] })).rejects.toMatchObject({
		params: { fields: { 'options.1': { code: 'poll_option_repeated' } } },
	});
});
