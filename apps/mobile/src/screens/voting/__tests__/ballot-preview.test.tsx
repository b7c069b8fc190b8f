import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice, navigateTo, renderApp } from '../../../testing';
import { signInTestDevice } from '../../account/__tests__/sign-in-test-device';
import type { PreviewBallot } from '../ballot/BallotPreviewScreen';
import { pressButton } from './voter-fixture';

async function openPreview(offices: PreviewBallot['offices']) {
	const device = await createTestDevice();
	await signInTestDevice(device);
	await renderApp(device.services);
	navigateTo('BallotPreview', {
		title: 'Draft election',
		allowWriteIns: false,
		randomCandidateOrder: false,
		offices,
	});
}

test('a preview reaches the review and offers no way to cast', async () => {
	await openPreview([
		{
			id: 'office',
			title: 'Chair',
			seats: 1,
			motion: null,
			candidates: [{ id: 'candidate', name: 'Ann Lee', statement: '', photoUri: null }],
		},
	]);
	fireEvent.press(await screen.findByRole('radio', { name: 'Ann Lee' }));
	await pressButton('Review ballot');
	expect(await screen.findByRole('button', { name: 'Close preview' })).toBeOnTheScreen();
	expect(screen.getByText('Ann Lee')).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Cast ballot' })).toBeNull();
});

test('a draft without offices says what to add', async () => {
	await openPreview([]);
	expect(await screen.findByText('The ballot is empty')).toBeOnTheScreen();
});
