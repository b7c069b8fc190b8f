import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { getButton, getField, getRow, getText } from './locators';

/** Sets a time field to `localTime`, formatted `YYYY-MM-DDTHH:mm`. */
export async function pickTime(page: Page, label: string, localTime: string): Promise<void> {
	await getRow(page, `${label},`).click();
	await page.getByLabel('Date and time').fill(localTime);
	await getButton(page, 'Set time').click();
}

export async function pickTimeZone(page: Page, city: string): Promise<void> {
	await getRow(page, 'Time zone').click();
	await page.getByRole('searchbox').fill(city);
	await page.getByRole('radio', { name: new RegExp(`^${city}`) }).click();
}

/** Picks a plain 60 by 40 image as the photo of the candidate on screen. */
export async function pickPhoto(page: Page): Promise<void> {
	const image = new PNG({ width: 60, height: 40 });
	image.data.fill(Buffer.from([40, 120, 90, 255]));
	const fileChooser = page.waitForEvent('filechooser');
	await getButton(page, 'Choose photo').click();
	await (
		await fileChooser
	).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: PNG.sync.write(image) });
	await getButton(page, 'Remove photo').waitFor();
}

/** Adds a candidate to the office on screen. */
export async function addCandidate(
	page: Page,
	name: string,
	{ withPhoto = false } = {},
): Promise<void> {
	await getButton(page, 'Add candidate').click();
	await getField(page, 'Full name').fill(name);
	if (withPhoto) {
		await pickPhoto(page);
	}
	await getButton(page, 'Done').click();
}

/** Adds an office to the draft on screen. */
export async function addOffice(
	page: Page,
	title: string,
	seats: number,
	names: string[],
): Promise<void> {
	await getButton(page, 'Add office').click();
	await getField(page, 'Name of the office').fill(title);
	for (let seatCount = 1; seatCount < seats; seatCount += 1) {
		await getButton(page, 'Increase: Seats').click();
	}
	for (const name of names) {
		await addCandidate(page, name);
	}
	await getButton(page, 'Done').click();
}

/** Publishes the draft on screen, and ends on its overview. */
export async function publishInApp(page: Page): Promise<void> {
	await getButton(page, 'Publish').click();
	await getButton(page, 'Publish and seal').click();
	await getRow(page, 'Ballot and settings').waitFor();
}

/** Starts and ends on the Amendments screen. */
export async function extendVotingInApp(
	page: Page,
	localTime: string,
	reason: string,
): Promise<void> {
	await getRow(page, 'Extend voting').click();
	await pickTime(page, 'New closing time', localTime);
	await getField(page, 'Reason').fill(reason);
	await getButton(page, 'Extend voting').click();
	await getButton(page, 'Extend').click();
	await getText(page, 'Voting extended to').waitFor();
}

/** Starts and ends on the Amendments screen. */
export async function withdrawCandidateInApp(
	page: Page,
	name: string,
	reason: string,
): Promise<void> {
	await getRow(page, 'Withdraw a candidate').click();
	await getRow(page, 'Candidate,').click();
	await page.getByRole('radio', { name }).click();
	await getField(page, 'Reason').fill(reason);
	await getButton(page, 'Withdraw candidate').click();
	await getButton(page, 'Withdraw').click();
	await getText(page, `${name} withdrew`).waitFor();
}
