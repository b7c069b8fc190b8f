import { proposeWriteIn } from '@tallyseal/dev/api-stand-in/routes/voting';
import { createTestMotion, createTestOffice } from '@tallyseal/protocol/testing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
	castReviewedBallot,
	countVotes,
	openBallot,
	pressButton,
	setUpVoter,
} from './voter-fixture';

const WRITE_IN_LABEL = 'Or write in someone else';

const createCommittee = () => createTestOffice('Committee', 2, ['Ann Lee', 'Bob Ray', 'Cy Dunn']);

test('a third candidate is not selected in a two-seat office', async () => {
	const { credential } = await setUpVoter({ offices: [createCommittee()] });
	await openBallot(credential);
	['Ann Lee', 'Bob Ray', 'Cy Dunn'].forEach((name) =>
		fireEvent.press(screen.getByRole('checkbox', { name })),
	);
	expect(screen.getByRole('checkbox', { name: 'Cy Dunn' })).not.toBeChecked();
	expect(screen.getByText(/You have chosen 2/)).toBeOnTheScreen();
});

test('reading a statement does not select the candidate', async () => {
	const office = createCommittee();
	office.candidates[0]!.statement = 'I will fix the roof.';
	const { credential } = await setUpVoter({ offices: [office] });
	await openBallot(credential);
	await pressButton('Read statement: Ann Lee');
	expect(screen.getByText('I will fix the roof.')).toBeOnTheScreen();
	expect(screen.getByRole('checkbox', { name: 'Ann Lee' })).not.toBeChecked();
});

test('a blank ballot can be cast', async () => {
	const { credential, box } = await setUpVoter();
	await openBallot(credential);
	await pressButton('Review ballot');
	await castReviewedBallot();
	expect(box.ballots).toHaveLength(1);
	expect(await countVotes(box)).toEqual({});
});

test('the answer to a motion is cast', async () => {
	const { credential, box } = await setUpVoter({ offices: [createTestMotion('Rule change')] });
	await openBallot(credential);
	fireEvent.press(screen.getByRole('radio', { name: 'No' }));
	await pressButton('Review ballot');
	await castReviewedBallot();
	expect(await countVotes(box)).toEqual({ no: 1 });
});

test('a withdrawn candidate is marked and cannot be selected', async () => {
	const office = createCommittee();
	const { credential, box } = await setUpVoter({ offices: [office] });
	box.amendments.push({
		kind: 'withdrawal',
		reason: 'Moved away',
		amendedAt: '2026-03-02T10:00:00Z',
		closesAt: null,
		officeId: office.id,
		optionId: office.candidates[0]!.id,
	});
	await openBallot(credential);
	fireEvent.press(screen.getByRole('checkbox', { name: 'Ann Lee, withdrawn', disabled: true }));
	expect(screen.getByText('0 of 2 selected')).toBeOnTheScreen();
});

test('the photos of later offices are requested on the first page, each with its sealed hash', async () => {
	const laterOffice = createCommittee();
	laterOffice.candidates.forEach(
		(candidate, index) => (candidate.photoHash = String(index).repeat(64)),
	);
	const { credential, services } = await setUpVoter({
		offices: [createTestOffice('Chair', 1, ['Di Fox']), laterOffice],
	});
	await openBallot(credential);
	await waitFor(() =>
		expect(services.files.downloadFile.mock.calls.map(([{ sha256 }]) => sha256)).toEqual(
			laterOffice.candidates.map(({ photoHash }) => photoHash),
		),
	);
});

describe('an office of 100 candidates', () => {
	beforeEach(async () => {
		const names = Array.from({ length: 99 }, (_, index) => `Candidate ${index}`);
		const office = createTestOffice('Council', 3, [...names, 'Zoë Müller']);
		const { credential } = await setUpVoter({ offices: [office] });
		await openBallot(credential);
	});

	test('renders only its first rows', () => {
		expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
	});

	test('a search shows only the matching candidate', () => {
		fireEvent.changeText(screen.getByLabelText('Search by name'), 'muller');
		expect(screen.getByRole('checkbox')).toHaveAccessibleName('Zoë Müller');
	});

	test('a candidate whom the search hides stays selected', async () => {
		fireEvent.press(screen.getByRole('checkbox', { name: 'Candidate 0' }));
		fireEvent.changeText(screen.getByLabelText('Search by name'), 'muller');
		await pressButton('Review ballot');
		expect(await screen.findByText('Candidate 0')).toBeOnTheScreen();
	});
});

test('the ballot is hidden in the app switcher until the receipt', async () => {
	const { credential, services } = await setUpVoter();
	await openBallot(credential);
	expect(services.screenPrivacy.isHidden()).toBe(true);
	await pressButton('Review ballot');
	await castReviewedBallot();
	expect(services.screenPrivacy.isHidden()).toBe(false);
});

describe('write-ins', () => {
	test('selecting a candidate and writing in her name gives her one vote', async () => {
		const { credential, box } = await setUpVoter({
			allowWriteIns: true,
			offices: [createCommittee()],
		});
		await openBallot(credential);
		fireEvent.press(screen.getByRole('checkbox', { name: 'Ann Lee' }));
		fireEvent.changeText(screen.getByLabelText(WRITE_IN_LABEL), ' ANN  LEE ');
		expect(screen.getByText('1 of 2 selected')).toBeOnTheScreen();
		await pressButton('Review ballot');
		await castReviewedBallot();
		expect(await countVotes(box)).toEqual({ 'Ann Lee': 1 });
		expect(box.writeIns).toEqual([]);
	});

	test('the review warns that a new name is sent unencrypted', async () => {
		const { credential } = await setUpVoter({ allowWriteIns: true });
		await openBallot(credential);
		fireEvent.changeText(screen.getByLabelText(WRITE_IN_LABEL), 'Owen Pritchard');
		await pressButton('Review ballot');
		expect(
			await screen.findByText(/sent unencrypted.*Anyone who sees your receipt/),
		).toBeOnTheScreen();
	});

	test.each(['pending', 'rejected'] as const)(
		'a %s name is not sent, and counts as Other write-in',
		async (status) => {
			const office = createCommittee();
			const { credential, box } = await setUpVoter({ allowWriteIns: true, offices: [office] });
			proposeWriteIn(box, { officeId: office.id, name: 'Owen Pritchard' }, status);
			await openBallot(credential);
			fireEvent.changeText(screen.getByLabelText(WRITE_IN_LABEL), 'owen pritchard');
			await pressButton('Review ballot');
			expect(await screen.findByText(/counts as “Other write-in”/)).toBeOnTheScreen();
			await castReviewedBallot();
			expect(box.ballots[0]?.ballot.writeIns).toEqual([]);
			expect(await countVotes(box)).toEqual({ other: 1 });
		},
	);

	test('a name beyond the seat count blocks the next page', async () => {
		const { credential } = await setUpVoter({ allowWriteIns: true, offices: [createCommittee()] });
		await openBallot(credential);
		['Ann Lee', 'Bob Ray'].forEach((name) =>
			fireEvent.press(screen.getByRole('checkbox', { name })),
		);
		fireEvent.changeText(screen.getByLabelText(WRITE_IN_LABEL), 'Owen Pritchard');
		expect(screen.getByText(/one more than the seats allow/)).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Review ballot' })).toBeDisabled();
	});

	test('an election without write-ins has no field', async () => {
		const { credential } = await setUpVoter();
		await openBallot(credential);
		expect(screen.queryByLabelText(WRITE_IN_LABEL)).toBeNull();
	});
});
