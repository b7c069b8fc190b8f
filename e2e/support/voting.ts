import type { Locator, Page } from '@playwright/test';
import type { Votes } from '@tallyseal/dev/scenarios/voting';
import { expect, openInApp } from './fixtures';

const MOTION_ANSWER_NAMES: Record<string, string> = { yes: 'Yes', no: 'No', abstain: 'Abstain' };

export function getBallotOption(page: Page, name: string): Locator {
	return page.getByRole('radio', { name }).or(page.getByRole('checkbox', { name }));
}

export async function openBallot(page: Page, credential: string): Promise<void> {
	await openInApp(page, `/c#${credential}`);
	await page.getByRole('button', { name: 'Start voting' }).click();
}

export async function goToNextPage(page: Page): Promise<void> {
	await page
		.getByRole('button', { name: /^(Next office|Next motion|Review ballot|Back to review)$/ })
		.click();
}

/** Goes from the first office to the review. `votes` lists every office, in ballot order, and no write-in. */
export async function fillBallot(page: Page, votes: Votes): Promise<void> {
	for (const [title, names] of Object.entries(votes)) {
		await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
		for (const name of names) {
			await getBallotOption(page, MOTION_ANSWER_NAMES[name] ?? name).click();
		}
		await goToNextPage(page);
	}
	await expect(page.getByRole('heading', { name: 'Check your ballot' })).toBeVisible();
}

/** Presses Cast on the review and returns the receipt hash that the app shows. */
export async function castReviewedBallot(page: Page): Promise<string> {
	await page.getByRole('button', { name: 'Cast ballot' }).click();
	await expect(page.getByRole('heading', { name: 'Your ballot is cast' })).toBeVisible();
	return (await page.getByTestId('receipt-hash').innerText()).replace(/\s/g, '');
}

/** Votes through the screens, from the mailed link to the receipt. */
export async function voteInApp(page: Page, credential: string, votes: Votes): Promise<string> {
	await openBallot(page, credential);
	await fillBallot(page, votes);
	return castReviewedBallot(page);
}
