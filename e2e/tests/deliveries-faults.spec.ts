import { test as baseTest, expect } from '@playwright/test';
import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { type ApiClient, createApiClient } from '@tallyseal/dev/scenarios/api-client';
import { closeVotingNow, waitForResults } from '@tallyseal/dev/scenarios/closing';
import { createElection } from '@tallyseal/dev/scenarios/elections';
import {
	approveAllPending,
	createVoter,
	createVoters,
	listCodes,
	registerVoter,
	waitForCode,
} from '@tallyseal/dev/scenarios/registration';
import { castVotes } from '@tallyseal/dev/scenarios/voting';
import { waitUntil } from '@tallyseal/dev/scenarios/wait-until';
import { queryDatabase } from '@tallyseal/dev/stack/database';
import { stopProcess } from '@tallyseal/dev/stack/processes';
import { createTestRedis, type TestRedis } from '@tallyseal/dev/stack/test-redis';
import { startTestStack, type TestStack } from '@tallyseal/dev/stack/test-stack';
import { readFile } from 'node:fs/promises';

const VOTES = { Chair: ['Ann Lee'] };

/** Each test has a stack and a Redis of its own, so that it can stop their processes. */
const test = baseTest.extend<{ redis: TestRedis; stack: TestStack }>({
	// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
	redis: async ({}, provide) => {
		const redis = await createTestRedis();
		await redis.start();
		await provide(redis);
		await redis.dispose();
	},
	stack: async ({ redis }, provide) => {
		const environment = {
			REDIS_URL: redis.url,
			MAIL_RATE_PER_SECOND: '10',
			MAIL_RETRY_DELAY_SECONDS: '1',
		};
		const stack = await startTestStack({ environment });
		await provide(stack);
		await stack.stop();
	},
});

async function registerVoters(stack: TestStack, electionId: string, count: number) {
	const emails = Array.from({ length: count }, (_, index) => `voter${index}@example.org`);
	for (const email of emails) {
		await registerVoter(stack, electionId, { email });
	}
	return emails;
}

function waitForEmptyQueue(client: ApiClient, electionId: string) {
	return waitUntil('an empty mail queue', async () => {
		const { noticeCounts } = await client.getDeliverySummary({ electionId });
		return noticeCounts.queued === 0 && noticeCounts;
	});
}

async function dumpDatabase({ databaseUrl }: TestStack): Promise<string> {
	const rows = await queryDatabase(databaseUrl, "SELECT schema_to_xml('public', true, false, '')");
	return JSON.stringify(rows);
}

test('50 voters approved while Redis is stopped get their codes once it starts, and casting works meanwhile', async ({
	redis,
	stack,
}) => {
	const { client } = await createOrganiser(stack);
	const { id: electionId } = await createElection(client);
	const earlyVoter = await createVoter(stack, client, electionId);
	const emails = await registerVoters(stack, electionId, 50);

	await redis.stop();
	await approveAllPending(client, electionId);
	await expect(castVotes(stack, earlyVoter.code, VOTES)).resolves.toMatch(/^[0-9a-f]{64}$/);
	await redis.start();

	expect(await waitForEmptyQueue(client, electionId)).toMatchObject({ sent: 51 });
	for (const email of emails) {
		expect(await listCodes(stack, email)).toHaveLength(1);
	}
});

test('after a worker is killed during a mailing, the latest code of every voter works', async ({
	stack,
}) => {
	const { client } = await createOrganiser(stack);
	const { id: electionId } = await createElection(client);
	const emails = await registerVoters(stack, electionId, 50);
	// The solo pool sends in the process that receives the signal.
	const command: TestStack['commands']['worker'] = [...stack.commands.worker, '--pool=solo'];
	await stopProcess(stack.processes.get('worker')!);
	const worker = stack.startProcess('worker', command);
	await approveAllPending(client, electionId);
	await waitForCode(stack, 'voter5@example.org');

	await stopProcess(worker, 'SIGKILL');
	void stack.startProcess('worker', command);
	void stack.startProcess('second-worker', command);

	expect(await waitForEmptyQueue(client, electionId)).toMatchObject({ sent: 50 });
	for (const email of emails) {
		const credential = (await listCodes(stack, email)).at(-1) ?? '';
		const lookup = createApiClient(stack).lookUpCredential({ credentialLookup: { credential } });
		await expect(lookup).resolves.toMatchObject({ electionId });
	}
});

test('codes queued while the mail server is stopped are sent once it starts', async ({ stack }) => {
	const { client } = await createOrganiser(stack);
	const { id: electionId } = await createElection(client);
	await registerVoters(stack, electionId, 5);
	await stopProcess(stack.processes.get('mail')!);
	await approveAllPending(client, electionId);
	await waitUntil('a failed attempt', async () => {
		const { items } = await client.listNotices({ electionId });
		return items.some(({ failureReason }) => failureReason === 'server_unreachable');
	});

	void stack.startProcess('mail', stack.commands.mail);

	expect(await waitForEmptyQueue(client, electionId)).toMatchObject({ sent: 5, failed: 0 });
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
	const databaseDump = await dumpDatabase(stack);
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
