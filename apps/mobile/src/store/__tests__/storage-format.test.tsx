import { getAccountsState } from '@tallyseal/dev/api-stand-in/routes/accounts';
import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { screen } from '@testing-library/react-native';
import { storeTestSession } from '../../screens/account/__tests__/sign-in-test-device';
import { createTestDevice, renderApp } from '../../testing';
import storedSlices from './storage-format-1.json';

/** Creates a device with the persisted state of release 0.1.0, which lacks the later slices. */
async function createReleasedDevice() {
	const device = await createTestDevice();
	// redux-persist serialises each slice separately.
	const entries = Object.entries(storedSlices).map(([key, slice]) => [key, JSON.stringify(slice)]);
	const storedText = JSON.stringify(Object.fromEntries(entries));
	await device.services.storage.setItem('persist:tallyseal', storedText);
	return device;
}

test('storage format 1 opens whole', async () => {
	const { services } = await createReleasedDevice();

	const { store } = await renderApp(services);

	expect(store.getState()).toMatchObject(storedSlices);
});

test('an unsynced draft in storage format 1 is retained after removal from the team', async () => {
	const { standIn, services } = await createReleasedDevice();
	const organiser = await createOrganiser(standIn);
	const { details } = getAccountsState(standIn).accounts[0]!;
	details.id = Object.keys(storedSlices.drafts)[0]!;
	await storeTestSession(services, organiser);
	Object.assign(details, { organisation: null, role: null });

	await renderApp(services);

	await screen.findByText('Unsent drafts');
	expect(screen.getByText('Stored by 0.1.0')).toBeOnTheScreen();
});
