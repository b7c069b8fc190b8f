/** In-memory records for the app's and the web page's verification. */
import type { Page } from '@playwright/test';
import {
	buildTestRecord,
	createTestElection,
	createTestOffice,
	type TestRecord,
} from '@tallyseal/protocol/testing';
import { serveRecord } from './results';

const LONG_OFFICE_TITLE = 'Delegates to the National Federation of Housing Co-operatives';

/** Long names throughout, and one office of 100 candidates. */
export async function buildLargeRecord(): Promise<TestRecord> {
	const winnerName = 'Maria Magdalena Brzęczyszczykiewicz-Żółć';
	const otherNames = Array.from({ length: 99 }, (_item, index) => `Candidate ${index + 1}`);
	const election = await createTestElection({
		title: 'Election of delegates and their deputies for the 2027 to 2031 term of office',
		organisationName: 'Wohnungsbaugenossenschaft Mecklenburg-Vorpommern eG',
		offices: [createTestOffice(LONG_OFFICE_TITLE, 2, [winnerName, ...otherNames])],
	});
	return buildTestRecord({ election, votes: [[[winnerName]]] });
}

/** Serves `record`, and returns the path of its first certificate's typed code. */
export async function serveCertificate(page: Page, record: TestRecord): Promise<string> {
	const { verifyCode } = record.header.result!.certificates[0]!;
	await serveRecord(page, record);
	await page.route(`**/verify/${verifyCode}`, (route) =>
		route.fulfill({
			headers: { 'Access-Control-Allow-Origin': '*' },
			json: record.election.configuration,
		}),
	);
	return `/v/${verifyCode}`;
}

/** Changes the first total of `votes` in the published tally. */
export function alterTally({ header }: TestRecord, votes: number, alteredVotes: number): void {
	const result = header.result!;
	result.tallyJson = result.tallyJson.replace(`"votes":${votes}}`, `"votes":${alteredVotes}}`);
}
