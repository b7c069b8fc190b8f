import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { createElection, toLocalTime } from '@tallyseal/dev/scenarios/elections';
import { listMessages } from '@tallyseal/dev/scenarios/inbox';
import {
	approveAllPending,
	createVoter,
	createVoters,
	registerVoter,
} from '@tallyseal/dev/scenarios/registration';
import { queryDatabase } from '@tallyseal/dev/stack/database';
import { signIn } from '../support/accounts';
import { captureConfirmation } from '../support/dialogs';
import { test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { openElectionScreen, scrollToText } from '../support/registration';
import { captureScreen, getScreenshotPath } from '../support/screenshot';

const TITLE = 'Annual Election 2027';
const HOUR_MS = 3_600_000;
const ADDRESSES = [
	'flat22@full.example.org',
	'h.lindqvst@550.example.org',
	'k.osei@delivered.example.org',
	'joan.mercer@example.com',
	's.baptiste@451.example.org',
	'malgorzata.brzeczyszczykiewicz.ferreira@example.net',
];

test('delivery monitor', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const election = await createElection(organiser.client, { title: TITLE });
	await signIn(page, stack, organiser);
	await openElectionScreen(page, TITLE, 'Deliveries');
	await page.getByText('No emails yet').waitFor();
	await captureScreen(page, 'deliveries-empty');
	for (const email of ADDRESSES) {
		await registerVoter(stack, election.id, { name: 'Hanna Lindqvist', email });
	}
	await approveAllPending(organiser.client, election.id);
	await page.getByText(/Mailbox full/).waitFor();
	await page.getByText('An email bounced').waitFor({ state: 'hidden' });
	await captureScreen(page, 'deliveries');
	await getButton(page, /^h\.lindqvst/).click();
	await getField(page, 'Correct the address').fill('h.lindqvist@example.org');
	await captureScreen(page, 'deliveries-resend');
	await queryDatabase(
		stack.databaseUrl,
		`UPDATE notice SET status = 'failed', failure_reason = 'server_unreachable'
		WHERE election_id = $1 AND recipient LIKE 'malgorzata%'`,
		[election.id],
	);
	await page.reload();
	await openElectionScreen(page, TITLE, 'Deliveries');
	await page.getByRole('tab', { name: /^Failed/ }).click();
	await getButton(page, /^malgorzata/).waitFor();
	await captureScreen(page, 'deliveries-failed');
	await getButton(page, 'Email settings').click();
	await getField(page, 'Your message (optional)').fill('Ring the office if you need any help.');
	await captureScreen(page, 'mail-settings');
	await captureScreen(page, 'mail-settings-test-sent', {
		open: async (t) => {
			await getButton(page, t('deliveries:message.sendTest')).click();
			await page.getByText(t('deliveries:message.testSent', { email: organiser.email })).waitFor();
		},
	});
});

test('reminders', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const timeZone = 'Europe/London';
	const { id: electionId } = await createElection(organiser.client, { title: TITLE, timeZone });
	await createVoters(stack, organiser.client, electionId, 3);
	await signIn(page, stack, organiser);
	await openElectionScreen(page, TITLE, 'Reminders');
	await page.getByText('No reminders').waitFor();
	await captureScreen(page, 'reminders-empty');
	const localSendAt = toLocalTime(Date.now() + 20 * HOUR_MS, timeZone);
	for (const reminderRequest of [{ message: '' }, { message: 'Last chance!', localSendAt }]) {
		await organiser.client.createReminder({ electionId, reminderRequest });
	}
	await getButton(page, 'Cancel reminder').waitFor();
	await captureScreen(page, 'reminders');
	await captureScreen(page, 'reminder-cancellation', {
		open: (t) => getButton(page, t('deliveries:reminders.cancel.button')).click(),
		close: (t) => getButton(page, t('deliveries:reminders.cancel.keep')).click(),
	});
	await getButton(page, 'New reminder').click();
	await captureScreen(page, 'reminder-new');
	await captureConfirmation(page, 'reminder-confirmation', (t) =>
		getButton(page, t('deliveries:newReminder.sendNow')),
	);
	await page.getByRole('switch', { name: 'Send later' }).click();
	await captureScreen(page, 'reminder-new-invalid', {
		open: async (t) => {
			await getButton(page, t('deliveries:newReminder.schedule')).click();
			await scrollToText(page, t('deliveries:newReminder.timeRequired'));
		},
	});
});

test('credential mail', async ({ page, stack }) => {
	const { client, email } = await createOrganiser(stack);
	const { id: electionId } = await createElection(client, { title: TITLE });
	await client.updateMailPreferences({
		electionId,
		mailPreferencesBody: { replyTo: email, credentialMessage: 'Ring the office for help.' },
	});
	const voter = await createVoter(stack, client, electionId);
	await page.setContent((await listMessages(stack, voter.email))[0]?.html ?? '');
	await page.screenshot({ path: getScreenshotPath('mail-credential.png'), fullPage: true });
});
