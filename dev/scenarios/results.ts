import type { Certificate, RecordHeader } from '@tallyseal/protocol';
import { createOrganiser, type TestTeamMember } from './accounts';
import type { Backend } from './backend';
import { closeVotingNow, waitForResults } from './closing';
import { createElection, type DraftOptions } from './elections';
import { createVoters } from './registration';
import { castVotes, type Votes } from './voting';

export interface ElectionScenario extends DraftOptions {
	/** One entry for each ballot. */
	votes: Votes[];
	/** The voters' names; those beyond `votes` abstain. By default one voter abstains. */
	voterNames?: string[];
	/** By default the first organiser of a new organisation. */
	organiser?: TestTeamMember;
}

export interface FinishedElection {
	organiser: TestTeamMember;
	electionId: string;
	resultsHash: string;
	certificates: Certificate[];
	header: RecordHeader;
	/** In the order of `votes`. */
	receiptHashes: string[];
}

/** Runs an election without a board until it is certified. */
export async function runElection(
	backend: Backend & { databaseUrl: string },
	{ votes, voterNames, organiser: givenOrganiser, ...draftOptions }: ElectionScenario,
): Promise<FinishedElection> {
	const organiser = givenOrganiser ?? (await createOrganiser(backend));
	const { id: electionId } = await createElection(organiser.client, draftOptions);
	const voterDetails = voterNames?.map((name) => ({ name })) ?? votes.length + 1;
	const voters = await createVoters(backend, organiser.client, electionId, voterDetails);
	const receiptHashes = [];
	for (const [index, { code }] of voters.entries()) {
		const ballotVotes = votes[index];
		if (ballotVotes) {
			receiptHashes.push(await castVotes(backend, code, ballotVotes));
		}
	}
	await closeVotingNow(backend.databaseUrl, electionId);
	const header = await waitForResults(backend, electionId);
	const { resultsHash, certificates } = header.result!;
	return { organiser, electionId, resultsHash, certificates, header, receiptHashes };
}
