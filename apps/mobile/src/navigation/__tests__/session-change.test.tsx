import { sessionRejected } from '@tallyseal/api';
import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { act, screen } from '@testing-library/react-native';
import { signInTestDevice } from '../../screens/account/__tests__/sign-in-test-device';
import { startSession } from '../../screens/account/session-thunks';
import {
	castReviewedBallot,
	countVotes,
	reviewVoteFor,
	setUpVoter,
} from '../../screens/voting/__tests__/voter-fixture';
import { createTestDevice, navigateTo, renderApp } from '../../testing';
import { navigationRef } from '../navigation-ref';

const SESSION_REJECTED = sessionRejected({ code: 'not_authenticated', message: '', params: {} });

function listOpenRouteNames() {
	return navigationRef.getRootState()?.routes.map(({ name }) => name);
}

test('a ballot keeps its choices and can be cast after the session expires', async () => {
	const { standIn, store, box, credential } = await setUpVoter();
	const { client, sessionToken: token } = await createOrganiser(standIn);
	const account = await client.getAccount();
	await act(() => store.dispatch(startSession({ token, account })));
	await reviewVoteFor(credential, 'Ann Lee');

	act(() => void store.dispatch(SESSION_REJECTED));

	expect(listOpenRouteNames()).toEqual(['Welcome', 'SignIn', 'CredentialEntry', 'Ballot']);
	await castReviewedBallot();
	expect(await countVotes(box)).toEqual({ 'Ann Lee': 1 });
});

test("the account's screens close when the session expires", async () => {
	const device = await createTestDevice();
	await signInTestDevice(device);
	const { store } = await renderApp(device.services);
	navigateTo('Account');
	navigateTo('Team');

	act(() => void store.dispatch(SESSION_REJECTED));

	await screen.findByText('Your session has ended');
	expect(listOpenRouteNames()).toEqual(['Welcome', 'SignIn']);
});
