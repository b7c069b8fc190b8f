import type { Configuration } from '@tallyseal/protocol';
import { buildTestRecord, createTestElection, createTestOffice } from '@tallyseal/protocol/testing';
import { randomUUID } from 'node:crypto';
import { addTestRecord } from '../api-stand-in/routes/results';
import type { StandIn } from '../api-stand-in/server';
import { createOrganiser } from '../scenarios/accounts';
import { type ApiClient, createApiClient } from '../scenarios/api-client';
import { runElection } from '../scenarios/results';
import { getRunningStack } from '../stack/running-stack';
import { expect, test as baseTest } from './fixtures';

const NAMES = ['Ann Lee', 'Bob Ray'];

const test = baseTest.extend<{ tiedElection: { client: ApiClient; electionId: string } }>({
	tiedElection: async ({ backend, backendKind }, provide) => {
		if (backendKind === 'server') {
			const votes = NAMES.map((name) => ({ Chair: [name] }));
			const { organiser, electionId } = await runElection(getRunningStack(), { votes });
			return provide({ client: organiser.client, electionId });
		}
		const election = await createTestElection({ offices: [createTestOffice('Chair', 1, NAMES)] });
		const record = await buildTestRecord({ election, votes: NAMES.map((name) => [[name]]) });
		const electionId = addTestRecord(backend as StandIn, record);
		return provide({ client: (await createOrganiser(backend)).client, electionId });
	},
});

async function settleTie(client: ApiClient, electionId: string, electedCount: number) {
	const { configurationJson } = await client.getResults({ electionId });
	const office = (JSON.parse(configurationJson) as Configuration).offices[0]!;
	const electedOptionIds = office.candidates.slice(0, electedCount).map(({ id }) => id);
	return client.settleTie({
		electionId,
		tieSettlementRequest: { officeId: office.id, electedOptionIds, statement: 'By lot' },
	});
}

test('the record of an unknown election is not found', async ({ backend }) => {
	const request = createApiClient(backend).getRecordHeader({ electionId: randomUUID() });

	await expect(request).rejects.toMatchObject({ code: 'not_found' });
});

test('an unknown certificate code has its own error', async ({ backend }) => {
	const request = createApiClient(backend).getCertificate({ verifyCode: 'ZZZZZZZZZZ' });

	await expect(request).rejects.toMatchObject({ code: 'unknown_verify_code' });
});

test('a page past the end of the record is not found', async ({ tiedElection }) => {
	const { client, electionId } = tiedElection;

	const request = client.getBallotsPage({ electionId, pageIndex: 1 });

	await expect(request).rejects.toMatchObject({ code: 'not_found' });
});

test('settling a tie issues a certificate that its code finds', async ({ tiedElection }) => {
	const { client, electionId } = tiedElection;

	await settleTie(client, electionId, 1);

	const { items } = await client.listCertificates({ electionId });
	expect(items).toMatchObject([{ holderName: 'Ann Lee', officeTitle: 'Chair' }]);
	expect(await client.getCertificate({ verifyCode: items[0]!.verifyCode })).toEqual(items[0]);
});

test('a settlement must fill exactly the tied seats', async ({ tiedElection }) => {
	const { client, electionId } = tiedElection;

	await expect(settleTie(client, electionId, 2)).rejects.toMatchObject({
		code: 'invalid_tie_selection',
		params: { count: 1 },
	});
});

test('a tie is settled only once', async ({ tiedElection }) => {
	const { client, electionId } = tiedElection;
	await settleTie(client, electionId, 1);

	await expect(settleTie(client, electionId, 1)).rejects.toMatchObject({
		code: 'tie_already_settled',
	});
});
