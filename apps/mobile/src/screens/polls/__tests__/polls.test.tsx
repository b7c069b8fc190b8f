import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { createPoll } from '@tallyseal/dev/scenarios/polls';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice, navigateTo, renderApp } from '../../../testing';
import { signInTestDevice } from '../../account/__tests__/sign-in-test-device';

async function openNewPoll(options: string[]) {
	const device = await createTestDevice();
	await signInTestDevice(device);
	await renderApp(device.services);
	navigateTo('NewPoll');
	fireEvent.changeText(await screen.findByLabelText('Question'), 'Tea?');
	options.forEach((option, index) => {
		if (index >= 2) {
			fireEvent.press(screen.getByText('Add option'));
		}
		fireEvent.changeText(screen.getByLabelText(`Option ${index + 1}`), option);
	});
}

async function openPoll() {
	const device = await createTestDevice();
	const { client } = await createOrganiser(device.standIn);
	const { slug } = await createPoll(client);
	const app = await renderApp(device.services);
	navigateTo('PollResponse', { slug });
	return { ...device, ...app, client, slug };
}

async function sendAnswer(label: string) {
	fireEvent.press(await screen.findByRole('radio', { name: label }));
	fireEvent.press(screen.getByText('Send answer'));
}

test('removing an option keeps the text of the others', async () => {
	await openNewPoll(['Green', 'Black', 'Mint']);

	fireEvent.press(screen.getByLabelText('Remove option 2'));

	expect(screen.getByLabelText('Option 2')).toHaveDisplayValue('Mint');
});

test('a repeated option is reported beside its field', async () => {
	await openNewPoll(['Green', 'Green']);

	fireEvent.press(screen.getByText('Create poll'));

	expect(await screen.findByText('Another option says the same.')).toBeOnTheScreen();
});

test('a device that answered sees the counts after a restart', async () => {
	const { services, persistor, slug } = await openPoll();
	await sendAnswer('Saturday');
	await screen.findByText('Your answer');
	await persistor.flush();
	screen.unmount();

	await renderApp(services);
	navigateTo('PollResponse', { slug });

	expect(await screen.findByText('1 answer')).toBeOnTheScreen();
});

test('a retry after a lost reply counts once', async () => {
	const { standIn, client, slug } = await openPoll();
	const { answerPoll } = standIn.routes;
	standIn.routes.answerPoll = async (...routeArguments) => {
		standIn.routes.answerPoll = answerPoll;
		await answerPoll(...routeArguments);
		throw new Error('The reply was lost');
	};
	await sendAnswer('Saturday');
	await screen.findByText(/Something went wrong/);

	await sendAnswer('Saturday');

	await screen.findByText('Your answer is counted');
	expect((await client.getPoll({ slug })).voteCount).toBe(1);
});

test('an unknown slug says that the poll does not exist', async () => {
	await renderApp((await createTestDevice()).services);

	navigateTo('PollResponse', { slug: 'unknown' });

	expect(await screen.findByText('This poll does not exist')).toBeOnTheScreen();
});
