import { addBallotBox, proposeWriteIn } from '@tallyseal/dev/api-stand-in/routes/voting';
import { createTestElection } from '@tallyseal/protocol/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice, navigateTo, renderApp } from '../../../testing';
import { signInTestDevice } from '../../account/__tests__/sign-in-test-device';
import { pressButton } from '../../voting/__tests__/voter-fixture';

async function openQueue(state: 'open' | 'closed' = 'open') {
	const device = await createTestDevice();
	await signInTestDevice(device);
	const election = await createTestElection({ allowWriteIns: true });
	const { electionId, offices } = election.configuration;
	const box = addBallotBox(device.standIn, election);
	box.state = state;
	proposeWriteIn(box, { officeId: offices[0]!.id, name: 'Owen Pritchard' });
	await renderApp(device.services);
	navigateTo('WriteInModeration', { electionId });
	await screen.findByText('Owen Pritchard');
	return box.writeIns[0]!;
}

test('an approved name leaves the queue', async () => {
	const writeIn = await openQueue();
	await pressButton('Approve Owen Pritchard');
	await pressButton('Add to the ballot');
	expect(await screen.findByText('No names are waiting')).toBeOnTheScreen();
	expect(writeIn.status).toBe('approved');
});

test('a rejection needs a reason', async () => {
	const writeIn = await openQueue();
	await pressButton('Reject Owen Pritchard');
	await pressButton('Reject name');
	expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
	expect(writeIn.status).toBe('pending');
});

test('a rejected name is listed with its reason', async () => {
	await openQueue();
	await pressButton('Reject Owen Pritchard');
	fireEvent.changeText(screen.getByLabelText('Reason'), 'Not a member');
	await pressButton('Reject name');
	await screen.findByText('No names are waiting');
	fireEvent.press(screen.getByRole('tab', { name: /Rejected/ }));
	expect(await screen.findByText('Not a member')).toBeOnTheScreen();
});

test('a refused rejection shows the cause and keeps the reason', async () => {
	const writeIn = await openQueue();
	await pressButton('Reject Owen Pritchard');
	fireEvent.changeText(screen.getByLabelText('Reason'), 'Not a member');
	writeIn.status = 'approved';
	await pressButton('Reject name');
	expect(await screen.findByText(/already approved or rejected/)).toBeOnTheScreen();
	expect(screen.getByDisplayValue('Not a member')).toBeOnTheScreen();
});

test('a typed reason survives closing the sheet', async () => {
	await openQueue();
	await pressButton('Reject Owen Pritchard');
	fireEvent.changeText(screen.getByLabelText('Reason'), 'Not a member');
	await pressButton('Close');
	await pressButton('Reject Owen Pritchard');
	expect(screen.getByDisplayValue('Not a member')).toBeOnTheScreen();
});

test('after the close the queue is read-only', async () => {
	await openQueue('closed');
	expect(await screen.findByText(/only be reviewed while voting is open/)).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: /Approve/ })).toBeNull();
});
