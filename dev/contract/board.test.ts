import { provePossession } from '@tallyseal/protocol';
import {
	configureBoard,
	createBoardDraft,
	getTranscript,
	setUpBoard,
	submitPackage,
} from '../scenarios/board';
import { expect, test } from './fixtures';

test('a draft without a board reads as null', async ({ backend }) => {
	const { organiser, electionId } = await createBoardDraft(backend);

	expect(await organiser.client.getBoard({ electionId })).toBeNull();
});

test('a threshold above the member count is a field error', async ({ backend }) => {
	const { organiser, members, electionId } = await createBoardDraft(backend);

	await expect(configureBoard(organiser.client, electionId, members, 4)).rejects.toMatchObject({
		code: 'invalid_input',
		params: { fields: { threshold: { code: 'too_large', params: { limit: 3 } } } },
	});
});

test('a board shows whom it waits for', async ({ backend }) => {
	const { organiser, members, electionId } = await createBoardDraft(backend);
	const invitee = { email: `invitee.${electionId}@example.org` };
	await configureBoard(organiser.client, electionId, [members[0], members[1], invitee]);

	await submitPackage(members[0], electionId);

	expect(await organiser.client.getBoard({ electionId })).toMatchObject({
		stage: 'packages',
		members: [{ status: 'waiting' }, { status: 'due' }, { status: 'invited' }],
	});
	await expect(members[2].client.getBoardMembership({ electionId })).rejects.toMatchObject({
		code: 'not_found',
	});
});

test('step 1 names the cause of each refusal', async ({ backend }) => {
	const { organiser, members, electionId } = await createBoardDraft(backend);
	await configureBoard(organiser.client, electionId, members);
	const { boardPackage } = await submitPackage(members[0], electionId);
	const submitChangedPackage = (changes: object) =>
		members[1].client.submitBoardPackage({
			electionId,
			packageSubmission: { attempt: 1, ...boardPackage, ...changes },
		});

	await expect(submitChangedPackage({ attempt: 2 })).rejects.toMatchObject({
		code: 'board_attempt_outdated',
	});
	await expect(submitChangedPackage({ commitments: [] })).rejects.toMatchObject({
		code: 'wrong_commitment_count',
	});
	await expect(submitPackage(members[0], electionId)).rejects.toMatchObject({
		code: 'board_step_repeated',
	});
	await expect(configureBoard(organiser.client, electionId, members, 3)).rejects.toMatchObject({
		code: 'board_restart_required',
	});
});

test('a key check is accepted once per nonce', async ({ backend }) => {
	const { organiser, members, electionId } = await createBoardDraft(backend);
	const [holder] = await setUpBoard(organiser.client, electionId, members);
	const { client, keyShare } = holder!;
	const membership = await client.getBoardMembership({ electionId });
	const proof = await provePossession(
		keyShare,
		getTranscript(membership),
		`check:${membership.checkNonce}`,
	);
	const checkKey = () =>
		client.checkBoardKey({ electionId, possessionSubmission: { attempt: 1, proof } });

	await checkKey();

	await expect(checkKey()).rejects.toMatchObject({ code: 'invalid_possession_proof' });
});

test('the relay serves a blob only to the account that sent it', async ({ backend }) => {
	const { organiser, members, electionId } = await createBoardDraft(backend);
	await setUpBoard(organiser.client, electionId, members);

	await members[0].client.relayShare({ electionId, relayedShare: { blob: 'c2VhbGVk' } });

	expect(await members[0].client.getRelayedShare({ electionId })).toEqual({ blob: 'c2VhbGVk' });
	await expect(members[1].client.getRelayedShare({ electionId })).rejects.toMatchObject({
		code: 'transfer_not_found',
	});
});
