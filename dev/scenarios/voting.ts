import { type EncryptedBallot, openConfiguration } from '@tallyseal/protocol';
import { buildTestBallots } from '@tallyseal/protocol/testing';
import { createApiClient } from './api-client';
import type { Backend } from './backend';

/**
 * By office title: candidate names, at most one other name to write in, or a motion's `yes`, `no`
 * or `abstain`. An office that is left out is blank.
 */
export type Votes = Record<string, string[]>;

/** Looks `credential` up and encrypts `votes` as a phone does, without casting them. */
export async function encryptVotes(
	backend: Backend,
	credential: string,
	votes: Votes,
): Promise<EncryptedBallot & { electionId: string }> {
	const { electionId, configurationJson, configSeal, writeIns } = await createApiClient(
		backend,
	).lookUpCredential({ credentialLookup: { credential } });
	const sealed = openConfiguration(configurationJson, configSeal);
	const titles = sealed.configuration.offices.map(({ title }) => title);
	const unknownTitle = Object.keys(votes).find((title) => !titles.includes(title));
	if (unknownTitle !== undefined) {
		throw new Error(`Election ${electionId} has no office titled "${unknownTitle}"`);
	}
	const [encrypted] = await buildTestBallots(
		sealed,
		[titles.map((title) => votes[title] ?? [])],
		writeIns,
	);
	return { electionId, ...encrypted! };
}

/** Casts `votes` through the real protocol and returns the receipt hash. */
export async function castVotes(
	backend: Backend,
	credential: string,
	votes: Votes,
): Promise<string> {
	const { electionId, ballot } = await encryptVotes(backend, credential, votes);
	const { receiptHash } = await createApiClient(backend).castBallot({
		electionId,
		ballotSubmission: { credential, ballot },
	});
	return receiptHash;
}
