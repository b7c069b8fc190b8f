import { configureBoard, submitPackage } from '@tallyseal/dev/scenarios/board';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigateTo, renderApp } from '../../../testing';
import { storeTestSession } from '../../account/__tests__/sign-in-test-device';
import { proposeThreshold } from '../organiser/board-settings';
import { createMemberDevice, pressButton } from './board-test-device';

async function openAsOrganiser(
	route: 'ElectionEditor' | 'BoardSettings' | 'BoardProgress',
	{ hasBoard = false } = {},
) {
	const device = await createMemberDevice();
	const { services, organiser, members, electionId } = device;
	if (hasBoard) {
		await configureBoard(organiser.client, electionId, members);
		await submitPackage(members[0], electionId);
	}
	await storeTestSession(services, organiser);
	await renderApp(services);
	await screen.findByText('Annual Election');
	navigateTo(route, { electionId });
	return device;
}

async function toggleMembers(...names: string[]) {
	for (const name of names) {
		fireEvent.press(await screen.findByRole('checkbox', { name: new RegExp(name) }));
	}
}

async function pressBoardSwitch() {
	fireEvent.press(
		await screen.findByRole('switch', { name: /Protect with a board/, disabled: false }),
	);
}

test.each([
	[2, 2],
	[3, 2],
	[4, 3],
	[5, 3],
	[9, 5],
])('for %i members the proposed threshold is %i', (memberCount, expected) => {
	expect(proposeThreshold(memberCount)).toBe(expected);
});

test('without a board, the editor says who holds the key', async () => {
	await openAsOrganiser('ElectionEditor');

	expect(await screen.findByText(/the Tallyseal server holds the key/)).toBeOnTheScreen();
});

test('the lost-share warning comes before the board exists', async () => {
	const { getStoredBoard } = await openAsOrganiser('ElectionEditor');
	await pressBoardSwitch();
	await toggleMembers('Helen', 'Idris', 'Sanne');

	await pressButton('Start the key setup');
	await screen.findByText('Use a board of 2 of 3?');
	expect(screen.getAllByText(/the results can never be opened/)).not.toHaveLength(0);
	expect(getStoredBoard()).toBeUndefined();
	await pressButton('I understand');

	expect(await screen.findByText('2 of 3 needed')).toBeOnTheScreen();
});

test('needing every member gets its own warning', async () => {
	await openAsOrganiser('BoardSettings');

	await toggleMembers('Helen', 'Idris');

	expect(await screen.findByText(/Every member is needed/)).toBeOnTheScreen();
});

test('a typed address is normalised and joins the board', async () => {
	const { getStoredBoard } = await openAsOrganiser('BoardSettings');
	await toggleMembers('Helen', 'Idris');

	fireEvent.changeText(screen.getByLabelText('Someone else’s email address'), ' Ann@Example.org ');
	await pressButton('Add to the board');
	await screen.findByText('Joins by invitation');
	await pressButton('Start the key setup');
	await pressButton('I understand');

	await waitFor(() => expect(getStoredBoard().members[2]?.email).toBe('ann@example.org'));
});

test('replacing a member who has begun asks before it restarts', async () => {
	const { getStoredBoard } = await openAsOrganiser('BoardSettings', { hasBoard: true });
	await toggleMembers('Helen', 'Olive');
	await pressButton('Save the board');
	await pressButton('I understand');

	await screen.findByText('Restart the key setup?');
	expect(getStoredBoard().attempt).toBe(1);
	await pressButton('Restart');

	await waitFor(() => expect(getStoredBoard().attempt).toBe(2));
});

test('turning the switch off removes the board after a confirmation', async () => {
	await openAsOrganiser('ElectionEditor', { hasBoard: true });

	await pressBoardSwitch();
	await pressButton('Remove board');

	expect(await screen.findByText(/the Tallyseal server holds the key/)).toBeOnTheScreen();
});

test('only members whom the board waits for can be reminded', async () => {
	await openAsOrganiser('BoardProgress', { hasBoard: true });

	await pressButton('Send a reminder to Idris Bello');

	expect(await screen.findByText('Email sent to Idris Bello')).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Send a reminder to Helen Marsh' })).toBeNull();
});

test('an organiser who sits on a board is led from the Console to their task', async () => {
	const { services, organiser, members, electionId } = await createMemberDevice();
	await configureBoard(organiser.client, electionId, [organiser, ...members]);
	await storeTestSession(services, organiser);
	await renderApp(services);

	await pressButton('Open');

	expect(await screen.findByLabelText('Choose a passphrase')).toBeOnTheScreen();
});
