import { closeVotingNow, waitForResults } from '@tallyseal/dev/scenarios/closing';
import { buildMotion, buildOffice } from '@tallyseal/dev/scenarios/elections';
import { createElectionWithVoters } from '@tallyseal/dev/scenarios/voter-election';
import { castVotes } from '@tallyseal/dev/scenarios/voting';
import { queryDatabase } from '@tallyseal/dev/stack/database';
import type { Tally } from '@tallyseal/protocol';
import { expectAccessible } from '../support/accessibility';
import { expect, openInApp, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import {
	castReviewedBallot,
	fillBallot,
	getBallotOption,
	goToNextPage,
	openBallot,
	voteInApp,
} from '../support/voting';

const YEAR_MS = 365 * 24 * 3_600_000;
const CHAIR_VOTE = { Chair: ['Ann Lee'] };

function buildThreeOffices() {
	return [
		buildOffice('Chair', 1, [{ name: 'Ann Lee', statement: 'I will fix the roof.' }, 'Bob Ray']),
		buildOffice('Committee', 2, ['Cy Dunn', 'Di Fox', 'Ed Gill']),
		buildOffice('Treasurer', 1, ['Flo Hart', 'Gus Ives']),
	];
}

function listBallotRows(databaseUrl: string, electionId: string) {
	return queryDatabase<{ receipt_hash: string; row_text: string }>(
		databaseUrl,
		'SELECT receipt_hash, ballot::text AS row_text FROM ballot WHERE election_id = $1',
		[electionId],
	);
}

test('acceptance check 4: casting shows a receipt, marks the voter and stores no reference to them', async ({
	page,
	stack,
}) => {
	const { election, voter } = await createElectionWithVoters(stack);
	await page.goto('/');
	await getButton(page, 'I have voting credentials').click();
	await page.getByRole('textbox', { name: 'Voting code' }).pressSequentially(voter.code);
	await getButton(page, 'Start voting').click();
	await fillBallot(page, CHAIR_VOTE);
	const receiptHash = await castReviewedBallot(page);

	const registrants = await queryDatabase<{ id: string; email: string; has_voted: boolean }>(
		stack.databaseUrl,
		`SELECT id, email, get_bit(voted_bits, roll_index) = 1 AS has_voted
		FROM registrant JOIN participation USING (election_id) WHERE election_id = $1`,
		[election.id],
	);
	const votedRegistrants = registrants.filter(({ has_voted }) => has_voted);
	expect(votedRegistrants).toMatchObject([{ email: voter.email }]);
	const ballots = await listBallotRows(stack.databaseUrl, election.id);
	expect(ballots).toMatchObject([{ receipt_hash: receiptHash }]);
	expect(ballots[0]?.row_text).not.toContain(votedRegistrants[0]?.id);
});

test('acceptance check 5: a second cast with one credential gets "already voted" and adds no ballot', async ({
	page,
	openDevice,
	stack,
}) => {
	const { election, voter } = await createElectionWithVoters(stack);
	const secondPhone = await openDevice();
	await openBallot(secondPhone, voter.code);
	await fillBallot(secondPhone, { Chair: ['Bob Ray'] });
	const receiptHash = await voteInApp(page, voter.code, CHAIR_VOTE);

	await getButton(secondPhone, 'Cast ballot').click();
	await expect(secondPhone.getByText('already voted')).toBeVisible();
	await openInApp(page, `/c#${voter.code}`);
	await expect(page.getByText('already voted')).toBeVisible();
	await expect(getButton(page, 'Start voting')).toBeDisabled();
	expect(await listBallotRows(stack.databaseUrl, election.id)).toMatchObject([
		{ receipt_hash: receiptHash },
	]);
});

test('three offices take eight taps from the opened link to the receipt', async ({
	page,
	stack,
}) => {
	const { voter } = await createElectionWithVoters(stack, { offices: buildThreeOffices() });
	let tapCount = 0;
	await page.exposeFunction('countTap', () => tapCount++);
	await page.addInitScript("addEventListener('pointerdown', () => countTap(), true)");
	await voteInApp(page, voter.code, {
		Chair: ['Ann Lee'],
		Committee: ['Di Fox'],
		Treasurer: ['Gus Ives'],
	});
	expect(tapCount).toBe(8);
});

test('changing a one-seat choice replaces it and keeps the other offices', async ({
	page,
	stack,
}) => {
	const { election, voter } = await createElectionWithVoters(stack, {
		offices: buildThreeOffices(),
	});
	await openBallot(page, voter.code);
	await fillBallot(page, { Chair: ['Ann Lee'], Committee: ['Cy Dunn', 'Ed Gill'], Treasurer: [] });
	await getButton(page, 'Change: Chair').click();
	await getBallotOption(page, 'Bob Ray').click();
	await goToNextPage(page);
	await castReviewedBallot(page);

	await closeVotingNow(stack.databaseUrl, election.id);
	const { result } = await waitForResults(stack, election.id);
	const totals = (JSON.parse(result!.tallyJson) as Tally).offices.flatMap(
		(office) => office.totals,
	);
	const votedNames = election.draft.offices
		.flatMap(({ candidates }) => candidates)
		.filter(({ id }) => totals.some(({ optionId, votes }) => optionId === id && votes === 1))
		.map(({ name }) => name);
	expect(votedNames).toEqual(['Bob Ray', 'Cy Dunn', 'Ed Gill']);
});

test('the last of 100 candidates can be reached and voted for', async ({ page, stack }) => {
	const names = Array.from({ length: 100 }, (_, index) => `Candidate ${index + 1}`);
	const { voter } = await createElectionWithVoters(stack, {
		offices: [buildOffice('Council', 3, names)],
	});
	await openBallot(page, voter.code);
	await getBallotOption(page, 'Candidate 2').first().hover();
	const lastOption = getBallotOption(page, 'Candidate 100');
	await expect(async () => {
		await page.mouse.wheel(0, 3000);
		await expect(lastOption).toBeVisible({ timeout: 500 });
	}).toPass({ intervals: [100] });
	await lastOption.click();
	await goToNextPage(page);
	await expect(page.getByRole('group', { name: 'Council' })).toContainText('Candidate 100');
	await castReviewedBallot(page);
});

test('a voter who leaves at the review is told that they have not voted, and can still vote', async ({
	page,
	stack,
}) => {
	const { voter } = await createElectionWithVoters(stack);
	await openBallot(page, voter.code);
	await fillBallot(page, CHAIR_VOTE);
	await getButton(page, 'Close the ballot').click();
	await expect(page.getByText('Your ballot has not been cast')).toBeVisible();
	await getButton(page, 'Leave').click();
	await expect(page.getByText('You have not voted yet')).toBeVisible();

	await getButton(page, 'Start voting').click();
	await expect(getBallotOption(page, 'Ann Lee')).not.toBeChecked();
	await fillBallot(page, CHAIR_VOTE);
	await castReviewedBallot(page);
});

test('a phone whose clock is past the close shows the real time left and can cast', async ({
	page,
	stack,
}) => {
	const { election, voter } = await createElectionWithVoters(stack, {
		closesAt: Date.now() + 77.5 * 3_600_000,
	});
	await page.clock.setSystemTime(Date.now() + YEAR_MS);
	await openInApp(page, `/c#${voter.code}`);
	await expect(page.getByText(/^03\s*Days\s*05\s*Hours\s*\d\d\s*Minutes$/)).toBeVisible();
	await voteInApp(page, voter.code, CHAIR_VOTE);
	expect(await listBallotRows(stack.databaseUrl, election.id)).toHaveLength(1);
});

test('a cast after the close is refused although the phone’s clock is before it', async ({
	page,
	stack,
}) => {
	const { election, voter } = await createElectionWithVoters(stack);
	await page.clock.setSystemTime(Date.now() - YEAR_MS);
	await openBallot(page, voter.code);
	await fillBallot(page, CHAIR_VOTE);
	await closeVotingNow(stack.databaseUrl, election.id);
	await getButton(page, 'Cast ballot').click();
	await expect(page.getByText('Voting has closed.')).toBeVisible();
	expect(await listBallotRows(stack.databaseUrl, election.id)).toEqual([]);
});

test('offline, the review says "Reconnect to cast" and queues nothing', async ({
	page,
	context,
	stack,
}) => {
	const { election, voter } = await createElectionWithVoters(stack);
	await openBallot(page, voter.code);
	await context.setOffline(true);
	await fillBallot(page, CHAIR_VOTE);
	await expect(page.getByRole('alert')).toContainText('Reconnect to cast');
	await expect(getButton(page, 'Cast ballot')).toBeDisabled();
	await context.setOffline(false);
	await expect(getButton(page, 'Cast ballot')).toBeEnabled();
	expect(await listBallotRows(stack.databaseUrl, election.id)).toEqual([]);
});

test('a cast whose reply is lost still shows the stored receipt', async ({ page, stack }) => {
	const { election, voter } = await createElectionWithVoters(stack);
	await page.route('**/ballots', async (route) => {
		await route.fetch();
		await route.abort();
	});
	const receiptHash = await voteInApp(page, voter.code, CHAIR_VOTE);
	expect(await listBallotRows(stack.databaseUrl, election.id)).toMatchObject([
		{ receipt_hash: receiptHash },
	]);
});

test('after the close, the kept receipt says "Your ballot was counted"', async ({
	page,
	stack,
}) => {
	const { election, voter, secondVoter } = await createElectionWithVoters(stack);
	await voteInApp(page, voter.code, CHAIR_VOTE);
	await castVotes(stack, secondVoter.code, CHAIR_VOTE);
	await closeVotingNow(stack.databaseUrl, election.id);
	await waitForResults(stack, election.id);

	await openInApp(page, '/c');
	await page.getByRole('button', { name: 'My receipts' }).click();
	await page.getByRole('button', { name: 'Annual Election' }).click();
	await expect(page.getByText('Your ballot was counted', { exact: true })).toBeVisible();
});

test('every page of the voter’s path passes axe', async ({ page, stack }) => {
	const offices = [...buildThreeOffices().slice(0, 2), buildMotion('Rule change', 'Allow pets.')];
	const { voter } = await createElectionWithVoters(stack, { offices, allowWriteIns: true });
	await openInApp(page, `/c#${voter.code}`);
	await expect(getButton(page, 'Start voting')).toBeEnabled();
	await expectAccessible(page);
	await getButton(page, 'Start voting').click();
	await getButton(page, 'Read statement: Ann Lee').click();
	for (const name of ['Ann Lee', 'Di Fox', 'Abstain']) {
		await getBallotOption(page, name).click();
		await expectAccessible(page);
		await goToNextPage(page);
	}
	await expectAccessible(page);
	await castReviewedBallot(page);
	await expectAccessible(page);
});
