import { test as baseTest, expect } from '@playwright/test';
import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { closeVotingNow, waitForResults } from '@tallyseal/dev/scenarios/closing';
import { createElection } from '@tallyseal/dev/scenarios/elections';
import { createVoters, listCodes, waitForCode } from '@tallyseal/dev/scenarios/registration';
import { castVotes } from '@tallyseal/dev/scenarios/voting';
import { waitUntil } from '@tallyseal/dev/scenarios/wait-until';
import { startTestRedis, type TestRedis } from '@tallyseal/dev/stack/test-redis';
import { startTestStack, type TestStack } from '@tallyseal/dev/stack/test-stack';
import { readFile } from 'node:fs/promises';
import { dumpDatabase } from '../support/database';

const VOTES = { Chair: ['Ann Lee'] };

/** A stack and a Redis of its own, so that the test can read everything that they write. */
const test = baseTest.extend<{ redis: TestRedis; stack: TestStack }>({
	// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
	redis: async ({}, provide) => {
		const redis = await startTestRedis();
		await provide(redis);
		await redis.stop();
	},
	stack: async ({ redis }, provide) => {
		const stack = await startTestStack({ environment: { REDIS_URL: redis.url } });
		await provide(stack);
		await stack.stop();
	},
});

test('after a whole election no plain credential is in PostgreSQL, Redis or the logs', async ({
	redis,
	stack,
}) => {
	const { client } = await createOrganiser(stack);
	const { id: electionId } = await createElection(client);
	// The report for the second address quotes the whole mail, with its code.
	const emails = ['ann@example.org', 'bob@delivered.example.org'];
	await createVoters(
		stack,
		client,
		electionId,
		emails.map((email) => ({ email })),
	);
	const { items } = await client.listNotices({ electionId, search: 'ann@' });
	await client.resendNotice({ electionId, noticeId: items[0]?.id ?? '', resendRequest: {} });
	await castVotes(stack, await waitForCode(stack, 'ann@example.org', 1), VOTES);
	await castVotes(stack, await waitForCode(stack, 'bob@delivered.example.org'), VOTES);
	await closeVotingNow(stack.databaseUrl, electionId);
	await waitForResults(stack, electionId);
	await waitUntil('the reports for the credential and the result', async () => {
		const { noticeCounts } = await client.getDeliverySummary({ electionId });
		return noticeCounts.delivered === 2;
	});

	const redisWrites = await redis.readWrites();
	const taskBodies = [...redisWrites.matchAll(/"body": "([^"]+)"/g)].map(([, body]) =>
		atob(body ?? ''),
	);
	const databaseDump = await dumpDatabase(stack.databaseUrl);
	const logs = await readFile(stack.logFile, 'utf8');
	expect(taskBodies).not.toEqual([]);
	expect(databaseDump).toContain('ann@example.org');
	expect(logs).toContain('resend_notice');
	const storedText = [redisWrites, ...taskBodies, databaseDump, logs]
		.join('\n')
		.replaceAll('-', '')
		.toUpperCase();
	const codes = (await Promise.all(emails.map((email) => listCodes(stack, email)))).flat();
	expect(codes).toHaveLength(3);
	expect(codes.filter((code) => storedText.includes(code.replaceAll('-', '')))).toEqual([]);
});
