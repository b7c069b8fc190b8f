import { createElectionWithVoters } from '@tallyseal/dev/scenarios/voter-election';
import { signIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { castReviewedBallot, getBallotOption, goToNextPage, openBallot } from '../support/voting';
import { openWriteInQueue } from '../support/write-ins';

test('acceptance check 10: a write-in is in the queue before approval and on the ballot after it', async ({
	page,
	openDevice,
	stack,
}) => {
	const { organiser, election, voter, secondVoter } = await createElectionWithVoters(stack, {
		allowWriteIns: true,
	});
	const voterPhone = await openDevice();
	await openBallot(voterPhone, voter.code);
	await voterPhone
		.getByRole('textbox', { name: 'Or write in someone else' })
		.fill('Owen Pritchard');
	await goToNextPage(voterPhone);
	await castReviewedBallot(voterPhone);

	await openBallot(voterPhone, secondVoter.code);
	await expect(getBallotOption(voterPhone, 'Ann Lee')).toBeVisible();
	await expect(voterPhone.getByText('Owen Pritchard')).toHaveCount(0);

	await signIn(page, stack, organiser);
	await openWriteInQueue(page, election.draft.title);
	await page.getByRole('button', { name: 'Approve Owen Pritchard' }).click();
	await page.getByRole('button', { name: 'Add to the ballot' }).click();
	await expect(page.getByText('No names are waiting')).toBeVisible();

	await openBallot(voterPhone, secondVoter.code);
	await getBallotOption(voterPhone, 'Owen Pritchard').click();
	await goToNextPage(voterPhone);
	await castReviewedBallot(voterPhone);
});
