import type { Page } from '@playwright/test';
import type { TestAccount } from '@tallyseal/dev/scenarios/accounts';
import { queryDatabase } from '@tallyseal/dev/stack/database';
import type { StackAddresses } from '@tallyseal/dev/stack/test-stack';
import type { RecordPageType } from '@tallyseal/protocol';
import type { TestRecord } from '@tallyseal/protocol/testing';
import { signIn } from './accounts';
import { expect } from './fixtures';
import { getButton, getHeading } from './locators';

export const DESKTOP_VIEWPORT = { width: 1024, height: 900 };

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
