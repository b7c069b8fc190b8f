import { createTeamMember } from '@tallyseal/dev/scenarios/accounts';
import { submitShare } from '@tallyseal/dev/scenarios/board';
import { closeVotingNow, waitForRecord, waitForResults } from '@tallyseal/dev/scenarios/closing';
import { buildMotion, buildOffice, toLocalTime } from '@tallyseal/dev/scenarios/elections';
import { listMessages } from '@tallyseal/dev/scenarios/inbox';
import { createVoters } from '@tallyseal/dev/scenarios/registration';
import { castVotes } from '@tallyseal/dev/scenarios/voting';
import { ROOT_DIRECTORY } from '@tallyseal/dev/stack/paths';
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { signIn } from '../support/accounts';
import { createBoardElection } from '../support/board';
import { extendVotingInApp, withdrawCandidateInApp } from '../support/elections';
import { expect, openInApp, test } from '../support/fixtures';
import { getButton, getRow, getText } from '../support/locators';
import { expectFullyVerified } from '../support/results';

const DAY_MS = 86_400_000;

// Ann Lee leads and then withdraws. The motion gets exactly two thirds of the yes and no votes.
const VOTES = [
	{ Chair: ['Ann Lee'], Committee: ['Cy Doe', 'Di Fox'], 'Annual fee': ['yes'] },
	{ Chair: ['Ann Lee'], Committee: ['Cy Doe', 'Di Fox'], 'Annual fee': ['yes'] },
	{ Chair: ['Ann Lee'], Committee: ['Cy Doe', 'Ed Gray'], 'Annual fee': ['no'] },
	{ Chair: ['Bob Ray'], Committee: ['Di Fox'], 'Annual fee': ['abstain'] },
];

test('an observed annual meeting with a motion, a quorum and amendments verifies everywhere', async ({
	page,
	openDevice,
	stack,
}, testInfo) => {
	test.slow();
	const { organiser, electionId, holders } = await createBoardElection(stack, {
		title: 'Annual Meeting',
		quorum: { kind: 'percentage', value: 80 },
		offices: [
			buildOffice('Chair', 1, ['Ann Lee', 'Bob Ray']),
			buildOffice('Committee', 2, ['Cy Doe', 'Di Fox', 'Ed Gray']),
			buildMotion('Annual fee', 'That the annual fee rises to £40.'),
		],
	});
	const voters = await createVoters(stack, organiser.client, electionId, 5);
	const castBallot = (index: number) => castVotes(stack, voters[index]!.code, VOTES[index]!);
	const observerPhone = await openDevice();

	await test.step('the observer sees that the quorum is one ballot away', async () => {
		await Promise.all([0, 1, 2].map(castBallot));
		await signIn(observerPhone, stack, await createTeamMember(stack, organiser, 'observer'));
		await getRow(observerPhone, 'Annual Meeting').click();
		await expect(getText(observerPhone, '1 more ballot needed for the quorum of 4')).toBeVisible();
	});

	await test.step('the organiser extends voting and withdraws a candidate', async () => {
		await signIn(page, stack, organiser);
		await getRow(page, 'Annual Meeting').click();
		await getRow(page, 'Amendments').click();
		await extendVotingInApp(
			page,
			toLocalTime(Date.now() + 2 * DAY_MS).slice(0, 16),
			'No quorum yet',
		);
		await withdrawCandidateInApp(page, 'Ann Lee', 'Moving abroad');
		await castBallot(3);
	});

	await test.step('the roll and the observer learn of both amendments', async () => {
		await expect
			.poll(async () => (await listMessages(stack, voters[4]!.email)).map(({ subject }) => subject))
			.toEqual(
				expect.arrayContaining([
					'Voting extended: Annual Meeting',
					'A candidate has withdrawn: Annual Meeting',
				]),
			);
		await getRow(observerPhone, 'Amendments').click();
		await expect(getText(observerPhone, 'No quorum yet')).toBeVisible();
		await expect(getText(observerPhone, 'Ann Lee withdrew from Chair')).toBeVisible();
		await getButton(observerPhone, 'Back').click();
	});

	await test.step('two board members open the result', async () => {
		await closeVotingNow(stack.databaseUrl, electionId);
		await waitForRecord(stack, electionId);
		await submitShare(holders[0]);
		await submitShare(holders[2]);
		const { result } = await waitForResults(stack, electionId);
		expect(result?.certificates).toHaveLength(3);
	});

	await test.step('the observer sees the outcome', async () => {
		await expect(getText(observerPhone, 'Quorum of 4 reached')).toBeVisible();
		await getButton(observerPhone, 'See the results').click();
		await expect(observerPhone.getByLabel('Ann Lee, 3 votes, Withdrawn')).toBeVisible();
		await expect(observerPhone.getByLabel('Bob Ray, 1 vote, Elected')).toBeVisible();
		await observerPhone.getByRole('tab', { name: 'Annual fee' }).click();
		await expect(getText(observerPhone, /^Carried$/)).toBeVisible();
	});

	await test.step('it verifies in the app and on the web', async () => {
		await openInApp(observerPhone, `/e/${electionId}`);
		await expectFullyVerified(observerPhone);
		await page.goto(`${stack.serverUrl}/e/${electionId}`);
		await expectFullyVerified(page);
	});

	await test.step('the downloaded record verifies offline', async () => {
		const recordPath = testInfo.outputPath('record');
		const download = await fetch(`${stack.serverUrl}/elections/${electionId}/record/download`);
		await writeFile(recordPath, await download.text());
		const { stdout } = await promisify(execFile)(
			'npm',
			['run', '--silent', 'verify', '--', recordPath],
			{ cwd: ROOT_DIRECTORY },
		);
		expect(stdout).toMatch(/^MATCH/m);
	});
});
