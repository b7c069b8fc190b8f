import type { Page } from '@playwright/test';

/** Goes from the Console's list of elections to one election's moderation queue. */
export async function openWriteInQueue(page: Page, electionTitle: string): Promise<void> {
	await page.getByRole('button', { name: electionTitle }).click();
	await page.getByRole('button', { name: 'Write-ins' }).click();
}
