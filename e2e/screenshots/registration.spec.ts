import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { closeVotingNow } from '@tallyseal/dev/scenarios/closing';
import { addAllMembers, createMember } from '@tallyseal/dev/scenarios/directory';
import { buildField, createDraft, createElection } from '@tallyseal/dev/scenarios/elections';
import { waitForLink } from '@tallyseal/dev/scenarios/inbox';
import { createVoter, registerVoter } from '@tallyseal/dev/scenarios/registration';
import { randomUUID } from 'node:crypto';
import { signIn } from '../support/accounts';
import { captureConfirmation } from '../support/dialogs';
import { openInApp, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import {
	approveAllInApp,
	openElectionScreen,
	registerInApp,
	scrollToText,
} from '../support/registration';
import { captureScreen } from '../support/screenshot';

const TITLE = 'Annual Election 2027';
const HOUR_MS = 3_600_000;
const REGISTRANTS = [
	['Imogen Clarke', 'imogen.clarke@example.org', 'AW-0231', 'Block A, 14'],
	['Yusuf Demir', 'y.demir@example.com', 'AW-0118', 'Block C, 3'],
	[
		'Małgorzata Brzęczyszczykiewicz-Ferreira',
		'malgorzata.brzeczyszczykiewicz.ferreira@example.net',
		'AW-0118',
		'The lodge behind Block B, second floor',
	],
] as const;

test('voter registration', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const election = await createElection(organiser.client, {
		title: TITLE,
		timeZone: 'Europe/London',
		registrationFields: [
			buildField('Membership number', { pattern: 'AW-\\d{4}' }),
			buildField('Block', { type: 'choice', choices: ['A', 'B', 'C'], required: false }),
		],
	});
	await openInApp(page, `/r/${election.id}`);
	await getField(page, 'Full name').waitFor();
	await captureScreen(page, 'registration-form');
	await registerInApp(page, election.id, {
		'Full name': 'Imogen Clarke',
		'Email address': 'imogen.clarke@example.org',
		'Membership number': '231',
	});
	await captureScreen(page, 'registration-form-invalid', {
		open: async (t) => {
			await getButton(page, t('registration:register.submit')).click();
			await scrollToText(page, t('registration:errors.pattern_mismatch'));
		},
	});
	await getField(page, 'Membership number').fill('AW-0231');
	await getButton(page, 'Register').click();
	await getButton(page, 'Done').waitFor();
	await captureScreen(page, 'registration-awaiting');
	await organiser.client.updateSelfRegistration({
		electionId: election.id,
		selfRegistrationUpdate: { isAllowed: false },
	});
	await openInApp(page, `/r/${election.id}`);
	await page.getByText('No need to register here').waitFor();
	await captureScreen(page, 'registration-off');
	await openInApp(page, `/r/${randomUUID()}`);
	await page.getByText('We could not find this election').waitFor();
	await captureScreen(page, 'registration-not-found');
	await closeVotingNow(stack.databaseUrl, election.id);
	await openInApp(page, `/r/${election.id}`);
	await page.getByText('Registration has closed').waitFor();
	await captureScreen(page, 'registration-closed');
});

test('registration review', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const [numberField, flatField] = [buildField('Membership number'), buildField('Flat')];
	const election = await createElection(organiser.client, {
		title: TITLE,
		opensAt: Date.now() + HOUR_MS,
		registrationFields: [numberField, flatField],
	});
	await signIn(page, stack, organiser);
	await openElectionScreen(page, TITLE, 'Registrations');
	await page.getByText('Nobody is waiting').waitFor();
	await captureScreen(page, 'registration-review-empty');
	for (const [name, email, number, flat] of REGISTRANTS) {
		const answers = { [numberField.id]: number, [flatField.id]: flat };
		await registerVoter(stack, election.id, { name, email, answers });
	}
	await getButton(page, 'Approve all 3').waitFor();
	await page.getByText('New registration').waitFor({ state: 'hidden' });
	await captureScreen(page, 'registration-review');
	const [longName] = REGISTRANTS[2];
	await captureScreen(page, 'registration-review-long-name', {
		open: (t) =>
			getButton(page, t('registration:review.approve.label', { name: longName })).evaluate(
				(button) => button.scrollIntoView(),
			),
	});
	await captureConfirmation(page, 'registration-rejection', (t) =>
		getButton(page, t('registration:review.reject.label', { name: longName })),
	);
	await captureConfirmation(page, 'registration-bulk-approval', (t) =>
		getButton(page, t('registration:review.approveAll.button', { count: 3 })),
	);
	await getButton(page, 'Share the registration link').click();
	await getButton(page, 'Copy link').waitFor();
	await captureScreen(page, 'registration-share');
	await getButton(page, 'Back').click();
	await approveAllInApp(page);
	await getButton(page, `Approve ${longName}`).click();
	await getButton(page, 'Approve and send a code').click();
	await page.getByText('Approved', { exact: true }).click();
	await getButton(page, /Imogen Clarke/).waitFor();
	await captureScreen(page, 'registration-approved');
	await getButton(page, /Brzęczyszczykiewicz/).click();
	await captureScreen(page, 'registration-voter');
	await getButton(page, 'Remove from the voter list').click();
	await page.getByRole('radio', { name: 'On the list twice' }).click();
	await captureScreen(page, 'registration-removal');
});

test('rejected and removed registrants', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const { client } = organiser;
	const { id: electionId } = await createElection(client, {
		title: TITLE,
		opensAt: Date.now() + HOUR_MS,
	});
	for (const [name, email] of REGISTRANTS) {
		await registerVoter(stack, electionId, { name, email });
	}
	const [removed, ...rejected] = (await client.listRegistrants({ electionId, status: 'pending' }))
		.items;
	await client.approveRegistrant({ electionId, registrantId: removed!.id });
	await client.removeVoter({
		electionId,
		registrantId: removed!.id,
		removalRequest: { reason: 'not_eligible' },
	});
	for (const { id: registrantId } of rejected) {
		await client.rejectRegistrant({ electionId, registrantId });
	}
	await signIn(page, stack, organiser);
	await openElectionScreen(page, TITLE, 'Registrations');
	await page.getByRole('tab', { name: 'Rejected' }).click();
	await page.getByText(rejected[0]!.name, { exact: true }).waitFor();
	await captureScreen(page, 'registration-rejected');
	await page.getByRole('tab', { name: 'Removed' }).click();
	await page.getByText(removed!.name, { exact: true }).waitFor();
	await captureScreen(page, 'registration-removed');
});

test('roll of a draft', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const draft = await createDraft(organiser.client, { title: TITLE });
	await createMember(organiser.client);
	await addAllMembers(organiser.client, draft.id);
	await signIn(page, stack, organiser);
	await page.getByText(TITLE, { exact: true }).click();
	await getButton(page, /^Voter roll/).click();
	await getButton(page, /Mona Field/).waitFor();
	await captureScreen(page, 'registration-review-draft');
});

test('lost code', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const election = await createElection(organiser.client, { title: TITLE });
	const voter = await createVoter(stack, organiser.client, election.id);
	await openInApp(page, `/r/${election.id}`);
	await getButton(page, /Get a new code/).click();
	await getField(page, 'Email address').fill(voter.email);
	await captureScreen(page, 'lost-code');
	await getButton(page, 'Email me a link').click();
	const link = await waitForLink(stack, voter.email, '/l/new-code');
	await captureScreen(page, 'lost-code-sent');
	await openInApp(page, link);
	await getButton(page, 'Send me a new code').waitFor();
	await captureScreen(page, 'new-code');
	await getButton(page, 'Send me a new code').click();
	await getButton(page, 'Enter my voting code').waitFor();
	await captureScreen(page, 'new-code-sent');
	await openInApp(page, link);
	await getButton(page, 'Send me a new code').click();
	await getButton(page, 'Ask for a new link').waitFor();
	await captureScreen(page, 'new-code-expired');
});
