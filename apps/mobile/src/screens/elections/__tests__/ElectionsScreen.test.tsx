import { createElection } from '@tallyseal/dev/scenarios/elections';
import { screen } from '@testing-library/react-native';
import { createTestDevice, renderApp } from '../../../testing';
import { signInTestDevice } from '../../account/__tests__/sign-in-test-device';

test.each([
	{ ballotCount: 30, expected: 'Certified' },
	{ ballotCount: 29, expected: 'Quorum missed' },
])(
	'a final result with $ballotCount of 30 required ballots is listed under "$expected"',
	async ({ ballotCount, expected }) => {
		const device = await createTestDevice();
		const { client } = await signInTestDevice(device);
		const { id: electionId } = await createElection(client);
		const election = await client.getElectionOverview({ electionId });
		device.standIn.routes.listElections = () => ({
			items: [{ ...election, state: 'certified', ballotCount, requiredBallotCount: 30 }],
			nextCursor: null,
		});

		await renderApp(device.services);

		await screen.findByText(election.title);
		expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
	},
);
