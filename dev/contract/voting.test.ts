import { createTestElection } from '@tallyseal/protocol/testing';
import { addBallotBox, issueCredential } from '../api-stand-in/routes/voting';
import type { StandIn } from '../api-stand-in/server';
import { createOrganiser } from '../scenarios/accounts';
import { type ApiClient, createApiClient } from '../scenarios/api-client';
import { createElectionWithVoters } from '../scenarios/voter-election';
import { castVotes, encryptVotes } from '../scenarios/voting';
import { expect, test as baseTest } from './fixtures';

const VOTES = { Chair: ['Ann Lee'] };

/** An open election with write-ins, the office Chair and one voter. */
const test = baseTest.extend<{
	election: { electionId: string; credential: string; organiser: ApiClient };
}>({
	election: async ({ backend, backendKind }, provide) => {
		if (backendKind === 'server') {
			const { election, voter, organiser } = await createElectionWithVoters(backend, {
				allowWriteIns: true,
			});
			await provide({
				electionId: election.id,
				credential: voter.code,
				organiser: organiser.client,
			});
			return;
		}
		const box = addBallotBox(backend as StandIn, await createTestElection({ allowWriteIns: true }));
		await provide({
			electionId: box.election.configuration.electionId,
			credential: issueCredential(box),
			organiser: (await createOrganiser(backend)).client,
		});
	},
});

test('an unknown credential gives unknown_credential', async ({ backend }) => {
	await expect(
		createApiClient(backend).lookUpCredential({ credentialLookup: { credential: 'AAAABBBBCCCC' } }),
	).rejects.toMatchObject({ code: 'unknown_credential' });
});

test('a receipt is stored from the cast on, under the hash that the phone computed', async ({
	backend,
	election: { electionId, credential },
}) => {
	const client = createApiClient(backend);
	const { ballot, receiptHash } = await encryptVotes(backend, credential, VOTES);
	const lookUpReceipt = () => client.lookUpReceipt({ electionId, receiptLookup: { receiptHash } });
	expect(await lookUpReceipt()).toEqual({ stored: false });
	await client.castBallot({ electionId, ballotSubmission: { credential, ballot } });
	expect(await lookUpReceipt()).toEqual({ stored: true });
});

test('a second cast gives already_voted', async ({ backend, election: { credential } }) => {
	await castVotes(backend, credential, VOTES);
	await expect(castVotes(backend, credential, VOTES)).rejects.toMatchObject({
		code: 'already_voted',
	});
});

test('a ballot with another ballot’s proofs gives invalid_ballot and leaves the credential unused', async ({
	backend,
	election: { electionId, credential },
}) => {
	const client = createApiClient(backend);
	const first = await encryptVotes(backend, credential, VOTES);
	const second = await encryptVotes(backend, credential, VOTES);
	const ballot = { ...first.ballot, proofs: second.ballot.proofs };
	await expect(
		client.castBallot({ electionId, ballotSubmission: { credential, ballot } }),
	).rejects.toMatchObject({ code: 'invalid_ballot' });
	expect(await client.lookUpCredential({ credentialLookup: { credential } })).toMatchObject({
		hasVoted: false,
	});
});

test('a second decision on a write-in gives write_in_already_moderated', async ({
	backend,
	election: { electionId, credential, organiser },
}) => {
	await castVotes(backend, credential, { Chair: ['Owen Pritchard'] });
	const { items } = await organiser.listWriteIns({ electionId, status: 'pending' });
	const writeInId = items[0]!.id;
	await organiser.approveWriteIn({ electionId, writeInId });
	await expect(
		organiser.rejectWriteIn({ electionId, writeInId, writeInRejection: { reason: 'Late' } }),
	).rejects.toMatchObject({ code: 'write_in_already_moderated' });
});
