import { closeVotingNow } from '@tallyseal/dev/scenarios/closing';
import { createElectionWithVoters } from '@tallyseal/dev/scenarios/voter-election';
import { castVotes } from '@tallyseal/dev/scenarios/voting';
import { signIn } from '../support/accounts';
import { captureConfirmation } from '../support/dialogs';
import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { captureScreen } from '../support/screenshot';
import { openWriteInQueue } from '../support/write-ins';

const LONG_NAME = 'Maria Magdalena Brzęczyszczykiewicz-Żółć';

test('write-in moderation', async ({ page, stack }) => {
	const { organiser, election, voter, secondVoter } = await createElectionWithVoters(stack, {
		allowWriteIns: true,
	});
	await castVotes(stack, voter.code, { Chair: [LONG_NAME] });
	await castVotes(stack, secondVoter.code, { Chair: ['Mickey Mouse'] });
	await signIn(page, stack, organiser);
	await openWriteInQueue(page, election.draft.title);
	await expect(getButton(page, `Approve ${LONG_NAME}`)).toBeVisible();
	await captureScreen(page, 'write-ins-queue');

	await page.getByRole('tab', { name: 'Approved' }).click();
	await expect(page.getByText('No approved names')).toBeVisible();
	await captureScreen(page, 'write-ins-empty');

	await page.getByRole('tab', { name: 'Waiting' }).click();
	await captureConfirmation(page, 'write-ins-approve', (t) =>
		getButton(page, t('writeIns:approve.actionFor', { name: LONG_NAME })),
	);
	await getButton(page, 'Reject Mickey Mouse').click();
	await captureScreen(page, 'write-ins-reject', {
		open: (t) => getButton(page, t('writeIns:reject.confirm')).click(),
	});

	await getField(page, 'Reason').fill('Not a member of the co-operative');
	await getButton(page, 'Reject name').click();
	await page.getByRole('tab', { name: 'Rejected' }).click();
	await expect(page.getByText('Not a member of the co-operative')).toBeVisible();
	await captureScreen(page, 'write-ins-rejected');

	await closeVotingNow(stack.databaseUrl, election.id);
	await page.getByRole('tab', { name: 'Waiting' }).click();
	await page.getByText(/only be reviewed while voting is open/).waitFor();
	await captureScreen(page, 'write-ins-closed');
});
