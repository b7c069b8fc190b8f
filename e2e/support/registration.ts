import type { Page } from '@playwright/test';
import { openInApp } from './fixtures';
import { getButton, getField } from './locators';

/** From the Console, opens one of the screens that the overview of the election lists. */
export async function openElectionScreen(
	page: Page,
	electionTitle: string,
	rowTitle: 'Registrations' | 'Deliveries' | 'Reminders',
): Promise<void> {
	await page.getByText(electionTitle, { exact: true }).click();
	await getButton(page, new RegExp(`^${rowTitle}(?! to review)`)).click();
}

/** Opens the registration link, fills in `fields` by their labels and submits the form. */
export async function registerInApp(
	page: Page,
	electionId: string,
	fields: Record<string, string>,
): Promise<void> {
	await openInApp(page, `/r/${electionId}`);
	for (const [label, value] of Object.entries(fields)) {
		await getField(page, label).fill(value);
	}
	await getButton(page, 'Register').click();
}

export async function approveAllInApp(page: Page): Promise<void> {
	await getButton(page, /^Approve (all )?\d/).click();
	await getButton(page, 'Approve and send codes').click();
}

export function scrollToText(page: Page, text: string): Promise<void> {
	return page
		.getByText(text)
		.first()
		.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
