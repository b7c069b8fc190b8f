import type { StandIn } from '@tallyseal/dev/api-stand-in/server';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectReceipts } from '../../../store/receipts-slice';
import { navigateTo, renderApp } from '../../../testing';
import {
	castReviewedBallot,
	countVotes,
	openBallot,
	pressButton,
	reviewVoteFor,
	setUpVoter,
} from './voter-fixture';

const UNCONFIRMED_TEXT = /The server has not confirmed your ballot/;

/** Fails the cast, before or after storing the ballot. Returns the function that ends the outage. */
function simulateOutage(standIn: StandIn, { storesBallot = false, failsLookup = true }) {
	const workingRoutes = { ...standIn.routes };
	standIn.routes.castBallot = async (...handlerArguments) => {
		if (storesBallot) {
			await workingRoutes.castBallot!(...handlerArguments);
		}
		throw new Error('Reply lost');
	};
	if (failsLookup) {
		standIn.routes.lookUpReceipt = () => Promise.reject(new Error('Reply lost'));
	}
	return () => Object.assign(standIn.routes, workingRoutes);
}

function recordSentBallots(standIn: StandIn) {
	const sentBallots: string[] = [];
	const { castBallot } = standIn.routes;
	standIn.routes.castBallot = (request, ...rest) => {
		sentBallots.push(JSON.stringify(request.ballotSubmission.ballot));
		return castBallot!(request, ...rest);
	};
	return sentBallots;
}

async function failCast() {
	await pressButton('Cast ballot');
	await screen.findByText(UNCONFIRMED_TEXT);
}

async function changeVoteTo(name: string) {
	await pressButton('Change: Chair');
	fireEvent.press(await screen.findByRole('radio', { name }));
	await pressButton('Back to review');
}

test('the stored state holds the receipt and neither the credential nor the choice', async () => {
	const { credential, services, persistor, box, election } = await setUpVoter();
	await reviewVoteFor(credential, 'Ann Lee');
	await castReviewedBallot();
	await persistor.flush();
	const storedState = await services.storage.getItem('persist:tallyseal');
	const { receiptHash, ballot } = box.ballots[0]!;
	expect(storedState).toContain(receiptHash);
	for (const secret of [
		credential,
		'Ann Lee',
		election.configuration.offices[0]!.candidates[0]!.id,
		ballot.offices[0]!.ciphertexts,
	]) {
		expect(storedState).not.toContain(secret);
	}
});

test('offline, Cast is unavailable and reconnecting sends nothing by itself', async () => {
	const { credential, services, standIn } = await setUpVoter();
	const sentBallots = recordSentBallots(standIn);
	await reviewVoteFor(credential, 'Ann Lee');
	await screen.findByRole('button', { name: 'Cast ballot', disabled: false });
	act(() => services.connectivity.setOnline(false));
	expect(await screen.findByText('Reconnect to cast')).toBeOnTheScreen();
	fireEvent.press(screen.getByRole('button', { name: 'Cast ballot', disabled: true }));
	act(() => services.connectivity.setOnline(true));
	await castReviewedBallot();
	expect(sentBallots).toHaveLength(1);
});

test('a double tap on Review does not cast', async () => {
	const { credential } = await setUpVoter();
	await openBallot(credential);
	fireEvent.press(screen.getByRole('button', { name: 'Review ballot' }));
	expect(screen.getByRole('button', { name: 'Cast ballot' })).toBeDisabled();
});

test('a lost reply still leads to the receipt', async () => {
	const { credential, standIn, store, box } = await setUpVoter();
	simulateOutage(standIn, { storesBallot: true, failsLookup: false });
	await reviewVoteFor(credential, 'Ann Lee');
	await castReviewedBallot();
	expect(selectReceipts(store.getState())).toMatchObject([
		{ receiptHash: box.ballots[0]?.receiptHash },
	]);
});

test('an unconfirmed ballot gives no receipt', async () => {
	const { credential, standIn, store } = await setUpVoter();
	simulateOutage(standIn, {});
	await reviewVoteFor(credential, 'Ann Lee');
	await failCast();
	expect(selectReceipts(store.getState())).toEqual([]);
});

test('a retry sends identical bytes', async () => {
	const { credential, standIn } = await setUpVoter();
	const endOutage = simulateOutage(standIn, {});
	const firstAttempts = recordSentBallots(standIn);
	await reviewVoteFor(credential, 'Ann Lee');
	await failCast();
	endOutage();
	const secondAttempts = recordSentBallots(standIn);
	await castReviewedBallot();
	expect(secondAttempts).toEqual([firstAttempts[0]]);
});

test('an edit after a failed attempt casts the new choice with new randomness', async () => {
	const { credential, standIn, box } = await setUpVoter();
	const endOutage = simulateOutage(standIn, {});
	const firstAttempts = recordSentBallots(standIn);
	await reviewVoteFor(credential, 'Ann Lee');
	await failCast();
	endOutage();
	await changeVoteTo('Bob Ray');
	await castReviewedBallot();
	const firstPoint = box.ballots[0]!.ballot.offices[0]!.ciphertexts.slice(0, 130);
	expect(firstAttempts[0]).not.toContain(firstPoint);
	expect(await countVotes(box)).toEqual({ 'Bob Ray': 1 });
});

test('the voter is told when the attempt before an edit is the one that arrived', async () => {
	const { credential, standIn, box } = await setUpVoter();
	const endOutage = simulateOutage(standIn, { storesBallot: true });
	await reviewVoteFor(credential, 'Ann Lee');
	await failCast();
	endOutage();
	await changeVoteTo('Bob Ray');
	await castReviewedBallot();
	expect(screen.getByText('Your earlier attempt arrived')).toBeOnTheScreen();
	expect(await countVotes(box)).toEqual({ 'Ann Lee': 1 });
});

test('the receipt of an unconfirmed ballot is recovered after a restart', async () => {
	const { credential, standIn, services } = await setUpVoter();
	const endOutage = simulateOutage(standIn, { storesBallot: true });
	await reviewVoteFor(credential, 'Ann Lee');
	await failCast();
	screen.unmount();
	endOutage();
	await renderApp(services);
	navigateTo('Receipts');
	expect(await screen.findByText('Annual election')).toBeOnTheScreen();
});

test('a credential used elsewhere during the visit gets "already voted" and no receipt', async () => {
	const { credential, box, store } = await setUpVoter();
	await reviewVoteFor(credential, 'Ann Lee');
	box.hasVotedByCredential.set(credential, true);
	await pressButton('Cast ballot');
	expect(await screen.findByText(/already voted/)).toBeOnTheScreen();
	expect(selectReceipts(store.getState())).toEqual([]);
});
