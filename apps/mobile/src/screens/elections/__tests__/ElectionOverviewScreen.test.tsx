import type { ElectionOverview } from '@tallyseal/api';
import { createElection } from '@tallyseal/dev/scenarios/elections';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice, navigateTo, renderApp } from '../../../testing';
import { signInTestDevice } from '../../account/__tests__/sign-in-test-device';

/** Opens the overview of an election, with `overrides` in the server's reply. */
async function openOverview(overrides: Partial<ElectionOverview>) {
	const device = await createTestDevice();
	const { client } = await signInTestDevice(device);
	const { id: electionId } = await createElection(client);
	const overview = await client.getElectionOverview({ electionId });
	device.standIn.routes.getElectionOverview = () => ({ ...overview, ...overrides });
	await renderApp(device.services);
	navigateTo('ElectionOverview', { electionId });
	await screen.findByText('Drafted');
	return device;
}

test('the countdown follows the server’s clock, not the phone’s', async () => {
	await openOverview({ serverTime: '2090-01-01T00:00:00Z', closesAt: '2090-01-03T10:19:50Z' });

	for (const figure of ['02', '10', '19']) {
		expect(screen.getByText(figure)).toBeOnTheScreen();
	}
});

test.each([
	{ state: 'open', ballotCount: 30, expected: 'Quorum of 30 reached' },
	{ state: 'open', ballotCount: 29, expected: '1 more ballot needed for the quorum of 30' },
	{ state: 'certified', ballotCount: 28, expected: 'Quorum of 30 missed by 2 ballots' },
] as const)(
	'$ballotCount ballots in the state $state show "$expected"',
	async ({ expected, ...overrides }) => {
		await openOverview({ ...overrides, voterCount: 100, requiredBallotCount: 30 });

		expect(screen.getByText(expected)).toBeOnTheScreen();
	},
);

test('a result that missed the quorum offers no certificates', async () => {
	await openOverview({ state: 'certified', ballotCount: 28, requiredBallotCount: 30 });

	expect(screen.queryByText('Certificates')).toBeNull();
});

test.each([
	{ ballotCount: 30, expected: 'Certified' },
	{ ballotCount: 29, expected: 'Quorum missed' },
])(
	'the badge and the timeline say "$expected" for $ballotCount of 30 required ballots',
	async ({ ballotCount, expected }) => {
		await openOverview({ state: 'certified', ballotCount, requiredBallotCount: 30 });

		expect(screen.getAllByText(expected)).toHaveLength(2);
	},
);

test('rows show what waits for the organiser', async () => {
	await openOverview({
		allowWriteIns: true,
		pendingRegistrationCount: 3,
		pendingWriteInCount: 1,
		undeliveredCount: 2,
	});

	expect(screen.getByRole('button', { name: 'Registrations' })).toHaveTextContent(/3 waiting/);
	expect(screen.getByRole('button', { name: 'Write-ins' })).toHaveTextContent(/1 waiting/);
	expect(screen.getByRole('button', { name: 'Deliveries' })).toHaveTextContent(/2 bounced/);
});

test('the registration link is not offered while registration is off', async () => {
	await openOverview({ allowSelfRegistration: false });

	expect(screen.queryByText('Share registration link')).toBeNull();
});

test.each([
	{ state: 'open', expected: 1 },
	{ state: 'closed', expected: 0 },
] as const)(
	'the state $state offers $expected rows to withdraw a candidate',
	async ({ state, expected }) => {
		const { standIn } = await openOverview({ state });
		standIn.routes.getAmendments = () => ({
			amendments: [],
			standingCandidates: [{ officeId: '1', officeTitle: 'Chair', optionId: '2', name: 'Ann Lee' }],
		});

		fireEvent.press(screen.getByText('Amendments'));

		await screen.findByText('Cancel the election');
		expect(screen.queryAllByText('Withdraw a candidate')).toHaveLength(expected);
	},
);
