import { buildField, type DraftOptions } from '@tallyseal/dev/scenarios/elections';
import { registerVoter } from '@tallyseal/dev/scenarios/registration';
import { fireEvent, screen } from '@testing-library/react-native';

import { navigateTo } from '../../../testing';
import { pressButton } from '../../voting/__tests__/voter-fixture';
import { renderWithElection } from './election-fixture';

async function openForm(options?: DraftOptions) {
	const context = await renderWithElection('voter', options);
	navigateTo('VoterRegistration', { electionId: context.electionId });
	fireEvent.changeText(await screen.findByLabelText('Full name'), 'Ann Lee');
	fireEvent.changeText(screen.getByLabelText('Email address'), 'ann@example.org');
	return context;
}

test('a complete form leads to awaiting approval, with the answers stored', async () => {
	const { client, electionId } = await openForm({
		registrationFields: [
			buildField('Flat'),
			buildField('Block', { type: 'choice', choices: ['North', 'South'] }),
		],
	});
	fireEvent.changeText(screen.getByLabelText('Flat'), '14');
	await pressButton(/^Block/);
	fireEvent.press(await screen.findByRole('radio', { name: 'South' }));

	await pressButton('Register');

	expect(await screen.findByText(/awaiting approval/)).toBeOnTheScreen();
	expect((await client.listRegistrants({ electionId })).items[0]?.answers).toEqual([
		{ label: 'Flat', value: '14' },
		{ label: 'Block', value: 'South' },
	]);
});

test('a required choice blocks the form', async () => {
	await openForm({
		registrationFields: [buildField('Block', { type: 'choice', choices: ['A', 'B'] })],
	});
	await pressButton('Register');
	expect(await screen.findByText('Choose an answer.')).toBeOnTheScreen();
});

test('a pattern error appears with the answer kept', async () => {
	await openForm({ registrationFields: [buildField('Number', { pattern: 'AW-\\d+' })] });
	fireEvent.changeText(screen.getByLabelText('Number'), '231');
	await pressButton('Register');
	expect(await screen.findByText(/not in the format/)).toBeOnTheScreen();
	expect(screen.getByDisplayValue('231')).toBeOnTheScreen();
});

test('a repeated address is explained', async () => {
	const { standIn, electionId } = await openForm();
	await registerVoter(standIn, electionId, { email: 'ann@example.org' });
	await pressButton('Register');
	expect(await screen.findByText(/address is already registered/)).toBeOnTheScreen();
});

test('without self-registration the link explains where codes come from', async () => {
	const { electionId } = await renderWithElection('voter', { allowSelfRegistration: false });
	navigateTo('VoterRegistration', { electionId });
	expect(await screen.findByText('No need to register here')).toBeOnTheScreen();
});

test('a link to an unknown election says so', async () => {
	await renderWithElection('voter');
	navigateTo('VoterRegistration', { electionId: 'unknown' });
	expect(await screen.findByText('We could not find this election')).toBeOnTheScreen();
});
