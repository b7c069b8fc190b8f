import { formatCode } from '@tallyseal/protocol';
import { fireEvent, screen } from '@testing-library/react-native';

import { navigateTo } from '../../../testing';
import { pressButton, setUpVoter } from './voter-fixture';

test('a code typed in lower case with spaces finds the election without a further tap', async () => {
	const { credential } = await setUpVoter();
	navigateTo('CredentialEntry');
	fireEvent.changeText(
		await screen.findByLabelText('Voting code'),
		formatCode(credential).toLowerCase().replace(/-/g, ' '),
	);
	expect(await screen.findByText('Annual election')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Start voting' })).toBeEnabled();
});

test('pasting the mailed link enters its code', async () => {
	const { credential, services } = await setUpVoter();
	await services.clipboard.setText(`https://vote.example.org/c#${credential}`);
	navigateTo('CredentialEntry');
	await pressButton('Paste');
	expect(await screen.findByDisplayValue(formatCode(credential))).toBeOnTheScreen();
});

test('an unknown code is refused beside the field and kept', async () => {
	await setUpVoter();
	navigateTo('CredentialEntry', { code: 'AAAABBBBCCCC' });
	expect(await screen.findByText(/We do not recognise this code/)).toBeOnTheScreen();
	expect(screen.getByDisplayValue('AAAA-BBBB-CCCC')).toBeOnTheScreen();
});

test.each([
	{ state: 'published', expected: 'Voting has not opened yet' },
	{ state: 'closed', expected: 'Voting has closed' },
	{ state: 'cancelled', expected: 'You cannot vote in this election' },
] as const)('a $state election cannot be started and says why', async ({ state, expected }) => {
	const { credential, box } = await setUpVoter({ opensAt: '2099-03-01T08:00:00Z' });
	box.state = state;
	navigateTo('CredentialEntry', { code: credential });
	expect(await screen.findByText(expected)).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Start voting' })).toBeDisabled();
});

test('a configuration that differs from its seal is never displayed', async () => {
	const { credential, election } = await setUpVoter();
	election.configurationJson = election.configurationJson.replace(
		'Annual election',
		'Forged election',
	);
	navigateTo('CredentialEntry', { code: credential });
	expect(await screen.findByText('This ballot failed its check')).toBeOnTheScreen();
	expect(screen.queryByText('Forged election')).toBeNull();
	expect(screen.getByRole('button', { name: 'Start voting' })).toBeDisabled();
});

test('a failed lookup can be retried', async () => {
	const { credential, standIn } = await setUpVoter();
	const { lookUpCredential } = standIn.routes;
	standIn.routes.lookUpCredential = () => Promise.reject(new Error('Server failure'));
	navigateTo('CredentialEntry', { code: credential });
	await screen.findByRole('button', { name: 'Retry' });
	standIn.routes.lookUpCredential = lookUpCredential;
	await pressButton('Retry');
	expect(await screen.findByText('Annual election')).toBeOnTheScreen();
});

test('an extension is shown with its reason and moves the close time', async () => {
	const { credential, box } = await setUpVoter();
	box.closesAt = '2099-03-10T18:00:00Z';
	box.amendments.push({
		kind: 'extension',
		reason: 'Postal strike',
		amendedAt: '2099-03-02T10:00:00Z',
		closesAt: box.closesAt,
		officeId: null,
		optionId: null,
	});
	navigateTo('CredentialEntry', { code: credential });
	expect(await screen.findByText(/Postal strike/)).toBeOnTheScreen();
	expect(screen.getByText('Closes Tue 10 March, 19:00 Paris time')).toBeOnTheScreen();
});
