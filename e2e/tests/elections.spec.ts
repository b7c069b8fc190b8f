import { createOrganiser, createTeamMember } from '@tallyseal/dev/scenarios/accounts';
import {
	buildOffice,
	createDraft,
	createElection,
	editDraft,
} from '@tallyseal/dev/scenarios/elections';
import { createVoter, createVoters, registerVoter } from '@tallyseal/dev/scenarios/registration';
import { castVotes } from '@tallyseal/dev/scenarios/voting';
import { expectAccessible } from '../support/accessibility';
import { signIn } from '../support/accounts';
import {
	addCandidate,
	addOffice,
	extendVotingInApp,
	pickTime,
	pickTimeZone,
	publishInApp,
} from '../support/elections';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getRow, getText } from '../support/locators';

test('acceptance check 3: an office with 2 seats and 1 candidate blocks Publish', async ({
	page,
	stack,
}) => {
	const organiser = await createOrganiser(stack);
	const offices = [buildOffice('Plot stewards', 2, ['Ann Lee'])];
	const { id: electionId } = await createDraft(organiser.client, { offices });
	await signIn(page, stack, organiser);

	await getRow(page, 'Annual Election').click();
	await getButton(page, 'Publish').click();

	await expect(getText(page, 'Office needs at least 2 candidates')).toBeVisible();
	expect((await organiser.client.getDraft({ electionId })).state).toBe('draft');
});

test('an organiser builds an election in the editor and publishes it', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	await signIn(page, stack, organiser);

	await getButton(page, 'New election').click();
	await getField(page, 'Title').fill('Garden Committee');
	await pickTime(page, 'Opens', '2090-04-05T09:00');
	await pickTime(page, 'Closes', '2090-04-09T20:00');
	await addOffice(page, 'Stewards', 2, ['Ann Lee']);
	await getRow(page, 'Stewards').click();
	await addCandidate(page, 'Łukasz Żółć', { withPhoto: true });
	await getButton(page, 'Done').click();
	await getButton(page, 'Add motion').click();
	await getField(page, 'Short title').fill('Plot fee');
	await getField(page, 'Text of the motion').fill('That the fee rises.');
	await page.getByRole('radio', { name: /^Two-thirds/ }).click();
	await getButton(page, 'Done').click();
	await getRow(page, 'Registration fields').click();
	await getButton(page, 'Add field').click();
	await getField(page, 'Label').fill('Plot');
	await getField(page, 'Pattern (optional)').fill('P[0-9]+');
	await getButton(page, 'Done').click();
	await getButton(page, 'Done').click();
	await publishInApp(page);

	const [election] = (await organiser.client.listElections({})).items;
	const { state, draft } = await organiser.client.getDraft({ electionId: election!.id });
	expect(state).toBe('published');
	expect(draft).toMatchObject({
		title: 'Garden Committee',
		registrationFields: [{ label: 'Plot', pattern: 'P[0-9]+' }],
		offices: [
			{
				seats: 2,
				candidates: [{ name: 'Ann Lee' }, { name: 'Łukasz Żółć', photoHash: expect.any(String) }],
			},
			{ title: 'Plot fee', motion: { numerator: 2, denominator: 3, comparison: 'at_least' } },
		],
	});
});

test.describe('on a phone in Los Angeles', () => {
	test.use({ timezoneId: 'America/Los_Angeles' });

	test('an opening time is read in the time zone of the election', async ({ page, stack }) => {
		const organiser = await createOrganiser(stack);
		const { id: electionId } = await createDraft(organiser.client, {
			localClosesAt: '2090-01-01T12:00:00',
		});
		await signIn(page, stack, organiser);
		await getRow(page, 'Annual Election').click();

		await pickTimeZone(page, 'Paris');
		await pickTime(page, 'Opens', '2027-03-28T18:00');
		await publishInApp(page);

		const { opensAt } = await organiser.client.getElectionOverview({ electionId });
		expect(opensAt).toBe('2027-03-28T16:00:00Z');
	});

	test('a time that the clocks skip in the election’s time zone is refused', async ({
		page,
		stack,
	}) => {
		const organiser = await createOrganiser(stack);
		await createDraft(organiser.client, { timeZone: 'Europe/Paris' });
		await signIn(page, stack, organiser);
		await getRow(page, 'Annual Election').click();

		await pickTime(page, 'Opens', '2027-03-28T02:30');
		await getButton(page, 'Publish').click();

		await expect(getText(page, 'Fix the problem marked in red')).toBeVisible();
		await expect(getText(page, 'This time does not exist')).toBeVisible();
	});
});

test('the Publish summary spells out both times and the duration', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	await createDraft(organiser.client, {
		timeZone: 'Europe/London',
		localOpensAt: '2090-03-01T00:00:00',
		localClosesAt: '2090-03-03T12:00:00',
	});
	await signIn(page, stack, organiser);

	await getRow(page, 'Annual Election').click();
	await getButton(page, 'Publish').click();

	await expect(getText(page, 'Opens Wednesday 1 March 2090, 00:00')).toBeVisible();
	await expect(getText(page, /^Midnight, as that day begins · London time/)).toBeVisible();
	await expect(getText(page, 'Closes Friday 3 March 2090, 12:00')).toBeVisible();
	await expect(getText(page, /^Noon · London time/)).toBeVisible();
	await expect(getText(page, 'Open for 2 days 12 hours')).toBeVisible();
});

test('the Publish summary is withdrawn when another organiser edits the draft', async ({
	page,
	stack,
}) => {
	const organiser = await createOrganiser(stack);
	const { id } = await createDraft(organiser.client);
	await signIn(page, stack, organiser);
	await getRow(page, 'Annual Election').click();
	await getButton(page, 'Publish').click();
	await expect(getButton(page, 'Publish and seal')).toBeEnabled();

	await editDraft(organiser.client, id, { title: 'Renamed' });

	await expect(getText(page, 'Someone else changed this draft')).toBeVisible();
	await expect(getButton(page, 'Publish and seal')).toBeHidden();
});

test('the overview shows turnout and the progress towards the quorum', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const { id } = await createElection(organiser.client, {
		quorum: { kind: 'percentage', value: 75 },
	});
	const [voter] = await createVoters(stack, organiser.client, id, 4);
	await castVotes(stack, voter!.code, { Chair: ['Ann Lee'] });
	await signIn(page, stack, organiser);

	await getRow(page, 'Annual Election').click();

	await expect(getText(page, '1 of 4 has voted')).toBeVisible();
	await expect(getText(page, '2 more ballots needed for the quorum of 3')).toBeVisible();
});

test('an extension made in the app moves the close and is listed with its reason', async ({
	page,
	stack,
}) => {
	const organiser = await createOrganiser(stack);
	const { id: electionId } = await createElection(organiser.client);
	await signIn(page, stack, organiser);
	await getRow(page, 'Annual Election').click();
	await getRow(page, 'Amendments').click();

	await extendVotingInApp(page, '2090-03-01T20:00', 'The post was late');

	await expect(getText(page, 'Voting extended to Wed 1 March, 20:00')).toBeVisible();
	await expect(getText(page, 'The post was late')).toBeVisible();
	expect((await organiser.client.getElectionOverview({ electionId })).closesAt).toBe(
		'2090-03-01T20:00:00Z',
	);
});

test('an election cancelled in the app offers no further amendment', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	await createElection(organiser.client);
	await signIn(page, stack, organiser);
	await getRow(page, 'Annual Election').click();
	await getRow(page, 'Amendments').click();

	await getRow(page, 'Cancel the election').click();
	await getField(page, 'Reason').fill('Wrong roll');
	await getButton(page, 'Cancel the election').click();
	await getButton(page, 'Yes, cancel it').click();

	await expect(getText(page, 'The election was cancelled')).toBeVisible();
	await expect(getRow(page, 'Withdraw a candidate')).toBeHidden();
});

test('a duplicate of a published election can be published in turn', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	await createElection(organiser.client);
	await signIn(page, stack, organiser);
	await getRow(page, 'Annual Election').click();
	await getRow(page, 'Ballot and settings').click();

	await getButton(page, 'Duplicate').click();
	await pickTime(page, 'Opens', '2090-04-05T09:00');
	await pickTime(page, 'Closes', '2090-04-09T20:00');
	await publishInApp(page);

	expect((await organiser.client.listElections({})).items).toMatchObject([
		{ title: 'Annual Election', state: 'open', officeCount: 1 },
		{ title: 'Annual Election (copy)', state: 'published', officeCount: 1 },
	]);
});

test('an observer sees counts, and neither drafts nor the organiser’s actions', async ({
	page,
	stack,
}) => {
	const organiser = await createOrganiser(stack);
	await createDraft(organiser.client, { title: 'Secret draft' });
	const { id } = await createElection(organiser.client);
	await createVoter(stack, organiser.client, id);
	await registerVoter(stack, id);
	await signIn(page, stack, await createTeamMember(stack, organiser, 'observer'));

	await expect(getRow(page, 'Annual Election')).toBeVisible();
	await expect(getText(page, /Secret draft|to review/)).toBeHidden();
	await expect(getButton(page, 'New election')).toBeHidden();
	await getRow(page, 'Annual Election').click();

	await expect(getText(page, 'Voting codes replaced')).toBeVisible();
	await expect(getText(page, '0 of 1 have voted')).toBeVisible();
	await expect(getRow(page, 'Registrations')).toBeHidden();
	await expect(getButton(page, 'Share registration link')).toBeHidden();
});

test('the Console, overview, editor and Publish summary pass axe', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const { id } = await createElection(organiser.client);
	await createVoter(stack, organiser.client, id);
	await createDraft(organiser.client, { title: 'Next year' });
	await signIn(page, stack, organiser);

	await getRow(page, 'Next year').waitFor();
	await expectAccessible(page);
	await getRow(page, 'Annual Election').click();
	await getText(page, 'Drafted').waitFor();
	await expectAccessible(page);
	await getButton(page, 'Back').click();
	await getRow(page, 'Next year').click();
	await expectAccessible(page);
	await getButton(page, 'Publish').click();
	await getText(page, /^Open for/).waitFor();
	await expectAccessible(page);
});
