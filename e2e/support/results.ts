import type { Locator, Page } from '@playwright/test';
import type { TestAccount } from '@tallyseal/dev/scenarios/accounts';
import { queryDatabase } from '@tallyseal/dev/stack/database';
import type { StackAddresses } from '@tallyseal/dev/stack/test-stack';
import type { RecordPageType } from '@tallyseal/protocol';
import type { TestRecord } from '@tallyseal/protocol/testing';
import jsQR from 'jsqr';
import { execFileSync } from 'node:child_process';
import { PNG } from 'pngjs';
import { expectAccessible } from './accessibility';
import { getButton, signIn } from './accounts';
import { expect } from './fixtures';

export const DESKTOP_VIEWPORT = { width: 1024, height: 900 };

export function getHeading(page: Page, name: string): Locator {
	return page.getByRole('heading', { name, exact: true });
}

/** Holds for the app and for the web page. */
export async function expectFullyVerified(page: Page): Promise<void> {
	await expect(getHeading(page, 'Fully verified')).toBeVisible();
	for (const sealName of ['configSeal', 'rollSeal', 'resultsHash']) {
		await expect(page.getByTestId(sealName).getByText('Match', { exact: true })).toBeVisible();
	}
}

/** Signs in and goes from the Console to the Results of the election with this `title`. */
export async function openResults(
	page: Page,
	stack: StackAddresses,
	account: TestAccount,
	title: string,
): Promise<void> {
	await signIn(page, stack, account);
	await getButton(page, new RegExp(title)).click();
	await getButton(page, /results/i)
		.first()
		.click();
	await expect(getButton(page, 'Check this result yourself')).toBeVisible();
}

/** Replaces the first total of `votes` in the stored tally, as a database administrator could. */
export async function alterStoredTally(
	{ databaseUrl }: StackAddresses,
	electionId: string,
	votes: number,
	alteredVotes: number,
): Promise<void> {
	await queryDatabase(
		databaseUrl,
		'UPDATE election_record SET tally_json = regexp_replace(tally_json, $2, $3) WHERE election_id = $1',
		[electionId, `"votes":${votes}}`, `"votes":${alteredVotes}}`],
	);
}

/** Answers the page's record requests from `record`, and returns the path of its public link. */
export async function serveRecord(page: Page, record: TestRecord): Promise<string> {
	const { electionId } = record.election.configuration;
	const headers = { 'Access-Control-Allow-Origin': '*' };
	await page.route(new RegExp(`/elections/${electionId}/record`), (route) => {
		const [, type, pageIndex] = /record\/(\w+)\/(\d+)$/.exec(route.request().url()) ?? [];
		const json = type ? record[type as RecordPageType][Number(pageIndex)] : record.header;
		return route.fulfill({ headers, json });
	});
	return `/e/${electionId}`;
}

/** Renders the last page, which has the QR code, with Poppler's pdftoppm, as a PNG file's bytes. */
export function renderPdf(pdf: Buffer): Buffer {
	const info = execFileSync('pdfinfo', ['-'], { input: pdf, encoding: 'utf8' });
	const pageCount = /^Pages: +(\d+)$/m.exec(info)![1]!;
	return execFileSync('pdftoppm', ['-png', '-r', '150', '-f', pageCount, '-singlefile', '-'], {
		input: pdf,
		maxBuffer: Infinity,
	});
}

export function decodeQrCode(png: Buffer): string {
	const { data, width, height } = PNG.sync.read(png);
	const code = jsQR(new Uint8ClampedArray(data), width, height);
	if (code === null) {
		throw new Error(`The ${width} × ${height} image holds no readable QR code`);
	}
	return code.data;
}

/** Runs axe, with its best-practice rules too, at the narrowest supported width. */
export async function expectAccessiblePage(page: Page): Promise<void> {
	const width = 320;
	await page.setViewportSize({ width, height: 640 });
	await expectAccessible(page, ['best-practice']);
	expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
}
