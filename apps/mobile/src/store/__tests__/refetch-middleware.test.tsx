import { api } from '@tallyseal/api';
import { act } from '@testing-library/react-native';
import { signInTestDevice } from '../../screens/account/__tests__/sign-in-test-device';
import { createTestDevice, renderApp } from '../../testing';

const profileRequest = { name: 'Ann', locale: 'en' as const };
const credentialLookup = { credential: '7KQM4XD9R2TW' };

test.each([
	{ name: 'updateAccount', request: { profileRequest }, expectedRefetchCount: 1 },
	{ name: 'lookUpCredential', request: { credentialLookup }, expectedRefetchCount: 0 },
] as const)(
	'$name refetches a mounted query $expectedRefetchCount times',
	async ({ name, request, expectedRefetchCount }) => {
		const device = await createTestDevice();
		await signInTestDevice(device);
		const { store } = await renderApp(device.services);
		const waitForQueries = () =>
			act(() => Promise.all(store.dispatch(api.util.getRunningQueriesThunk())));
		await waitForQueries();
		device.standIn.routes.lookUpCredential = jest.fn(() => ({}) as never);
		const getAccount = jest.spyOn(device.standIn.routes, 'getAccount');

		await act(() => store.dispatch(api.endpoints[name].initiate(request as never) as never));
		await waitForQueries();

		expect(getAccount).toHaveBeenCalledTimes(expectedRefetchCount);
	},
);
