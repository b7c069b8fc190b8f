import { createOrganiser, type TestTeamMember } from './accounts';
import type { Backend } from './backend';
import { createElection, type DraftOptions, type PublishedDraft } from './elections';
import { createVoters, type TestVoter } from './registration';

export interface ElectionWithVoters {
	organiser: TestTeamMember;
	election: PublishedDraft;
	voter: TestVoter;
	secondVoter: TestVoter;
}

/** Creates an organisation with one published election and two approved voters. */
export async function createElectionWithVoters(
	backend: Backend,
	options?: DraftOptions,
): Promise<ElectionWithVoters> {
	const organiser = await createOrganiser(backend);
	const election = await createElection(organiser.client, options);
	const [voter, secondVoter] = (await createVoters(backend, organiser.client, election.id, 2)) as [
		TestVoter,
		TestVoter,
	];
	return { organiser, election, voter, secondVoter };
}
