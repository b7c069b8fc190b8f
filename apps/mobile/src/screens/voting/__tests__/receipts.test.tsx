import { StandInError } from '@tallyseal/dev/api-stand-in/route';
import type { StandIn } from '@tallyseal/dev/api-stand-in/server';
import {
	buildTestRecord,
	createTestElection,
	type RecordDocuments,
} from '@tallyseal/protocol/testing';
import { screen } from '@testing-library/react-native';

import { selectReceipts } from '../../../store/receipts-slice';
import { navigateTo } from '../../../testing';
import { castReviewedBallot, pressButton, reviewVoteFor, setUpVoter } from './voter-fixture';

function serveRecord(standIn: StandIn, { header, roll, ballots, proofs }: RecordDocuments) {
	Object.assign(standIn.routes, {
		getRecordHeader: () => header,
		getRollPage: () => roll[0],
		getBallotsPage: () => ballots[0],
		getProofsPage: () => proofs[0],
	});
}

async function setUpCastBallot() {
	const voter = await setUpVoter();
	await reviewVoteFor(voter.credential, 'Ann Lee');
	await castReviewedBallot();
	await pressButton('Done');
	return voter;
}

async function openReceipt() {
	navigateTo('Receipts');
	await pressButton(/Annual election/);
}

test('a ballot in the tallied record is reported as counted, in the list too', async () => {
	const { standIn, box } = await setUpCastBallot();
	serveRecord(standIn, await buildTestRecord({ election: box.election, ballots: box.ballots }));
	await openReceipt();
	expect(await screen.findByText('Your ballot was counted')).toBeOnTheScreen();
	await pressButton('Back');
	expect(await screen.findByText('Counted')).toBeOnTheScreen();
});

test('a ballot in a record that is not yet decrypted is not reported as counted', async () => {
	const { standIn, box } = await setUpCastBallot();
	serveRecord(
		standIn,
		await buildTestRecord({ election: box.election, ballots: box.ballots, state: 'closed' }),
	);
	await openReceipt();
	expect(await screen.findByText('Your ballot is in the record')).toBeOnTheScreen();
});

test('a valid record without the ballot reports it as missing', async () => {
	const { standIn, election } = await setUpCastBallot();
	serveRecord(standIn, await buildTestRecord({ election, votes: [[['Bob Ray']]] }));
	await openReceipt();
	expect(await screen.findByText('Your ballot is missing')).toBeOnTheScreen();
});

test('a record rewritten under another configuration is a mismatch', async () => {
	const { standIn, election } = await setUpCastBallot();
	const rewritten = await createTestElection({ electionId: election.configuration.electionId });
	serveRecord(standIn, await buildTestRecord({ election: rewritten, votes: [[['Ann Lee']]] }));
	await openReceipt();
	expect(await screen.findByText('Mismatch')).toBeOnTheScreen();
});

test('before the close the receipt says that it is not counted yet', async () => {
	const { standIn } = await setUpCastBallot();
	standIn.routes.getRecordHeader = () =>
		Promise.reject(new StandInError(409, 'record_not_published'));
	await openReceipt();
	expect(await screen.findByText('Not counted yet')).toBeOnTheScreen();
});

test('a server failure is neither counted nor a mismatch', async () => {
	const { standIn } = await setUpCastBallot();
	standIn.routes.getRecordHeader = () => Promise.reject(new Error('Server failure'));
	await openReceipt();
	expect(await screen.findByText('Could not check')).toBeOnTheScreen();
});

test('a receipt is deleted after confirmation', async () => {
	const { store } = await setUpCastBallot();
	await openReceipt();
	await pressButton('Delete receipt');
	await pressButton(/^Delete$/);
	expect(await screen.findByText('No receipts yet')).toBeOnTheScreen();
	expect(selectReceipts(store.getState())).toEqual([]);
});
