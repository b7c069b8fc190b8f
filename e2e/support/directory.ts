import type { Page } from '@playwright/test';
import { getButton } from './locators';

export async function openDirectory(page: Page): Promise<void> {
	await page.getByRole('tab', { name: 'Directory' }).click();
}

/** Picks a file on the first step of the import screen. */
export async function chooseMemberFile(page: Page, name: string, buffer: Buffer): Promise<void> {
	const fileChooser = page.waitForEvent('filechooser');
	await getButton(page, 'Choose a file').click();
	await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

/** Opens "Add voters" from the Console's list of elections. */
export async function openAddVoters(page: Page, electionTitle: string): Promise<void> {
	await page.getByRole('tab', { name: 'Elections' }).click();
	await page.getByText(electionTitle).click();
	await getButton(page, /^Registrations/).click();
	await getButton(page, 'Add voters').first().click();
	await page.getByRole('tab', { name: 'Everyone' }).waitFor();
}

export async function chooseFilterValue(page: Page, label: string, value: string): Promise<void> {
	await page.getByRole('tab', { name: 'Filter' }).click();
	await getButton(page, /^Column/).click();
	await page.getByRole('radio', { name: label }).click();
	await page.getByRole('tab', { name: value }).click();
}
