import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { buildMotion, buildOffice } from '@tallyseal/dev/scenarios/elections';
import { createElectionWithVoters } from '@tallyseal/dev/scenarios/voter-election';
import type { Page } from '@playwright/test';
import { signIn } from '../support/accounts';
import { openInApp, test } from '../support/fixtures';
import { getButton, getText } from '../support/locators';
import { captureScreen } from '../support/screenshot';
import { castReviewedBallot, getBallotOption, goToNextPage } from '../support/voting';

async function doubleFontScale(page: Page): Promise<void> {
	await page.goto('/');
	await page.evaluate(() => localStorage.setItem('preview:fontScale', '2'));
}

test('a confirmation dialog', async ({ page, stack }) => {
	await signIn(page, stack, await createOrganiser(stack));
	await getText(page, 'Create your first election').waitFor();
	await getButton(page, 'Account').click();
	await getButton(page, 'Change name').click();
	await page.getByRole('textbox').fill('Fiona Gale');
	await captureScreen(page, 'shared/discard-changes', {
		open: (t) => getButton(page, t('common:actions.back')).click(),
		close: (t) => getButton(page, t('common:discard.cancel')).click(),
	});
});

test('the voter’s path with 200% text', async ({ page, stack }) => {
	const { voter } = await createElectionWithVoters(stack, {
		title: 'Annual Election 2027',
		allowWriteIns: true,
		offices: [
			buildOffice('Repairs Committee', 2, [
				{ name: 'Miriam Adeyemi', statement: 'I will listen.' },
				'Callum Reid',
				'Ewa Sobczak',
			]),
			buildMotion('Allow pets', 'A member may keep one cat or one dog.'),
		],
	});
	await doubleFontScale(page);
	await page.goto('/');
	await getButton(page, 'I have voting credentials').waitFor();
	await captureScreen(page, 'shared/large-text-welcome');
	await openInApp(page, `/c#${voter.code}`);
	await getText(page, 'We found your election').waitFor();
	await captureScreen(page, 'shared/large-text-code');
	await captureScreen(page, 'shared/large-text-countdown', {
		open: (t) => getText(page, t('common:countdown.hours', { count: 23 })).scrollIntoViewIfNeeded(),
	});
	await getButton(page, 'Start voting').click();
	await getBallotOption(page, 'Miriam Adeyemi').click();
	await captureScreen(page, 'shared/large-text-office');
	await goToNextPage(page);
	await getBallotOption(page, 'Yes').click();
	await captureScreen(page, 'shared/large-text-motion');
	await goToNextPage(page);
	await captureScreen(page, 'shared/large-text-review');
	await castReviewedBallot(page);
	await captureScreen(page, 'shared/large-text-receipt');
});

test('the console with 200% text', async ({ page, stack }) => {
	await doubleFontScale(page);
	await signIn(page, stack, await createOrganiser(stack));
	await getText(page, 'Create your first election').waitFor();
	await captureScreen(page, 'shared/large-text-elections');
	await page.getByRole('tab', { name: 'Billing' }).click();
	await captureScreen(page, 'shared/large-text-billing');
	await getButton(page, 'Account').click();
	await captureScreen(page, 'shared/large-text-account');
});
