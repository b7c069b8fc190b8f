import { toLocalTime } from '@tallyseal/dev/scenarios/elections';
import { listMessages } from '@tallyseal/dev/scenarios/inbox';
import { fireEvent, screen } from '@testing-library/react-native';

import { navigateTo } from '../../../testing';
import { renderWithElection } from '../../registration/__tests__/election-fixture';
import { pressButton } from '../../voting/__tests__/voter-fixture';

const MESSAGE_LABEL = 'Your message (optional)';
const HOUR_MS = 3_600_000;

async function scheduleReminder(sendAt: number) {
	const { electionId } = await renderWithElection('organiser');
	navigateTo('Reminders', { electionId });
	await pressButton('New reminder');
	fireEvent.press(await screen.findByRole('switch', { name: 'Send later' }));
	await pressButton(/^Send at/);
	fireEvent.changeText(screen.getByLabelText('Date and time'), toLocalTime(sendAt).slice(0, 16));
	await pressButton('Set time');
	await pressButton('Schedule reminder');
}

test('a scheduled reminder can be cancelled', async () => {
	await scheduleReminder(Date.now() + HOUR_MS);
	await pressButton('Cancel reminder');
	await screen.findByText('Cancel this reminder?');
	fireEvent.press(screen.getAllByRole('button', { name: 'Cancel reminder' }).at(-1)!);
	expect(await screen.findByText('No reminders')).toBeOnTheScreen();
});

test('a time in the past is refused beside its field', async () => {
	await scheduleReminder(Date.now() - HOUR_MS);
	expect(await screen.findByText('Choose a time in the future.')).toBeOnTheScreen();
});

test('after a refused time, the reminder can still be sent now', async () => {
	await scheduleReminder(Date.now() - HOUR_MS);
	await screen.findByText('Choose a time in the future.');
	fireEvent.press(screen.getByRole('switch', { name: 'Send later' }));
	await pressButton('Send now');
	await pressButton('Send reminder');
	expect(await screen.findByText(/^Sent to/)).toBeOnTheScreen();
});

test('a test send uses the unsaved message and keeps it for saving', async () => {
	const { standIn, organiser, client, electionId } = await renderWithElection('organiser');
	navigateTo('MailSettings', { electionId });
	fireEvent.changeText(await screen.findByLabelText(MESSAGE_LABEL), 'Vote early');
	await pressButton('Send me a test');
	await screen.findByText(/^A test is on its way/);
	await pressButton('Save');
	await screen.findByText('Email settings saved');

	expect((await listMessages(standIn, organiser.email)).at(-1)?.text).toBe('Vote early');
	expect(await client.getMailPreferences({ electionId })).toEqual({
		replyTo: organiser.email,
		credentialMessage: 'Vote early',
	});
});
