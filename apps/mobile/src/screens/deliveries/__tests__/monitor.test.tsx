import { approveAllPending, listCodes, registerVoter } from '@tallyseal/dev/scenarios/registration';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigateTo } from '../../../testing';
import { renderWithElection } from '../../registration/__tests__/election-fixture';
import { pressButton } from '../../voting/__tests__/voter-fixture';

const BOUNCING_ADDRESS = 'ann@550.example.org';

async function openMonitor() {
	const context = await renderWithElection('organiser');
	const { standIn, client, electionId } = context;
	for (const email of [BOUNCING_ADDRESS, 'bob@example.org']) {
		await registerVoter(standIn, electionId, { email });
	}
	await approveAllPending(client, electionId);
	navigateTo('DeliveryMonitor', { electionId });
	await screen.findByText('Needs attention');
	return context;
}

test('the bounced filter shows only bounces, with their reason', async () => {
	await openMonitor();
	fireEvent.press(screen.getAllByText('Bounced')[0]!);
	await waitFor(() => expect(screen.queryByText('bob@example.org')).not.toBeOnTheScreen());
	expect(await screen.findByText('Voting code · Address not found')).toBeOnTheScreen();
});

test('a corrected address gets a code', async () => {
	const { standIn } = await openMonitor();
	fireEvent.press(screen.getByText(BOUNCING_ADDRESS));
	fireEvent.changeText(await screen.findByLabelText('Correct the address'), 'ann@example.org');
	await pressButton('Save and resend');
	await screen.findByText('ann@example.org');
	expect(await listCodes(standIn, 'ann@example.org')).toHaveLength(1);
});

test('a dismissed bounce no longer needs attention', async () => {
	await openMonitor();
	fireEvent.press(screen.getByText(BOUNCING_ADDRESS));
	await pressButton('Mark as dealt with');
	await waitFor(() => expect(screen.queryByText('Needs attention')).not.toBeOnTheScreen());
});

test('no resend is offered past the daily limit', async () => {
	const { client, electionId } = await openMonitor();
	const noticeId = (await client.listNotices({ electionId, status: 'bounced' })).items[0]!.id;
	for (let index = 0; index < 3; index++) {
		await client.resendNotice({ electionId, noticeId, resendRequest: {} });
	}
	fireEvent.press(screen.getByText(BOUNCING_ADDRESS));
	expect(await screen.findByText(/No resends are left/)).toBeOnTheScreen();
});
