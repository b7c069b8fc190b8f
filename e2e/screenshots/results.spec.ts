import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { buildMotion, buildOffice, createElection } from '@tallyseal/dev/scenarios/elections';
import { runElection } from '@tallyseal/dev/scenarios/results';
import { buildIllustratedOffice, MEMBERS } from '@tallyseal/dev/seed/people';
import { queryDatabase } from '@tallyseal/dev/stack/database';
import { signIn } from '../support/accounts';
import { captureConfirmation } from '../support/dialogs';
import { test } from '../support/fixtures';
import { getButton, getField, getRow, getText } from '../support/locators';
import { openResults } from '../support/results';
import { captureScreen } from '../support/screenshot';

const TITLE = 'Annual Election 2027';
const REPAIRS_VOTES = [
	['Noor Haddad', 'Callum Reid'],
	['Noor Haddad', 'Callum Reid'],
	['Noor Haddad', 'Callum Reid'],
	['Noor Haddad', 'Ewa Sobczak'],
	['Noor Haddad', 'Somebody Else'],
	['Ewa Sobczak', 'Callum Reid'],
];

test('results and certificates', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack, { organisationName: 'Alder Wharf' });
	const { client } = organiser;
	const { electionId } = await runElection(stack, {
		organiser,
		title: TITLE,
		timeZone: 'Europe/London',
		allowWriteIns: true,
		offices: [
			await buildIllustratedOffice(client, 'Repairs Committee', 2, [
				'Noor Haddad',
				'Callum Reid',
				'Ewa Sobczak',
			]),
			await buildIllustratedOffice(client, 'Chair', 1, ['Miriam Adeyemi', 'Tom Halloran']),
			buildMotion('Rule change', 'That the annual meeting may also be held online.'),
		],
		voterNames: MEMBERS.slice(0, 8).map(({ name }) => name),
		votes: REPAIRS_VOTES.map((names, index) => ({
			'Repairs Committee': names,
			Chair: [index % 2 === 0 ? 'Miriam Adeyemi' : 'Tom Halloran'],
			'Rule change': [index === 0 ? 'no' : 'yes'],
		})),
	});

	await openResults(page, stack, organiser, TITLE);
	await captureScreen(page, 'results');
	await page.getByRole('tab', { name: 'Chair' }).click();
	await captureScreen(page, 'results-tie');
	await page.getByRole('tab', { name: 'Rule change' }).click();
	await captureScreen(page, 'results-motion');
	await getButton(page, 'Show the seals in full').click();
	await captureScreen(page, 'results-seals', {
		open: (t) => getButton(page, t('results:seals.collapse')).scrollIntoViewIfNeeded(),
	});
	await captureScreen(page, 'results-documents', {
		open: (t) => getButton(page, t('common:actions.save')).scrollIntoViewIfNeeded(),
	});
	await getRow(page, 'Who voted').click();
	await getText(page, 'Imogen Clarke').waitFor();
	await captureScreen(page, 'results-participants');
	await getField(page, 'Search by name or address').fill('Nobody');
	await getText(page, 'Imogen Clarke').waitFor({ state: 'hidden' });
	await captureScreen(page, 'results-participants-no-match');
	await getButton(page, 'Back').click();
	await getRow(page, 'Certificates of Election').click();
	await getRow(page, 'View the certificate of Noor Haddad').waitFor();
	await captureScreen(page, 'certificates');
	await getRow(page, 'View the certificate of Noor Haddad').click();
	await page.locator('.pdf-view').waitFor();
	await captureScreen(page, 'certificate-pdf');
	await getButton(page, 'Back').click();

	await getButton(page, 'Settle the tie').click();
	await captureScreen(page, 'settle-tie');
	await captureScreen(page, 'settle-tie-errors', {
		open: (t) => getButton(page, t('results:tie.submit')).click(),
	});
	await page.getByRole('radio', { name: /Tom Halloran/ }).click();
	await getField(page, 'How was it settled?').fill('Lots were drawn in front of both candidates.');
	await captureConfirmation(page, 'settle-tie-confirm', (t) =>
		getButton(page, t('results:tie.submit')),
	);
	await getButton(page, 'Record the outcome').click();
	await getButton(page, 'Record').click();
	await getRow(page, 'View the certificate of Tom Halloran').waitFor();
	await getButton(page, 'Back').click();
	await page.getByRole('tab', { name: 'Chair' }).click();
	await captureScreen(page, 'results-tie-settled');

	await queryDatabase(
		stack.databaseUrl,
		"UPDATE election_record SET tally_json = '{' WHERE election_id = $1",
		[electionId],
	);
	await openResults(page, stack, organiser, TITLE);
	await captureScreen(page, 'results-damaged');
});

test('100 candidates with long names', async ({ page, stack }) => {
	const title = 'Election of the Delegates to the Federation of Housing Co-operatives 2027';
	const office = 'Delegates to the General Assembly of the Federation';
	const names = Array.from(
		{ length: 100 },
		(_, index) => `Maria Magdalena Brzęczyszczykiewicz-Żółć ${index + 1}`,
	);
	const { organiser } = await runElection(stack, {
		title,
		offices: [buildOffice(office, 2, names)],
		votes: [{ [office]: names.slice(0, 2) }],
	});
	await openResults(page, stack, organiser, title);
	await captureScreen(page, 'results-100-candidates');
	await captureScreen(page, 'results-100-candidates-collapsed', {
		open: (t) => getButton(page, t('results:office.showAll')).scrollIntoViewIfNeeded(),
	});
	await getRow(page, 'Certificates of Election').click();
	await captureScreen(page, 'certificates-long-names');
});

test('a missed quorum, with no ballots', async ({ page, stack }) => {
	const { organiser } = await runElection(stack, {
		title: TITLE,
		quorum: { kind: 'count', value: 1 },
		votes: [],
	});
	await openResults(page, stack, organiser, TITLE);
	await captureScreen(page, 'results-quorum-missed');
	await getRow(page, 'Who voted').click();
	await captureScreen(page, 'results-participants-empty');
});

test('an election without a result', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const { id: electionId } = await createElection(organiser.client, { title: TITLE });
	await signIn(page, stack, organiser);
	await getRow(page, TITLE).waitFor();
	for (const name of ['Results', 'Certificates']) {
		// No button leads to these screens before the tally.
		await page.evaluate((route) => window.screenshotHook!.resetToRoute(route), {
			name,
			params: { electionId },
		});
		await captureScreen(page, `${name.toLowerCase()}-pending`);
	}
});

test('a cancelled election', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const { id: electionId } = await createElection(organiser.client, { title: TITLE });
	await organiser.client.cancelElection({
		electionId,
		cancellationRequest: { reason: 'The roll left out the members of Block C.' },
	});
	await signIn(page, stack, organiser);
	await getRow(page, TITLE).waitFor();
	await page.evaluate((route) => window.screenshotHook!.resetToRoute(route), {
		name: 'Results',
		params: { electionId },
	});
	await getText(page, 'Its ballots were never opened').waitFor();
	await captureScreen(page, 'results-cancelled');
});
