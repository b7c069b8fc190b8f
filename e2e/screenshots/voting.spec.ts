import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { closeVotingNow, waitForResults } from '@tallyseal/dev/scenarios/closing';
import { buildMotion, buildOffice, createElection } from '@tallyseal/dev/scenarios/elections';
import { createVoter } from '@tallyseal/dev/scenarios/registration';
import { createElectionWithVoters } from '@tallyseal/dev/scenarios/voter-election';
import { buildIllustratedOffice } from '@tallyseal/dev/seed/people';
import { captureConfirmation } from '../support/dialogs';
import { expect, openInApp, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { captureScreen } from '../support/screenshot';
import { castReviewedBallot, getBallotOption, goToNextPage, openBallot } from '../support/voting';

const HOUR_MS = 3_600_000;

test('ballot, from the code to the counted receipt', async ({ page, context, stack }) => {
	const { client } = await createOrganiser(stack);
	const chair = await buildIllustratedOffice(client, 'Chair', 1, [
		'Miriam Adeyemi',
		'Tom Halloran',
		'Denise Kwan',
	]);
	const committee = await buildIllustratedOffice(client, 'Repairs Committee', 2, [
		'Noor Haddad',
		'Callum Reid',
		'Ewa Sobczak',
	]);
	const motion = buildMotion(
		'Allow pets',
		'Rule 14 is amended so that a member may keep one cat or one dog.',
	);
	const election = await createElection(client, {
		title: 'Annual Election 2027',
		timeZone: 'Europe/London',
		closesAt: Date.now() + 58 * HOUR_MS,
		allowWriteIns: true,
		offices: [chair, committee, motion],
	});
	const { code } = await createVoter(stack, client, election.id);
	await client.withdrawCandidate({
		electionId: election.id,
		withdrawalRequest: {
			officeId: chair.id,
			optionId: chair.candidates[2]!.id,
			reason: 'Moving away',
		},
	});

	await openInApp(page, `/c#${code}`);
	await expect(page.getByText('We found your election')).toBeVisible();
	await captureScreen(page, 'voting-code-found');
	await page.getByRole('button', { name: 'Start voting' }).click();
	await page.getByRole('textbox').fill('Owen Pritchard');
	await captureScreen(page, 'voting-one-seat');
	await goToNextPage(page);
	await getBallotOption(page, 'Noor Haddad').click();
	await page.getByRole('button', { name: 'Read statement: Noor Haddad' }).click();
	await captureScreen(page, 'voting-statement');

	await page.getByRole('button', { name: 'Hide statement: Noor Haddad' }).click();
	await getBallotOption(page, 'Callum Reid').click();
	await context.setOffline(true);
	await captureScreen(page, 'voting-offline-at-limit');
	await context.setOffline(false);
	await page.getByRole('textbox').fill('Owen Pritchard');
	await captureScreen(page, 'voting-write-in-error');
	await page.getByRole('textbox').clear();
	await getBallotOption(page, 'Callum Reid').click();
	await goToNextPage(page);
	await getBallotOption(page, 'Yes').click();
	await captureScreen(page, 'voting-motion');
	await goToNextPage(page);
	await expect(getButton(page, 'Cast ballot')).toBeEnabled();
	await captureScreen(page, 'voting-review');
	await captureScreen(page, 'voting-leave', {
		open: (t) => getButton(page, t('voting:leave.action')).click(),
		close: (t) => getButton(page, t('voting:leave.cancel')).click(),
	});

	await page.route('**/ballots', (route) => route.abort(), { times: 1 });
	await page.getByRole('button', { name: 'Cast ballot' }).click();
	await expect(page.getByText('has not confirmed your ballot')).toBeVisible();
	await captureScreen(page, 'voting-unconfirmed');
	await castReviewedBallot(page);
	await captureScreen(page, 'voting-receipt');

	await closeVotingNow(stack.databaseUrl, election.id);
	await waitForResults(stack, election.id);
	await openInApp(page, `/c#${code}`);
	await expect(page.getByText('You have already voted')).toBeVisible();
	await captureScreen(page, 'voting-code-used');
	await page.getByRole('button', { name: 'My receipts' }).click();
	await page.getByRole('button', { name: 'Annual Election 2027' }).click();
	await expect(page.getByText('Your ballot was counted', { exact: true })).toBeVisible();
	await captureScreen(page, 'voting-receipt-counted');
	await captureConfirmation(page, 'voting-receipt-deletion', (t) =>
		getButton(page, t('voting:receipt.delete')),
	);
	await getButton(page, 'Back').click();
	await captureScreen(page, 'voting-receipts');
	await page.getByRole('button', { name: 'Annual Election 2027' }).click();
	await getButton(page, 'Delete receipt').click();
	await getButton(page, 'Delete').click();
	await expect(page.getByText('No receipts yet')).toBeVisible();
	await captureScreen(page, 'voting-receipts-empty');
});

test('code entry refusals', async ({ page, stack }) => {
	const { voter } = await createElectionWithVoters(stack, { opensAt: Date.now() + 5 * HOUR_MS });
	await page.goto('/');
	await getButton(page, 'I have voting credentials').click();
	await captureScreen(page, 'voting-code-empty');
	await openInApp(page, '/c#AAAA-BBBB-CCCC');
	await expect(page.getByText('We do not recognise this code')).toBeVisible();
	await captureScreen(page, 'voting-code-unknown');
	await page.getByRole('textbox', { name: 'Voting code' }).fill(voter.code);
	await expect(page.getByText('Voting has not opened yet')).toBeVisible();
	await captureScreen(page, 'voting-code-early');
});

test('long names', async ({ page, stack }) => {
	const longName = 'Małgorzata Wiśniewska-Żółkiewska von Hohenberg';
	const office = buildOffice('Representative of the Retired and Honorary Members', 2, [
		{ name: longName, statement: 'I will listen.' },
		'Al Wu',
		'Grzegorz Brzęczyszczykiewicz',
	]);
	const { voter } = await createElectionWithVoters(stack, {
		title: 'Extraordinary General Meeting of the Northern Branch',
		offices: [office],
	});
	await openInApp(page, `/c#${voter.code}`);
	await expect(page.getByText('We found your election')).toBeVisible();
	await captureScreen(page, 'voting-long-code');
	await getButton(page, 'Start voting').click();
	await getBallotOption(page, longName).click();
	await captureScreen(page, 'voting-long-office');
	await goToNextPage(page);
	await expect(getButton(page, 'Cast ballot')).toBeEnabled();
	await captureScreen(page, 'voting-long-review');
	await castReviewedBallot(page);
	await captureScreen(page, 'voting-long-receipt');
});

test('an office with 100 candidates', async ({ page, stack }) => {
	const names = Array.from({ length: 100 }, (_, index) => `Maria Wojciechowska ${index + 1}`);
	const { voter } = await createElectionWithVoters(stack, {
		offices: [buildOffice('Conference delegates', 12, names)],
	});
	await openBallot(page, voter.code);
	await page.getByRole('checkbox').first().click();
	await captureScreen(page, 'voting-100-candidates');
	await page.getByRole('searchbox').fill('Nowak');
	await captureScreen(page, 'voting-100-candidates-no-match');
});
