import { createElectionWithVoters } from '@tallyseal/dev/scenarios/voter-election';
import { castVotes } from '@tallyseal/dev/scenarios/voting';
import { signIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshot';
import { openWriteInQueue } from '../support/write-ins';

test('write-in moderation', async ({ page, stack }) => {
	const { organiser, election, voter, secondVoter } = await createElectionWithVoters(stack, {
		allowWriteIns: true,
	});
	await castVotes(stack, voter.code, { Chair: ['Owen Pritchard'] });
	await castVotes(stack, secondVoter.code, { Chair: ['Mickey Mouse'] });
	await signIn(page, stack, organiser);
	await openWriteInQueue(page, election.draft.title);
	await expect(page.getByRole('button', { name: 'Approve Owen Pritchard' })).toBeVisible();
	await captureScreen(page, 'write-ins-queue');

	await page.getByRole('tab', { name: 'Approved' }).click();
	await expect(page.getByText('No approved names')).toBeVisible();
	await captureScreen(page, 'write-ins-empty');

	await page.getByRole('tab', { name: 'Waiting' }).click();
	await page.getByRole('button', { name: 'Reject Mickey Mouse' }).click();
	await page.getByRole('textbox', { name: 'Reason' }).fill('Not a member of the co-operative');
	await captureScreen(page, 'write-ins-reject');

	await page.getByRole('button', { name: 'Reject name' }).click();
	await page.getByRole('tab', { name: 'Rejected' }).click();
	await expect(page.getByText('Not a member of the co-operative')).toBeVisible();
	await captureScreen(page, 'write-ins-rejected');
});
