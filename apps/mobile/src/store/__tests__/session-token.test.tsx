import { api } from '@tallyseal/api';
import { signInTestDevice } from '../../screens/account/__tests__/sign-in-test-device';
import { createTestDevice, renderApp } from '../../testing';

test("a signed-in organiser's credential lookup carries no session token", async () => {
	const device = await createTestDevice();
	await signInTestDevice(device);
	const { store } = await renderApp(device.services);
	const lookUpCredential = jest.fn();
	device.standIn.routes.lookUpCredential = lookUpCredential;

	await store.dispatch(
		api.endpoints.lookUpCredential.initiate({ credentialLookup: { credential: '7KQM4XD9R2TW' } }),
	);

	const [, , sessionToken] = lookUpCredential.mock.lastCall;
	expect(sessionToken).toBeNull();
});
