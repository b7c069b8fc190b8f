import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { closeVotingNow, waitForResults } from '@tallyseal/dev/scenarios/closing';
import { buildOffice, createElection } from '@tallyseal/dev/scenarios/elections';
import { createVoter } from '@tallyseal/dev/scenarios/registration';
import { castVotes } from '@tallyseal/dev/scenarios/voting';
import { queryDatabase } from '@tallyseal/dev/stack/database';
import { signIn } from '../support/accounts';
import { expect, openInApp, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';

test('a certificate still verifies after its organisation is deleted', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const { id: electionId } = await createElection(organiser.client, {
		offices: [buildOffice('Chair', 1, ['Ann Lee', 'Bob Ray'])],
	});
	const voter = await createVoter(stack, organiser.client, electionId);
	await castVotes(stack, voter.code, { Chair: ['Ann Lee'] });
	await closeVotingNow(stack.databaseUrl, electionId);
	await waitForResults(stack, electionId);
	const [certificate] = (await organiser.client.listCertificates({ electionId })).items;

	await signIn(page, stack, organiser);
	await getButton(page, 'Account').click();
	await getButton(page, 'Delete account').click();
	await expect(page.getByText('because you are its last organiser')).toBeVisible();
	await getField(page, 'Password').fill(organiser.password);
	await getButton(page, 'Delete my account').click();
	await getButton(page, 'Delete for good').click();
	await expect(getButton(page, /^Sign up/)).toBeVisible();

	expect(
		await queryDatabase(stack.databaseUrl, 'SELECT 1 FROM registrant WHERE election_id = $1', [
			electionId,
		]),
	).toEqual([]);
	await openInApp(page, `/v/${certificate?.verifyCode}`);
	await expect(page.getByText('Fully verified')).toBeVisible();
	await expect(page.getByText('Ann Lee').first()).toBeVisible();
});
