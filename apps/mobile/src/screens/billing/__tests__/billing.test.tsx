import { addOffer } from '@tallyseal/dev/api-stand-in/routes/billing';
import { fireEvent, screen } from '@testing-library/react-native';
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

test('an accepted offer becomes the plan', async () => {
	await openBilling();

	fireEvent.press(await screen.findByText('Accept offer'));
	await screen.findByText('Accept this offer?');
	fireEvent.press(screen.getAllByText('Accept offer').at(-1));

	expect(await screen.findByText('Active')).toBeOnTheScreen();
});
