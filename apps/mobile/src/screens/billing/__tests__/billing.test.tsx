import { StandInError } from '@tallyseal/dev/api-stand-in/route';
import { addOffer } from '@tallyseal/dev/api-stand-in/routes/billing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { languageSelected } from '../../../store/language-slice';
import { createTestDevice, navigateTo, renderApp } from '../../../testing';
import { signInTestDevice } from '../../account/__tests__/sign-in-test-device';

async function openBilling(offerOverrides = {}) {
	const device = await createTestDevice();
	const offer = addOffer(device.standIn, offerOverrides);
	await signInTestDevice(device);
	await renderApp(device.services);
	navigateTo('Console', { screen: 'Billing' });
	return offer;
}

test('an amount shows every digit', async () => {
	await openBilling({ amount: '99999999999.995', currency: 'KWD' });

	expect(await screen.findByText('KWD 99,999,999,999.995')).toBeOnTheScreen();
});

test('an offer stays pending until the decision is confirmed', async () => {
	const offer = await openBilling();

	fireEvent.press(await screen.findByText('Accept offer'));
	fireEvent.press(await screen.findByText('Cancel'));

	await screen.findByText('Waiting for you');
	expect(offer.status).toBe('pending');
});

test('a plan that failed to load can be retried', async () => {
	const device = await createTestDevice();
	const { getPlan } = device.standIn.routes;
	device.standIn.routes.getPlan = () =>
		Promise.reject(new StandInError(503, 'service_unavailable'));
	await signInTestDevice(device);
	await renderApp(device.services);
	navigateTo('Console', { screen: 'Billing' });
	await screen.findByText(/^No offers yet/);
	const retryButton = await screen.findByRole('button', { name: 'Retry' });
	device.standIn.routes.getPlan = getPlan;

	fireEvent.press(retryButton);

	expect(await screen.findByText('No plan yet')).toBeOnTheScreen();
});

test('an accepted offer becomes the plan', async () => {
	await openBilling();

	fireEvent.press(await screen.findByText('Accept offer'));
	await screen.findByText('Accept this offer?');
	fireEvent.press(screen.getAllByText('Accept offer').at(-1));

	expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('the title of an open invoice follows a change of language', async () => {
	const device = await createTestDevice();
	addOffer(device.standIn);
	await signInTestDevice(device);
	const { store } = await renderApp(device.services);
	navigateTo('Console', { screen: 'Billing' });
	fireEvent.press(await screen.findByText('Invoice'));
	await screen.findByRole('heading', { name: 'Invoice' });

	act(() => void store.dispatch(languageSelected('de')));

	expect(await screen.findByRole('heading', { name: 'Rechnung' })).toBeOnTheScreen();
});
