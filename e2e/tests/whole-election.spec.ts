import { closeVotingNow } from '@tallyseal/dev/scenarios/closing';
import { toLocalTime } from '@tallyseal/dev/scenarios/elections';
import { createUniqueAddress, waitForLink } from '@tallyseal/dev/scenarios/inbox';
import { waitForCode } from '@tallyseal/dev/scenarios/registration';
import { signUpInApp } from '../support/accounts';
import { addOffice, pickTime, publishInApp } from '../support/elections';
import { expect, openInApp, test } from '../support/fixtures';
import { getButton, getField, getRow, getText } from '../support/locators';
import { approveAllInApp, registerInApp } from '../support/registration';
import { expectFullyVerified } from '../support/results';
import { voteInApp } from '../support/voting';

const DAY_MS = 86_400_000;
const CHOICES = ['Ann Lee', 'Bob Ray', 'Ann Lee'];

function formatPickerTime(instant: number): string {
	return toLocalTime(instant, 'Europe/London').replace(/:\d\d$/, '');
}

test('an election runs through the screens, from sign-up to a verified result', async ({
	page,
	openDevice,
	stack,
}) => {
	test.slow();
	const voters = await Promise.all(
		CHOICES.map(async (choice) => ({
			choice,
			email: createUniqueAddress('voter'),
			phone: await openDevice(),
		})),
	);

	await test.step('the organiser signs up', async () => {
		const email = createUniqueAddress('organiser');
		await signUpInApp(page, email);
		await openInApp(page, await waitForLink(stack, email, '/l/verify-email'));
		await getButton(page, 'Confirm my address').click();
	});

	const electionId = await test.step('the organiser publishes and shares the link', async () => {
		await getButton(page, 'New election').click();
		await getField(page, 'Title').fill('Garden Committee');
		await pickTime(page, 'Opens', formatPickerTime(Date.now()));
		await pickTime(page, 'Closes', formatPickerTime(Date.now() + DAY_MS));
		await addOffice(page, 'Chair', 1, ['Ann Lee', 'Bob Ray']);
		await publishInApp(page);
		await getButton(page, /registration link/i).click();
		const link = await getText(page, /\/r\/[\w-]+$/).innerText();
		await getButton(page, /^(Back|Close)$/).click();
		return link.slice(link.lastIndexOf('/') + 1);
	});

	await test.step('the voters register and are approved', async () => {
		for (const [index, { phone, email }] of voters.entries()) {
			await registerInApp(phone, electionId, {
				'Full name': `Voter ${index}`,
				'Email address': email,
			});
			await expect(getText(phone, 'awaiting approval').first()).toBeVisible();
		}
		await getButton(page, /^Registrations(?! to review)/).click();
		await expect(getText(page, 'Voter 2')).toBeVisible();
		await approveAllInApp(page);
		await getButton(page, 'Back').click();
	});

	await test.step('the voters vote', async () => {
		for (const { phone, email, choice } of voters) {
			await voteInApp(phone, await waitForCode(stack, email), { Chair: [choice] });
		}
	});

	// The one step outside the screens: it stands in for a day of waiting.
	await closeVotingNow(stack.databaseUrl, electionId);

	await test.step('the organiser reads and checks the result', async () => {
		await getButton(page, 'See the results').click();
		await expect(page.getByLabel('Ann Lee, 2 votes, Elected')).toBeVisible();
		await expect(page.getByLabel('Bob Ray, 1 vote', { exact: true })).toBeVisible();
		await getButton(page, 'Check this result yourself').click();
		await expectFullyVerified(page);
	});

	await test.step('a voter checks it from the result mail and finds their ballot', async () => {
		const { phone, email } = voters[0]!;
		await openInApp(phone, await waitForLink(stack, email, '/e/'));
		await expectFullyVerified(phone);
		await expect(getText(phone, 'Your ballot was counted.')).toBeVisible();
		await getRow(phone, 'Recounted totals').click();
		await expect(phone.getByLabel('Ann Lee, 2 votes, Elected')).toBeVisible();
	});
});
