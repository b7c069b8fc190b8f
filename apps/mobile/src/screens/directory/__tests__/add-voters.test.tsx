import { addAllMembers, createMember } from '@tallyseal/dev/scenarios/directory';
import { createElection } from '@tallyseal/dev/scenarios/elections';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice, navigateTo, renderApp } from '../../../testing';
import { signInTestDevice } from '../../account/__tests__/sign-in-test-device';

/** Ann is a voter already; Bo and Cy are not. */
async function openAddVoters() {
	const device = await createTestDevice();
	const { client } = await signInTestDevice(device);
	const { id: electionId } = await createElection(client);
	await createMember(client, { name: 'Ann' });
	await addAllMembers(client, electionId);
	await createMember(client, { name: 'Bo', customFields: [{ label: 'Block', value: 'North' }] });
	await createMember(client, { name: 'Cy' });
	await renderApp(device.services);
	navigateTo('AddVoters', { electionId });
	await screen.findByText('Add 2 voters');
	const listVoterNames = async () =>
		(await client.listRegistrants({ electionId, status: 'approved' })).items.map(
			({ name }) => name,
		);
	return { client, listVoterNames };
}

async function confirmAddition(buttonLabel: string) {
	fireEvent.press(await screen.findByText(buttonLabel));
	await screen.findByText(`${buttonLabel}?`);
	fireEvent.press(screen.getByRole('button', { name: 'Add voters' }));
}

test('the count leaves out members who are voters already', async () => {
	await openAddVoters();

	expect(screen.getByText(/^1 member is left out/)).toBeOnTheScreen();
});

test('only the chosen members are added', async () => {
	const { listVoterNames } = await openAddVoters();
	fireEvent.press(screen.getByText('Choose'));
	fireEvent.press(await screen.findByRole('checkbox', { name: /Cy/ }));

	await confirmAddition('Add 1 voter');

	await screen.findByText('1 voter added');
	expect(await listVoterNames()).toEqual(['Ann', 'Cy']);
});

test('only the members that match the filter are added', async () => {
	const { listVoterNames } = await openAddVoters();
	fireEvent.press(screen.getByText('Filter'));
	fireEvent.press(screen.getByLabelText(/^Column/));
	fireEvent.press(await screen.findByRole('radio', { name: 'Block' }));
	fireEvent.press(await screen.findByText('North'));

	await confirmAddition('Add 1 voter');

	await screen.findByText('1 voter added');
	expect(await listVoterNames()).toEqual(['Ann', 'Bo']);
});

test('an incomplete filter adds nobody', async () => {
	await openAddVoters();

	fireEvent.press(screen.getByText('Filter'));

	expect(await screen.findByRole('button', { name: 'Add voters' })).toBeDisabled();
});

test('a directory that changed meanwhile is counted again', async () => {
	const { client } = await openAddVoters();
	await createMember(client);

	await confirmAddition('Add 2 voters');

	await screen.findByText(/nobody was added/);
	expect(await screen.findByText('Add 3 voters')).toBeOnTheScreen();
});
