import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { createElection } from '@tallyseal/dev/scenarios/elections';
import { createUniqueAddress, listMessages } from '@tallyseal/dev/scenarios/inbox';
import {
	approveAllPending,
	createVoter,
	registerVoter,
	waitForCode,
} from '@tallyseal/dev/scenarios/registration';
import { signIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { openElectionScreen } from '../support/registration';

test('acceptance check 9: a credential notice that bounces shows as bounced and raises a Console badge', async ({
	page,
	stack,
}) => {
	const organiser = await createOrganiser(stack);
	const election = await createElection(organiser.client);
	await signIn(page, stack, organiser);
	await expect(page.getByRole('tab', { name: 'Elections', exact: true })).toBeVisible();

	await registerVoter(stack, election.id, { email: 'ann@bounce.example.org' });
	await approveAllPending(organiser.client, election.id);

	await expect(page.getByRole('tab', { name: 'Elections, 1 needs attention' })).toBeVisible();
	await openElectionScreen(page, election.draft.title, 'Deliveries');
	await expect(getButton(page, /^ann@bounce\.example\.org/)).toContainText('Bounced');
});

test('correcting a refused address delivers a code and clears the badge', async ({
	page,
	stack,
}) => {
	const organiser = await createOrganiser(stack);
	const election = await createElection(organiser.client);
	await registerVoter(stack, election.id, { email: 'ann@550.example.org' });
	await approveAllPending(organiser.client, election.id);
	await signIn(page, stack, organiser);
	await openElectionScreen(page, election.draft.title, 'Deliveries');
	const email = createUniqueAddress('ann').replace('@', '@delivered.');

	await getButton(page, /^ann@550\.example\.org.*Bounced/).click();
	await getField(page, 'Correct the address').fill(email);
	await getButton(page, 'Save and resend').click();

	await waitForCode(stack, email);
	await expect(getButton(page, new RegExp(`^${email}`))).toContainText('Delivered');
	expect(await organiser.client.getConsoleBadges()).toMatchObject({ undeliveredCount: 0 });
});

test('a reminder reaches the roll with the message and the Reply-To of the organiser', async ({
	page,
	stack,
}) => {
	const organiser = await createOrganiser(stack);
	const election = await createElection(organiser.client);
	const voter = await createVoter(stack, organiser.client, election.id);
	await signIn(page, stack, organiser);
	await openElectionScreen(page, election.draft.title, 'Reminders');

	await getButton(page, 'New reminder').click();
	await getField(page, 'Your message (optional)').fill('Two days left!');
	await getButton(page, 'Send now').click();
	await getButton(page, 'Send reminder').click();

	await expect(page.getByText('Sent to 1 voter')).toBeVisible();
	await expect
		.poll(async () => (await listMessages(stack, voter.email)).at(-1))
		.toMatchObject({ replyTo: organiser.email, text: expect.stringContaining('Two days left!') });
});
