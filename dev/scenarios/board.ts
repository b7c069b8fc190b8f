import type { BoardMembership } from '@tallyseal/api';
import {
	approveTotals,
	type BoardTranscript,
	completeKeyGeneration,
	createSubShares,
	type KeyShare,
	provePossession,
	type RecordSource,
	type SetupSecrets,
	startKeyGeneration,
} from '@tallyseal/protocol';
import {
	createOrganiser,
	createTeamMember,
	type TestAccount,
	type TestTeamMember,
} from './accounts';
import type { ApiClient } from './api-client';
import type { Backend } from './backend';
import { createDraft, type DraftOptions } from './elections';

/** The last time that a Date holds, so that a scenario can decrypt after `closeVotingNow`. */
const MAX_DATE = new Date(8.64e15);

export type BoardAccount = Pick<TestAccount, 'accountId' | 'email' | 'client'>;

/** A member whose share the scenario holds in place of a phone. */
export type ShareHolder<Account extends BoardAccount = BoardAccount> = Account & {
	attempt: number;
	keyShare: KeyShare;
};

export type ThreeTuple<Member> = [Member, Member, Member];

function createBoardAccounts(
	backend: Backend,
	organiser: TestTeamMember,
): Promise<ThreeTuple<TestTeamMember>> {
	const createMember = (name: string): Promise<TestTeamMember> =>
		createTeamMember(backend, organiser, 'board', { name });
	return Promise.all([
		createMember('Helen Marsh'),
		createMember('Idris Bello'),
		createMember('Sanne Visser'),
	]);
}

/** A new organisation with three board accounts, and a draft that has no board yet. */
export async function createBoardDraft(
	backend: Backend,
	options?: DraftOptions,
): Promise<{ organiser: TestTeamMember; members: ThreeTuple<TestTeamMember>; electionId: string }> {
	const organiser = await createOrganiser(backend);
	const members = await createBoardAccounts(backend, organiser);
	return { organiser, members, electionId: (await createDraft(organiser.client, options)).id };
}

export async function configureBoard(
	organiser: ApiClient,
	electionId: string,
	members: Pick<BoardAccount, 'email'>[],
	threshold = 2,
): Promise<void> {
	const emails = members.map(({ email }) => email);
	await organiser.configureBoard({ electionId, boardSettings: { threshold, emails } });
}

export function getTranscript({ board, packages }: BoardMembership): BoardTranscript {
	const { electionId, attempt, threshold } = board;
	return { electionId, attempt, threshold, members: packages };
}

/** Step 1 of key generation. */
export async function submitPackage(
	{ client, accountId }: BoardAccount,
	electionId: string,
): Promise<SetupSecrets> {
	const { attempt, threshold, members } = (await client.getBoardMembership({ electionId })).board;
	const seat = { electionId, attempt, threshold, memberCount: members.length, accountId };
	const secrets = await startKeyGeneration(seat);
	const packageSubmission = { attempt, ...secrets.boardPackage };
	await client.submitBoardPackage({ electionId, packageSubmission });
	return secrets;
}

/** Step 2, once every package is in. */
export async function submitSubShares(
	{ client }: BoardAccount,
	stepOneSecrets: SetupSecrets,
): Promise<SetupSecrets> {
	const { electionId, attempt } = stepOneSecrets.seat;
	const transcript = getTranscript(await client.getBoardMembership({ electionId }));
	const { secrets, subShares } = await createSubShares(stepOneSecrets, transcript);
	await client.submitSubShares({ electionId, subShareSubmission: { attempt, subShares } });
	return secrets;
}

/** Step 3, once every sub-share is in. */
export async function confirmKey(
	{ client }: BoardAccount,
	secrets: SetupSecrets,
): Promise<KeyShare> {
	const { electionId, attempt } = secrets.seat;
	const membership = await client.getBoardMembership({ electionId });
	const transcript = getTranscript(membership);
	const keyShare = await completeKeyGeneration(secrets, transcript, membership.subShares);
	const proof = await provePossession(keyShare, transcript, 'confirm');
	await client.confirmBoardKey({ electionId, possessionSubmission: { attempt, proof } });
	return keyShare;
}

/** Gives a draft a board of `members` and runs their three steps, so that it can be published. */
export async function setUpBoard<Account extends BoardAccount>(
	organiser: ApiClient,
	electionId: string,
	members: Account[],
	threshold = 2,
): Promise<ShareHolder<Account>[]> {
	await configureBoard(organiser, electionId, members, threshold);
	const afterStepOne = await Promise.all(
		members.map(async (member) => ({ member, secrets: await submitPackage(member, electionId) })),
	);
	const afterStepTwo = await Promise.all(
		afterStepOne.map(async ({ member, secrets }) => ({
			member,
			secrets: await submitSubShares(member, secrets),
		})),
	);
	return Promise.all(
		afterStepTwo.map(async ({ member, secrets }) => ({
			...member,
			attempt: secrets.seat.attempt,
			keyShare: await confirmKey(member, secrets),
		})),
	);
}

function createRecordSource(client: ApiClient, electionId: string): RecordSource {
	const readers = {
		roll: client.getRollPage,
		ballots: client.getBallotsPage,
		proofs: client.getProofsPage,
	};
	return {
		readHeader: () => client.getRecordHeader({ electionId }),
		readPage: (type, pageIndex) => readers[type]({ electionId, pageIndex }),
	};
}

/** Checks the ballots and submits one partial decryption. Call `waitForRecord` first. */
export async function submitShare({ client, keyShare }: ShareHolder): Promise<void> {
	const { electionId } = keyShare.state;
	const source = createRecordSource(client, electionId);
	const totals = await approveTotals({ source, state: keyShare.state, now: MAX_DATE });
	const { partialDecryption } = await totals.decrypt(keyShare);
	await client.submitBoardDecryption({ electionId, decryptionSubmission: partialDecryption });
}
