import { addBallotBox, issueCredential } from '@tallyseal/dev/api-stand-in/routes/voting';
import type { StandInBallotBox } from '@tallyseal/dev/api-stand-in/routes/voting';
import type { Tally } from '@tallyseal/protocol';
import {
	buildTestRecord,
	createTestElection,
	createTestOffice,
	type TestElectionOptions,
} from '@tallyseal/protocol/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice, navigateTo, renderApp } from '../../../testing';

/** Renders the app for a voter of an open election, by default with one office. */
export async function setUpVoter(options: TestElectionOptions = {}) {
	const { standIn, services } = await createTestDevice();
	const election = await createTestElection({
		closesAt: '2099-03-08T18:00:00Z',
		offices: [createTestOffice('Chair', 1, ['Ann Lee', 'Bob Ray'])],
		...options,
	});
	const box = addBallotBox(standIn, election);
	const app = await renderApp(services);
	return { standIn, services, election, box, credential: issueCredential(box), ...app };
}

export async function pressButton(name: string | RegExp) {
	fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function openBallot(credential: string) {
	navigateTo('CredentialEntry', { code: credential });
	await pressButton('Start voting');
	await screen.findByRole('button', { name: 'Close the ballot' });
}

export async function reviewVoteFor(credential: string, name: string) {
	await openBallot(credential);
	fireEvent.press(screen.getByRole('radio', { name }));
	await pressButton('Review ballot');
}

export async function castReviewedBallot() {
	await pressButton('Cast ballot');
	await screen.findByText('Your ballot is cast');
}

/** Decrypts the cast ballots. Returns the non-zero totals by candidate name, or else by option id. */
export async function countVotes({ election, ballots }: StandInBallotBox) {
	const { header } = await buildTestRecord({ election, ballots });
	const { offices } = JSON.parse(header.result!.tallyJson) as Tally;
	const candidates = election.configuration.offices.flatMap((office) => office.candidates);
	return Object.fromEntries(
		offices
			.flatMap(({ totals }) => totals)
			.filter(({ votes }) => votes > 0)
			.map(({ optionId, votes }) => [
				candidates.find(({ id }) => id === optionId)?.name ?? optionId,
				votes,
			]),
	);
}
