import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import '../../screens/account/__tests__/fake-web-socket';
import { createTestDevice, navigateTo, renderApp } from '../../testing';
import { navigationRef } from '../navigation-ref';

function waitForRoute(expected) {
	return waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(expected));
}

test('the link that started the app opens its screen, with the fragment', async () => {
	jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('https://vote.example.org/c#7KQM');

	await renderApp((await createTestDevice()).services);

	await waitForRoute({ name: 'CredentialEntry', params: { code: '7KQM' } });
});

test('a link that arrives while the app runs opens its screen', async () => {
	await renderApp((await createTestDevice()).services);
	const [, onUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

	act(() => onUrl({ url: 'tallyseal://app/p/abc' }));

	await waitForRoute({ name: 'PollResponse', params: { slug: 'abc' } });
});

test('a link that needs a session opens after sign-in', async () => {
	const { standIn, services } = await createTestDevice();
	const { email, password } = await createOrganiser(standIn);
	jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('tallyseal://app/l/board/e-1');
	await renderApp(services);

	navigateTo('SignIn');
	fireEvent.changeText(await screen.findByLabelText('Email address'), email);
	fireEvent.changeText(screen.getByLabelText('Password'), password);
	fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

	await waitForRoute({ name: 'BoardElection', params: { electionId: 'e-1' } });
});
