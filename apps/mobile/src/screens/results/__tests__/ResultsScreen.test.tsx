import type { Role } from '@tallyseal/api';
import { addTestRecord } from '@tallyseal/dev/api-stand-in/routes/results';
import {
	buildTestRecord,
	createTestElection,
	createTestOffice,
	type TestRecord,
	type TestRecordOptions,
} from '@tallyseal/protocol/testing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDevice, navigateTo, renderApp } from '../../../testing';
import { signInTestDevice, storeTestSession } from '../../account/__tests__/sign-in-test-device';
import { createShareHolderDevice } from '../../board/__tests__/board-test-device';

/** Ann Lee is elected Chair, and Cat Moss and Dan Fox tie for Treasurer. */
async function buildRecord(options: TestRecordOptions = {}) {
	const offices = [
		createTestOffice('Chair', 1, ['Bob Ray', 'Ann Lee']),
		createTestOffice('Treasurer', 1, ['Cat Moss', 'Dan Fox']),
	];
	const votes = [
		[['Ann Lee'], ['Cat Moss']],
		[['Ann Lee'], ['Dan Fox']],
	];
	return buildTestRecord({ election: await createTestElection({ offices }), votes, ...options });
}

async function openResults(record: TestRecord, role: Role = 'organiser') {
	const device = await createTestDevice();
	const electionId = addTestRecord(device.standIn, record);
	await signInTestDevice(device, role);
	await renderApp(device.services);
	navigateTo('Results', { electionId });
	return { ...device, electionId };
}

async function pressButton(name: string | RegExp) {
	fireEvent.press(await screen.findByRole('button', { name }));
}

test('shows the turnout and the totals of the selected office', async () => {
	await openResults(await buildRecord());
	expect(await screen.findByLabelText('Ann Lee, 2 votes, Elected')).toBeOnTheScreen();
	expect(screen.getByText('50%')).toBeOnTheScreen();

	fireEvent.press(screen.getByRole('tab', { name: 'Treasurer' }));

	expect(screen.getByLabelText('Cat Moss, 1 vote, Tied')).toBeOnTheScreen();
});

test("a candidate's photo is downloaded against its sealed hash", async () => {
	const photoHash = 'ab'.repeat(32);
	const office = createTestOffice('Chair', 1, ['Ann Lee']);
	office.candidates[0]!.photoHash = photoHash;
	const election = await createTestElection({ offices: [office] });

	const { services } = await openResults(await buildRecord({ election, votes: [[['Ann Lee']]] }));

	await waitFor(() =>
		expect(services.files.downloadFile).toHaveBeenCalledWith(
			expect.objectContaining({ sha256: photoHash }),
		),
	);
});

test('a result that missed its quorum says so and is not called certified', async () => {
	const election = await createTestElection({ quorum: { kind: 'count', value: 2 } });

	await openResults(await buildRecord({ election, votes: [[['Ann Lee']]] }));

	expect(await screen.findByText(/The quorum was missed/)).toBeOnTheScreen();
	expect(screen.getByText('The count is sealed')).toBeOnTheScreen();
	expect(screen.queryByText('Certificates of Election')).toBeNull();
});

test('a long list of candidates shows its last rows on request', async () => {
	const names = [...'ABCDEFGHIJKL'].map((letter) => `Candidate ${letter}`);
	const election = await createTestElection({ offices: [createTestOffice('Chair', 1, names)] });
	await openResults(await buildRecord({ election, votes: [[['Candidate A']]] }));
	await screen.findByText('Candidate K');
	expect(screen.queryByText('Candidate L')).toBeNull();

	await pressButton('Show all candidates');

	expect(screen.getByText('Candidate L')).toBeOnTheScreen();
});

test('shares a link that carries the results hash', async () => {
	const record = await buildRecord();
	const { services, electionId } = await openResults(record);

	await pressButton('Share the result');

	expect(services.sharing.shareText).toHaveBeenCalledWith(
		expect.stringContaining(`/e/${electionId}#${record.header.result!.resultsHash}`),
	);
});

test('shows no totals while the board has not opened them', async () => {
	await openResults(await buildRecord({ state: 'closed' }));

	expect(await screen.findByText('No result yet')).toBeOnTheScreen();
	expect(screen.queryByText('Ann Lee')).toBeNull();
});

test("leads an organiser to the board's progress while the totals are closed", async () => {
	const { services, organiser, electionId, closeVoting } = await createShareHolderDevice();
	await closeVoting();
	await storeTestSession(services, organiser);
	await renderApp(services);
	navigateTo('Results', { electionId });

	await pressButton(/0 of 2 shares submitted/);

	expect(await screen.findByText('Helen Marsh')).toBeOnTheScreen();
});

test('an unreadable stored tally leads to a check that shows Mismatch', async () => {
	const record = await buildRecord();
	record.header.result!.tallyJson = '{"offices":';
	await openResults(record);
	expect(await screen.findByText('The stored result cannot be read')).toBeOnTheScreen();

	await pressButton('Check this result yourself');

	expect(await screen.findByRole('heading', { name: 'Mismatch' })).toBeOnTheScreen();
});

test('an observer can neither see who voted nor settle a tie', async () => {
	await openResults(await buildRecord(), 'observer');

	expect(await screen.findByText('Tie: Treasurer')).toBeOnTheScreen();
	expect(screen.queryByText('Settle the tie')).toBeNull();
	expect(screen.queryByText('Who voted')).toBeNull();
});

describe('settling a tie', () => {
	test('needs a candidate and a statement', async () => {
		await openResults(await buildRecord());
		await pressButton('Settle the tie');

		await pressButton('Record the outcome');

		expect(await screen.findByText('Choose 1 of the tied candidates.')).toBeOnTheScreen();
		expect(screen.getByText('Say how the tie was settled.')).toBeOnTheScreen();
	});

	test('adds a certificate to the list, after a confirmation', async () => {
		await openResults(await buildRecord());
		await pressButton('Certificates of Election');
		await pressButton('Settle the tie');
		fireEvent.press(await screen.findByRole('radio', { name: /Dan Fox/ }));
		fireEvent.changeText(screen.getByLabelText('How was it settled?'), 'By drawing lots.');

		await pressButton('Record the outcome');
		expect(await screen.findByText(/Elected: Dan Fox\./)).toBeOnTheScreen();
		await pressButton('Record');

		expect(await screen.findByLabelText(/certificate of Dan Fox, Treasurer/)).toBeOnTheScreen();
		await waitFor(() => expect(screen.queryByText('Tie: Treasurer')).not.toBeOnTheScreen());
	});
});
