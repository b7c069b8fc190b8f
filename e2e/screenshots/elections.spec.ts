import { createOrganiser, createTeamMember } from '@tallyseal/dev/scenarios/accounts';
import { closeVotingNow, waitForResults } from '@tallyseal/dev/scenarios/closing';
import {
	buildField,
	buildMotion,
	buildOffice,
	createDraft,
	createElection,
	editDraft,
} from '@tallyseal/dev/scenarios/elections';
import { createVoters, registerVoter } from '@tallyseal/dev/scenarios/registration';
import { castVotes } from '@tallyseal/dev/scenarios/voting';
import { buildIllustratedOffice } from '@tallyseal/dev/seed/people';
import type { Page } from '@playwright/test';
import { signIn } from '../support/accounts';
import { captureConfirmation } from '../support/dialogs';
import { pickTime } from '../support/elections';
import { test } from '../support/fixtures';
import { getButton, getField, getRow, getText } from '../support/locators';
import { captureScreen } from '../support/screenshot';

const DAY_MS = 86_400_000;
const timeZone = 'Europe/London';

function buildGardenDraft() {
	return {
		title: 'Garden Committee 2027',
		timeZone,
		opensAt: Date.now() + 20 * DAY_MS,
		closesAt: Date.now() + 24.5 * DAY_MS,
		allowWriteIns: true,
		offices: [
			buildOffice('Convenor', 1, [
				{ name: 'Noor Haddad', statement: 'I have kept plot 12 for nine years.' },
				'Callum Reid',
				'Ewa Sobczak',
			]),
			buildOffice('Plot stewards', 2, ['Margaret Oyelaran-Whitcombe']),
			buildMotion('Plot fee', 'That the yearly plot fee rises to £40 from 1 April.'),
		],
		registrationFields: [
			buildField('Plot number', { pattern: 'P[0-9]+' }),
			buildField('Block', { type: 'choice', choices: ['A', 'B'] }),
		],
	};
}

async function goBack(page: Page): Promise<void> {
	await getButton(page, 'Back').click();
}

/** Opens a row, captures the screen behind it, and stays there. */
async function captureRow(page: Page, title: string, name: string): Promise<void> {
	await getRow(page, title).click();
	await page.waitForLoadState('networkidle');
	await captureScreen(page, name);
}

test('Console, overview and amendments', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const { client } = organiser;
	await signIn(page, stack, organiser);
	await getText(page, 'Create your first election').waitFor();
	await captureScreen(page, 'console-empty');

	const open = await createElection(client, {
		...buildGardenDraft(),
		title: 'Annual Election 2027',
		opensAt: Date.now() - DAY_MS,
		closesAt: Date.now() + 2.43 * DAY_MS,
		quorum: { kind: 'percentage', value: 75 },
		offices: [
			buildOffice('Chair', 1, ['Ann Lee', 'Bob Ray']),
			buildMotion('Rule 7', 'That rule 7 is removed.'),
		],
		registrationFields: [],
	});
	const certified = await createElection(client, { title: 'Annual Election 2026', timeZone });
	for (const { id } of [open, certified]) {
		const voters = await createVoters(stack, client, id, 5);
		await Promise.all(
			voters.slice(2).map(({ code }) => castVotes(stack, code, { Chair: ['Ann Lee'] })),
		);
	}
	await registerVoter(stack, open.id);
	await closeVotingNow(stack.databaseUrl, certified.id);
	await createElection(client, {
		title: 'Block C Representative',
		timeZone,
		opensAt: Date.now() + 9 * DAY_MS,
		closesAt: Date.now() + 12 * DAY_MS,
	});
	await createDraft(client, buildGardenDraft());
	await waitForResults(stack, certified.id);
	await page.reload();
	await getRow(page, 'Garden Committee').waitFor();
	await captureScreen(page, 'console');

	await captureRow(page, 'Block C', 'overview-published');
	await goBack(page);
	await captureRow(page, 'Annual Election 2026', 'overview-certified');
	await goBack(page);
	await captureRow(page, 'Annual Election 2027', 'overview-open');
	await captureRow(page, 'Ballot and settings', 'election-configuration');
	await goBack(page);
	await captureRow(page, 'Amendments', 'amendments');
	await captureRow(page, 'Withdraw a candidate', 'amendment-withdrawal');
	await captureScreen(page, 'amendment-withdrawal-candidates', {
		open: (t) => getRow(page, `${t('console:amendments.withdrawal.candidate')},`).click(),
		close: (t) => getButton(page, t('common:actions.close')).click(),
	});
	await goBack(page);
	await getRow(page, 'Extend voting').click();
	await captureScreen(page, 'amendment-extension-errors', {
		open: (t) => getButton(page, t('console:amendments.extension.action')).click(),
	});
	await pickTime(
		page,
		'New closing time',
		new Date(Date.now() + 4 * DAY_MS).toISOString().slice(0, 16),
	);
	await getField(page, 'Reason').fill('A power cut kept Block B from voting on Friday.');
	await captureScreen(page, 'amendment-extension-confirmation', {
		open: (t) => getButton(page, t('console:amendments.extension.action')).click(),
		close: (t) =>
			page
				.getByRole('dialog')
				.getByRole('button', { name: t('console:amendments.goBack') })
				.click(),
	});
	await getButton(page, 'Extend voting').click();
	await getButton(page, 'Extend').click();
	await getText(page, 'Voting extended to').waitFor();
	await captureScreen(page, 'amendments-history');
	await captureRow(page, 'Cancel the election', 'amendment-cancellation');

	await signIn(page, stack, await createTeamMember(stack, organiser, 'observer'));
	await captureRow(page, 'Annual Election 2027', 'overview-observer');

	await client.cancelElection({
		electionId: open.id,
		cancellationRequest: { reason: 'Wrong roll' },
	});
	await getText(page, 'This election was cancelled').waitFor();
	await captureScreen(page, 'overview-cancelled');
});

test('editor', async ({ page, context, stack }) => {
	const organiser = await createOrganiser(stack);
	const garden = buildGardenDraft();
	garden.offices[0] = await buildIllustratedOffice(organiser.client, 'Convenor', 1, [
		'Noor Haddad',
		'Callum Reid',
		'Ewa Sobczak',
	]);
	const { id, draft } = await createDraft(organiser.client, garden);
	await signIn(page, stack, organiser);

	await getButton(page, 'New election').click();
	await captureScreen(page, 'editor-new');
	await getButton(page, 'Publish').click();
	await getText(page, 'marked in red').waitFor();
	await captureScreen(page, 'editor-new-problems');
	await goBack(page);

	await getRow(page, 'Garden Committee').click();
	await getButton(page, 'Publish').click();
	await getText(page, 'Office needs at least 2 candidates').waitFor();
	await captureScreen(page, 'editor');
	await captureScreen(page, 'editor-end', {
		open: (t) => getButton(page, t('editor:delete.action')).scrollIntoViewIfNeeded(),
	});
	await captureConfirmation(page, 'editor-deletion', (t) =>
		getButton(page, t('editor:delete.action')),
	);
	await getButton(page, 'Preview the ballot').click();
	await captureScreen(page, 'editor-ballot-preview');
	await getButton(page, 'Back').click();
	await captureRow(page, 'Time zone', 'editor-time-zone');
	await page.getByRole('radio', { name: /^London/ }).click();
	await captureRow(page, 'Convenor', 'editor-office');
	await page.getByRole('button', { name: /Noor Haddad/ }).click();
	await captureScreen(page, 'editor-candidate');
	await goBack(page);
	await getButton(page, 'Change order').click();
	await captureScreen(page, 'editor-office-order');
	await goBack(page);
	await getRow(page, 'Plot fee').click();
	await page.getByRole('radio', { name: /^Another rule/ }).click();
	await captureScreen(page, 'editor-motion');
	await goBack(page);
	await captureRow(page, 'Registration fields', 'editor-fields');
	await captureRow(page, 'Plot number', 'editor-field');
	await goBack(page);
	await goBack(page);
	await getRow(page, 'More options').click();
	await page.getByRole('radio', { name: /^A percentage/ }).click();
	await getField(page, 'Per cent of the roll who must vote').fill('25');
	await captureScreen(page, 'editor-more-options');
	await goBack(page);
	await getRow(page, 'Plot stewards').click();
	await getButton(page, 'Decrease: Seats').click();
	await goBack(page);
	await getButton(page, 'Publish').click();
	await getText(page, /^Open for/).waitFor();
	await captureScreen(page, 'publish');
	await goBack(page);

	await context.setOffline(true);
	await getField(page, 'Title').fill('Garden Committee, spring 2027');
	await captureScreen(page, 'editor-offline');
	await editDraft(organiser.client, id, {
		allowWriteIns: false,
		offices: draft.offices.slice(0, 2),
	});
	await context.setOffline(false);
	await getButton(page, 'Review').scrollIntoViewIfNeeded();
	await captureScreen(page, 'editor-conflict');
	await getButton(page, 'Review').click();
	await getText(page, 'What differs').waitFor();
	await captureScreen(page, 'draft-conflict');
});

test('long names and 100 candidates', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const names = Array.from(
		{ length: 100 },
		(_, index) => `Maria-Magdalena Brzęczyszczykiewicz ${index + 1}`,
	);
	const buildLongDraft = () => ({
		title: 'Election of the Regional Delegates to the National Conference 2027',
		timeZone: 'America/Argentina/Buenos_Aires',
		offices: [buildOffice('Delegates to the National Conference', 12, names)],
	});
	const { id } = await createElection(organiser.client, buildLongDraft());
	await registerVoter(stack, id);
	await createDraft(organiser.client, { ...buildLongDraft(), title: 'Next year’s conference' });
	await signIn(page, stack, organiser);

	await getRow(page, 'Next year').waitFor();
	await captureScreen(page, 'console-long');
	await captureRow(page, 'Election of', 'overview-long');
	await captureRow(page, 'Ballot and settings', 'election-configuration-long');
	await goBack(page);
	await goBack(page);
	await captureRow(page, 'Next year', 'editor-long');
	await captureRow(page, 'Delegates', 'editor-office-long');
	await goBack(page);
	await getButton(page, 'Publish').click();
	await getText(page, /^Open for/).waitFor();
	await captureScreen(page, 'publish-long');
});

test('a missed quorum', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const { id } = await createElection(organiser.client, {
		timeZone,
		quorum: { kind: 'count', value: 3 },
	});
	await createVoters(stack, organiser.client, id, 3);
	await closeVotingNow(stack.databaseUrl, id);
	await waitForResults(stack, id);
	await signIn(page, stack, organiser);
	await getText(page, 'Quorum missed').waitFor();
	await captureScreen(page, 'console-quorum-missed');
	await captureRow(page, 'Annual Election', 'overview-quorum-missed');
});
