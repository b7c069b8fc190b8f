import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { buildField, createElection } from '@tallyseal/dev/scenarios/elections';
import { createUniqueAddress, waitForLink } from '@tallyseal/dev/scenarios/inbox';
import { createVoter, waitForCode } from '@tallyseal/dev/scenarios/registration';
import { castVotes } from '@tallyseal/dev/scenarios/voting';
import { expectAccessible } from '../support/accessibility';
import { signIn } from '../support/accounts';
import { expect, openInApp, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { approveAllInApp, openElectionScreen, registerInApp } from '../support/registration';

const VOTES = { Chair: ['Ann Lee'] };

test('a registration reaches the open review screen, and approval mails a link to the ballot', async ({
	page,
	openDevice,
	stack,
}) => {
	const organiser = await createOrganiser(stack);
	const election = await createElection(organiser.client, {
		registrationFields: [buildField('Membership number', { pattern: 'AW-\\d{4}' })],
	});
	await signIn(page, stack, organiser);
	await openElectionScreen(page, election.draft.title, 'Registrations');
	await expect(page.getByText('Nobody is waiting')).toBeVisible();
	const voterPage = await openDevice();
	const email = createUniqueAddress('imogen');

	await registerInApp(voterPage, election.id, {
		'Full name': 'Imogen Clarke',
		'Email address': email,
		'Membership number': 'AW-0231',
	});
	await expect(voterPage.getByText('awaiting approval').first()).toBeVisible();
	await expect(page.getByText('AW-0231')).toBeVisible();
	await approveAllInApp(page);

	await openInApp(voterPage, await waitForLink(stack, email, '/c'));
	await expect(getButton(voterPage, 'Start voting')).toBeEnabled();
});

test('a voter who lost the mail gets a new code, and a mail scanner cannot use up the link', async ({
	page,
	request,
	stack,
}) => {
	const organiser = await createOrganiser(stack);
	const election = await createElection(organiser.client);
	const voter = await createVoter(stack, organiser.client, election.id);
	await openInApp(page, `/r/${election.id}`);
	await getButton(page, /Get a new code/).click();
	await getField(page, 'Email address').fill(voter.email);
	await getButton(page, 'Email me a link').click();
	const link = await waitForLink(stack, voter.email, '/l/new-code');
	await expect(await request.head(link.href)).toBeOK();
	await expect(await request.get(link.href)).toBeOK();

	await openInApp(page, link);
	await getButton(page, 'Send me a new code').click();

	const newCode = await waitForCode(stack, voter.email, 1);
	await expect(castVotes(stack, voter.code, VOTES)).rejects.toMatchObject({
		code: 'unknown_credential',
	});
	await expect(castVotes(stack, newCode, VOTES)).resolves.toMatch(/^[0-9a-f]{64}$/);
});

test('a new code does not give a second vote', async ({ stack }) => {
	const { client } = await createOrganiser(stack);
	const { id: electionId } = await createElection(client);
	const voter = await createVoter(stack, client, electionId);
	await castVotes(stack, voter.code, VOTES);
	const noticeId = (await client.listNotices({ electionId })).items[0]?.id ?? '';

	await client.resendNotice({ electionId, noticeId, resendRequest: {} });

	const newCode = await waitForCode(stack, voter.email, 1);
	await expect(castVotes(stack, newCode, VOTES)).rejects.toThrow(/already_voted/);
});

test('the registration form, its errors and its confirmation pass axe', async ({ page, stack }) => {
	const election = await createElection((await createOrganiser(stack)).client, {
		registrationFields: [
			buildField('Block', { type: 'choice', choices: ['A', 'B'], required: false }),
		],
	});
	await registerInApp(page, election.id, { 'Full name': 'Ann Lee' });
	await page.getByText('Fill in this field.').first().waitFor();
	await expectAccessible(page);

	await getField(page, 'Email address').fill(createUniqueAddress());
	await getButton(page, 'Register').click();
	await getButton(page, 'Done').waitFor();
	await expectAccessible(page);
});
