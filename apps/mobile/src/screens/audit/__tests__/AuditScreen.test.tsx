import type { AuditEntryDetails } from '@tallyseal/api';
import { getAuditState } from '@tallyseal/dev/api-stand-in/routes/audit';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice, navigateTo, renderApp } from '../../../testing';
import { signInTestDevice } from '../../account/__tests__/sign-in-test-device';

function buildEntry(overrides: Partial<AuditEntryDetails>, index: number): AuditEntryDetails {
	return {
		seq: index + 1,
		action: 'invitation.sent',
		at: '2027-03-09T10:12:00Z',
		actorId: 'fiona',
		actorName: 'Fiona Gale',
		actorRole: 'organiser',
		electionTitle: null,
		details: {},
		payload: '{}',
		prevHash: 'a'.repeat(64),
		hash: 'a'.repeat(64),
		recomputedHash: 'a'.repeat(64),
		...overrides,
	};
}

async function renderChain(overrides: Partial<AuditEntryDetails>[]) {
	const device = await createTestDevice();
	const { entries } = getAuditState(device.standIn);
	entries.push(...overrides.map(buildEntry));
	await signInTestDevice(device);
	await renderApp(device.services);
	navigateTo('Console', { screen: 'Audit' });
	return entries;
}

async function verifyChain() {
	fireEvent.press(await screen.findByRole('button', { name: 'Verify chain' }));
}

test('actors without a name are described', async () => {
	await renderChain([
		{ actorName: null, actorRole: 'board' },
		{ actorName: null, actorRole: null },
		{ actorName: null, actorRole: null, actorId: null },
	]);

	for (const description of [/^Board member ·/, /^Former team member ·/, /^Tallyseal ·/]) {
		expect(await screen.findByText(description)).toBeOnTheScreen();
	}
});

test('an action that this version does not know is still listed', async () => {
	await renderChain([{ action: 'future.happened' }]);

	expect(await screen.findByText('Action that this app does not know')).toBeOnTheScreen();
});

test('the list moves to a broken entry far from the newest', async () => {
	await renderChain([
		{},
		{ recomputedHash: 'b'.repeat(64) },
		...Array.from({ length: 40 }, () => ({})),
	]);

	await verifyChain();

	expect(await screen.findByText('Recomputed')).toBeOnTheScreen();
	expect(screen.getByText('Show the latest entries')).toBeOnTheScreen();
});

test('a truncated tail stays reported when the chain is verified again', async () => {
	const entries = await renderChain([{}, {}, {}]);
	await verifyChain();
	await screen.findByText('Chain intact');
	entries.pop();
	await verifyChain();
	await screen.findByText('Chain broken at entry 3');

	await verifyChain();

	expect(await screen.findByText('Chain broken at entry 3')).toBeOnTheScreen();
});
