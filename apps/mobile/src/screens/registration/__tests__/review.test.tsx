import { createVoter, registerVoter } from '@tallyseal/dev/scenarios/registration';
import { fireEvent, screen } from '@testing-library/react-native';

import { navigateTo } from '../../../testing';
import { pressButton } from '../../voting/__tests__/voter-fixture';
import { renderWithElection } from './election-fixture';

const HOUR_MS = 3_600_000;

async function openReview(names: string[]) {
	const context = await renderWithElection('organiser');
	for (const name of names) {
		await registerVoter(context.standIn, context.electionId, { name });
	}
	navigateTo('RegistrationReview', { electionId: context.electionId });
	await screen.findByText(names[0]!);
	return context;
}

async function openApprovedVoter(opensAt: number) {
	const context = await renderWithElection('organiser', { opensAt });
	await createVoter(context.standIn, context.client, context.electionId, { name: 'Ann Lee' });
	navigateTo('RegistrationReview', { electionId: context.electionId });
	fireEvent.press(await screen.findByText('Approved'));
	fireEvent.press(await screen.findByText('Ann Lee'));
	await screen.findByText('Approved voter');
	return context;
}

test.each([
	['Approve', { approvedCount: 1 }],
	['Reject', { rejectedCount: 1 }],
])('%s takes a registrant off the waiting list', async (decision, expectedCounts) => {
	const { client, electionId } = await openReview(['Ann Lee']);
	await pressButton(`${decision} Ann Lee`);
	await pressButton(new RegExp(`^${decision} and`));
	expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
	expect(await client.getRollSummary({ electionId })).toMatchObject(expectedCounts);
});

test('"Approve all" leaves someone who registers during the confirmation', async () => {
	const { standIn, electionId } = await openReview(['Ann Lee', 'Bob Ray']);
	await pressButton('Approve all 2');
	await registerVoter(standIn, electionId, { name: 'Cy Late' });
	await pressButton('Approve and send codes');
	expect(await screen.findByRole('button', { name: 'Approve Cy Late' })).toBeOnTheScreen();
});

test('"Approve all" says how many possible duplicates it left waiting', async () => {
	const { standIn } = await openReview(['Ann Lee', 'Bob Ray', 'Robert Ray']);
	standIn.routes.approveAllRegistrants = () => ({ count: 1, duplicateCount: 2 });
	await pressButton('Approve all 3');
	await pressButton('Approve and send codes');
	expect(
		await screen.findByText('Approved: 1. Still waiting as possible duplicates: 2'),
	).toBeOnTheScreen();
});

test('"Approve all" is not offered while a search hides registrants', async () => {
	await openReview(['Ann', 'Bob', 'Cy', 'Di', 'Ed', 'Flo']);
	await screen.findByRole('button', { name: 'Approve all 6' });
	fireEvent.changeText(screen.getByLabelText(/^Search by name/), 'Ann');
	expect(screen.queryByRole('button', { name: /^Approve all/ })).toBeNull();
});

test('a voter is removed with a reason before voting opens', async () => {
	const { client, electionId } = await openApprovedVoter(Date.now() + HOUR_MS);
	await pressButton('Remove from the voter list');
	fireEvent.press(await screen.findByRole('radio', { name: 'On the list twice' }));
	await pressButton('Remove voter');
	expect(await screen.findByText('No approved voters')).toBeOnTheScreen();
	expect(await client.getRollSummary({ electionId })).toMatchObject({ removedCount: 1 });
});

test('removal is not offered once voting is open', async () => {
	await openApprovedVoter(Date.now() - HOUR_MS);
	expect(screen.queryByText('Remove from the voter list')).toBeNull();
});

test('the registration link goes to the share sheet', async () => {
	const { services, electionId } = await renderWithElection('organiser');
	navigateTo('RegistrationShare', { electionId });
	await pressButton('Share link');
	expect(services.sharing.shareText).toHaveBeenCalledWith(
		expect.stringContaining(`/r/${electionId}`),
	);
});

test('turning registration off hides the link', async () => {
	const { electionId } = await renderWithElection('organiser');
	navigateTo('RegistrationShare', { electionId });
	fireEvent.press(await screen.findByRole('switch'));
	expect(await screen.findByText('Only people whom you add can vote.')).toBeOnTheScreen();
	expect(screen.queryByTestId('registration-link')).toBeNull();
});
