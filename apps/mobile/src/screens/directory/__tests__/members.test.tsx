import { createMember } from '@tallyseal/dev/scenarios/directory';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDevice, navigateTo, renderApp } from '../../../testing';
import { signInTestDevice } from '../../account/__tests__/sign-in-test-device';

async function openDirectory() {
	const device = await createTestDevice();
	const { client } = await signInTestDevice(device);
	const member = await createMember(client, {
		name: 'Ann Lee',
		email: 'ann@example.org',
		customFields: [{ label: 'Block', value: 'A' }],
	});
	await createMember(client, { name: 'Bo Roy' });
	await renderApp(device.services);
	navigateTo('Console', { screen: 'Directory' });
	await screen.findByText('2 members');
	return { client, memberId: member.id };
}

async function submitNewMember(email: string) {
	fireEvent.press(screen.getByLabelText('New member'));
	fireEvent.changeText(await screen.findByLabelText('Full name'), 'Cy Park');
	fireEvent.changeText(screen.getByLabelText('Email address'), email);
	fireEvent.press(screen.getByText('Save'));
}

test('the list shows a member after they are added', async () => {
	await openDirectory();

	await submitNewMember('cy@example.org');

	expect(await screen.findByText('Cy Park')).toBeOnTheScreen();
});

test('an address in use is reported beside its field', async () => {
	await openDirectory();

	await submitNewMember('ann@example.org');

	expect(await screen.findByText('Another member has this address.')).toBeOnTheScreen();
});

test('a search without matches says so and keeps the search field', async () => {
	await openDirectory();

	fireEvent.changeText(screen.getByLabelText('Search members'), 'nobody');

	expect(await screen.findByText('Nothing matches your search')).toBeOnTheScreen();
	expect(screen.getByLabelText('Search members')).toHaveDisplayValue('nobody');
});

test('a new detail is saved with the existing ones', async () => {
	const { client, memberId } = await openDirectory();
	fireEvent.press(screen.getByText('Ann Lee'));
	fireEvent.press(await screen.findByText('Add a detail'));
	fireEvent.changeText(screen.getByLabelText('Name of the detail'), 'Flat no.');
	fireEvent.changeText(screen.getByLabelText('Value'), '14');

	fireEvent.press(screen.getByText('Save'));

	await screen.findByText('Member saved');
	expect((await client.getMember({ memberId })).customData).toEqual({
		Block: 'A',
		'Flat no.': '14',
	});
});

test('a member is deleted after a confirmation', async () => {
	await openDirectory();
	fireEvent.press(screen.getByText('Ann Lee'));
	fireEvent.press(await screen.findByText('Delete member'));

	fireEvent.press(await screen.findByText('Delete'));

	await screen.findByText('1 member');
	await waitFor(() => expect(screen.queryByText('Ann Lee')).not.toBeOnTheScreen());
});
