import { waitForLink } from '@tallyseal/dev/scenarios/inbox';
import { createVoter } from '@tallyseal/dev/scenarios/registration';
import { fireEvent, screen } from '@testing-library/react-native';

import { navigateTo } from '../../../testing';
import { pressButton } from '../../voting/__tests__/voter-fixture';
import { renderWithElection } from './election-fixture';

test('a voter asks by address and confirms with the mailed link', async () => {
	const { standIn, client, electionId } = await renderWithElection('voter');
	const { email } = await createVoter(standIn, client, electionId);
	navigateTo('LostCode');
	fireEvent.changeText(await screen.findByLabelText('Email address'), email);
	await pressButton('Email me a link');
	await screen.findByText('Check your email');

	const link = await waitForLink(standIn, email, '/l/new-code');
	navigateTo('ConfirmNewCode', { token: link.hash.slice(1) });
	await pressButton('Send me a new code');

	expect(await screen.findByText('Your new code is on its way')).toBeOnTheScreen();
});

test('an expired link leads back to the request form', async () => {
	await renderWithElection('voter');
	navigateTo('ConfirmNewCode', { token: 'expired' });
	await pressButton('Send me a new code');
	await pressButton('Ask for a new link');
	expect(await screen.findByText('Lost your voting code?')).toBeOnTheScreen();
});
