import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createOrganiser, createTeamMember } from '../scenarios/accounts';
import type { Backend } from '../scenarios/backend';
import { prepareOffer } from '../scenarios/billing';
import { waitForResults } from '../scenarios/closing';
import { answerPoll, createPoll } from '../scenarios/polls';
import { queryDatabase } from '../stack/database';
import { createEnvironment, type StackConfig } from '../stack/settings';
import {
	seedBoardElection,
	seedDraft,
	seedOpenElection,
	seedPublishedElection,
	seedMeeting,
} from './elections';
import { seedDirectory } from './directory';
import { BOARD_MEMBERS, OBSERVER, ORGANISER } from './logins';

async function seedOrganisation(backend: Backend, config: StackConfig): Promise<string[]> {
	const organiser = await createOrganiser(backend, {
		...ORGANISER,
		organisationName: 'Alder Wharf Co-op',
	});
	await createTeamMember(backend, organiser, 'observer', OBSERVER);
	const boardMembers = await Promise.all(
		BOARD_MEMBERS.map((member) => createTeamMember(backend, organiser, 'board', member)),
	);

	await seedDirectory(organiser.client);

	const context = { backend, organiser: organiser.client };
	const meetingId = await seedMeeting(context);
	await seedBoardElection(context, boardMembers);
	const votingCodes = await seedOpenElection(context);
	await seedPublishedElection(context);
	await seedDraft(context);

	await answerPoll(backend, (await createPoll(organiser.client)).slug, [1, 0, 1, 2, 1, 1, 0]);
	await prepareOffer(createEnvironment(config), organiser.email);
	await waitForResults(backend, meetingId);
	return votingCodes;
}

/** Fills a database that has no account through the API. Returns the open election's unused codes. */
export async function seedOnce(backend: Backend, config: StackConfig): Promise<string[]> {
	const codesFile = path.join(config.stateDirectory, 'voting-codes.txt');
	const accounts = await queryDatabase(config.databaseUrl, 'SELECT 1 FROM account LIMIT 1');
	if (accounts.length === 0) {
		console.log('Seeding the development database, which takes about a minute');
		await writeFile(codesFile, (await seedOrganisation(backend, config)).join('\n'));
	}
	// The file is created empty if another checkout seeded this database.
	return (await readFile(codesFile, { encoding: 'utf8', flag: 'a+' })).split('\n');
}
