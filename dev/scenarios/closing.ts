import type { Tally } from '@tallyseal/protocol';
import { queryDatabase } from '../stack/database';
import { createApiClient, type EndpointResult } from './api-client';
import type { Backend } from './backend';
import { waitUntil } from './wait-until';

type RecordHeader = EndpointResult<'getRecordHeader'>;

/** Moves the close time in force to now, so that beat closes the election. The sealed time stays. */
export async function closeVotingNow(databaseUrl: string, electionId: string): Promise<void> {
	await queryDatabase(databaseUrl, 'UPDATE election SET closes_at = now() WHERE id = $1', [
		electionId,
	]);
}

async function findRecordHeader(
	backend: Backend,
	electionId: string,
): Promise<RecordHeader | null> {
	try {
		return await createApiClient(backend).getRecordHeader({ electionId });
	} catch (error) {
		if ((error as { code?: string }).code === 'record_not_published') {
			return null;
		}
		throw error;
	}
}

/** Waits until the ballots are public, which is when a board can start its ceremony. */
export function waitForRecord(backend: Backend, electionId: string): Promise<RecordHeader> {
	return waitUntil(`the record of election ${electionId}`, () =>
		findRecordHeader(backend, electionId),
	);
}

/** Waits until the totals are decrypted and everyone elected has a certificate. */
export function waitForResults(backend: Backend, electionId: string): Promise<RecordHeader> {
	return waitUntil(`the result of election ${electionId}`, async () => {
		const header = await findRecordHeader(backend, electionId);
		if (!header?.result) {
			return null;
		}
		const { offices } = JSON.parse(header.result.tallyJson) as Tally;
		const electedCount = offices.flatMap((office) => office.electedOptionIds).length;
		return header.result.certificates.length >= electedCount && header;
	});
}
