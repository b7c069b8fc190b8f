import type { PollInput, PollView } from '@tallyseal/api';
import { randomUUID } from 'node:crypto';
import { type ApiClient, createApiClient } from './api-client';
import type { Backend } from './backend';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

export function createPoll(
	client: ApiClient,
	overrides: Partial<PollInput> = {},
): Promise<PollView> {
	return client.createPoll({
		pollInput: {
			question: 'Which day suits the summer party?',
			options: ['Friday evening', 'Saturday', 'Sunday'],
			closesAt: new Date(Date.now() + WEEK_MS).toISOString(),
			...overrides,
		},
	});
}

/** Answers once for each of `optionIndexes`, each time from a new device. */
export async function answerPoll(
	backend: Backend,
	slug: string,
	optionIndexes: number[],
): Promise<void> {
	const client = createApiClient(backend);
	for (const optionIndex of optionIndexes) {
		await client.answerPoll({ slug, pollVoteInput: { optionIndex, deviceToken: randomUUID() } });
	}
}
