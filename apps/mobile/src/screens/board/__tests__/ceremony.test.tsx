import { StandInError } from '@tallyseal/dev/api-stand-in/route';
import { submitShare } from '@tallyseal/dev/scenarios/board';
import {
	buildTestRecord,
	createTestCancellation,
	createTestExtension,
	DOUBLE_VOTE,
	forgeBallot,
} from '@tallyseal/protocol/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { createShareHolderDevice, enterPassphrase } from './board-test-device';

type Device = Awaited<ReturnType<typeof createShareHolderDevice>>;

function refuseRequest(): never {
	throw new StandInError(503, 'service_unavailable');
}

async function expectRefusal(device: Device, expected: RegExp) {
	await device.openElection();

	expect(await screen.findByText(expected)).toBeOnTheScreen();
	expect(screen.queryByLabelText('Your passphrase')).toBeNull();
	expect(screen.getByRole('button', { name: 'Submit my share' })).toBeDisabled();
}

async function waitForRememberedState({ keyStore }: Device, state: object) {
	await waitFor(async () =>
		expect((await keyStore.readKeys()).keysByAttempt[1]).toMatchObject({ state }),
	);
}

test('the phone shows the ballot count, then submits a valid partial decryption', async () => {
	const device = await createShareHolderDevice();
	const { ballots } = await device.closeVoting();
	await device.openElection();
	await screen.findByText(`${ballots[0]?.ballots.length} ballots added up`);

	await enterPassphrase('Submit my share');

	expect(await screen.findAllByText('1 of 2 shares submitted')).not.toHaveLength(0);
	expect(device.board.members[0]?.factors).toHaveLength(3);
});

test('the k-th share leads to the results', async () => {
	const device = await createShareHolderDevice();
	await device.closeVoting();
	await submitShare(device.holders[1]!);
	await device.openElection();

	await enterPassphrase('Submit my share');

	expect(await screen.findByRole('button', { name: 'See the results' })).toBeOnTheScreen();
});

test('after a restart, the check skips the proofs that it has verified', async () => {
	const device = await createShareHolderDevice();
	await device.closeVoting({ ballotsPerPage: 1 });
	const { routes } = device.standIn;
	const getProofsPage = routes.getProofsPage!;
	routes.getProofsPage = (request, ...rest) =>
		Number(request.pageIndex) === 2 ? refuseRequest() : getProofsPage(request, ...rest);
	const { persistor } = await device.openElection();
	await screen.findByRole('button', { name: 'Retry' });
	await persistor.flush();
	const recordedRoute = jest.fn(getProofsPage);
	routes.getProofsPage = recordedRoute;

	await device.openElection();

	await screen.findByText('3 ballots added up');
	expect(recordedRoute.mock.calls.map(([{ pageIndex }]) => Number(pageIndex))).toEqual([2]);
});

describe('against a malicious server, the phone refuses', () => {
	test('substituted totals', async () => {
		const device = await createShareHolderDevice();
		const record = await device.closeVoting();
		const other = await buildTestRecord({
			election: device.election,
			state: 'closed',
			votes: [[['Ann Lee']]],
		});
		record.header.closing!.encryptedTotalsHash = other.header.closing!.encryptedTotalsHash;

		await expectRefusal(device, /Your phone found a fault/);
	});

	test('a ballot without a valid proof', async () => {
		const device = await createShareHolderDevice();
		await device.closeVoting({ ballots: [await forgeBallot(device.election, DOUBLE_VOTE)] });

		await expectRefusal(device, /Your phone found a fault/);
	});

	test('an early close', async () => {
		const device = await createShareHolderDevice({ closesAt: '2999-01-01T00:00:00Z' });
		await device.closeVoting();

		await expectRefusal(device, /voting has not closed yet/);
	});

	test('a second, different tally, even if the first upload failed', async () => {
		const device = await createShareHolderDevice();
		const { header } = await device.closeVoting();
		device.standIn.routes.submitBoardDecryption = refuseRequest;
		await device.openElection();
		await enterPassphrase('Submit my share');
		await waitForRememberedState(device, {
			encryptedTotalsHash: header.closing?.encryptedTotalsHash,
		});

		await device.closeVoting({ votes: [[['Ann Lee']]] });

		await expectRefusal(device, /already opened different totals/);
	});

	test('a record that omits an extension which the phone has seen', async () => {
		const device = await createShareHolderDevice();
		const extension = createTestExtension();
		device.setAmendments([extension]);
		await device.openElection();
		await waitForRememberedState(device, { closesAt: extension.closesAt });

		device.setAmendments([]);
		await device.closeVoting();

		await expectRefusal(device, /Voting was extended, but/);
	});

	test('an election whose cancellation the phone has seen', async () => {
		const device = await createShareHolderDevice();
		device.setAmendments([createTestCancellation()]);
		device.board.state = 'cancelled';
		await device.openElection();
		await waitForRememberedState(device, { isCancelled: true });

		device.setAmendments([]);
		await device.closeVoting();

		await expectRefusal(device, /This election was cancelled, so/);
	});
});
