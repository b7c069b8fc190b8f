import {
	type EncryptedBallot,
	type Office,
	type OfficeSelection,
	type OfficeWriteIns,
	openConfiguration,
	prepareBallot,
} from '@tallyseal/protocol';
import { createApiClient } from './api-client';
import type { Backend } from './backend';

/**
 * By office title: candidate names, at most one other name to write in, or a motion's `yes`, `no`
 * or `abstain`. An office that is left out is blank.
 */
export type Votes = Record<string, string[]>;

function buildSelection(
	office: Office,
	writeIns: OfficeWriteIns[],
	names: string[],
): OfficeSelection {
	if (office.motion) {
		return { officeId: office.id, optionIds: names };
	}
	const approved = writeIns.find(({ officeId }) => officeId === office.id)?.approved ?? [];
	const optionIdsByName = new Map([
		...office.candidates.map(({ name, id }) => [name, id] as const),
		...approved.map(({ name, optionId }) => [name, optionId] as const),
	]);
	return {
		officeId: office.id,
		optionIds: names.flatMap((name) => optionIdsByName.get(name) ?? []),
		writeInName: names.find((name) => !optionIdsByName.has(name)),
	};
}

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
	const selections = Object.entries(votes).map(([title, names]) => {
		const office = sealed.configuration.offices.find((candidate) => candidate.title === title);
		if (office === undefined) {
			throw new Error(`Election ${electionId} has no office titled "${title}"`);
		}
		return buildSelection(office, writeIns, names);
	});
	return { electionId, ...(await prepareBallot(sealed, writeIns).build(selections)) };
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
