import { MAX_DOCUMENT_BYTE_LENGTH } from '@tallyseal/protocol';
import { buildTestRecord, type TestRecord } from '@tallyseal/protocol/testing';
import { describeRecord, findReceipt } from '../recounted-record';
import { runVerification } from '../run-verification';
import { getRecord } from '../state';
import { describeProgress, describeVerdict } from '../verdict';
import {
	collectStates,
	createErrorResponse,
	localizer,
	SERVER_URL,
	serveRecord,
	verifyTestRecord,
} from './record-server';

const VOTES = [[['Ann Lee']], [['Ann Lee']], [['Zoë Martin']]];

let record: TestRecord;
let electionId: string;

beforeAll(async () => {
	record = await buildTestRecord({ votes: VOTES, ballotsPerPage: 2 });
	electionId = record.election.configuration.electionId;
});

function failConnection(): never {
	throw new TypeError('Network request failed');
}

test('the seals match after step 1, and the result is fully verified only after step 2', async () => {
	serveRecord(record);

	const { states } = await collectStates({ electionId });

	const titles = states.map((state) => describeVerdict(state, 'phone', localizer).title);
	expect([...new Set(titles)]).toEqual([
		'Recounting the votes',
		'All 3 seals match',
		'Fully verified',
	]);
	expect(titles.indexOf('Fully verified')).toBe(titles.length - 1);
});

test('only the progress of step 2 promises a complete check', async () => {
	serveRecord(record);

	const { states } = await collectStates({ electionId });

	const summaries = states.flatMap((state) => describeProgress(state, localizer) ?? []);
	expect(Object.fromEntries(summaries.map(({ phase, hint }) => [phase, hint]))).toEqual({
		ballots: null,
		proofs: 'The check is complete once this finishes.',
	});
});

test("a certificate's code gives its holder, in any letter case", async () => {
	const verifyCode = record.header.result!.certificates[0]!.verifyCode.toLowerCase();

	const state = await verifyTestRecord(record, { verifyCode });

	expect(describeRecord(getRecord(state)!, localizer).holder).toMatchObject({
		name: 'Ann Lee',
		officeTitle: 'Chair',
		votes: 2,
	});
});

test('a code that the server attributes to a record without it is a mismatch', async () => {
	const state = await verifyTestRecord(record, { verifyCode: 'ZZZZZZZZZZ' });

	expect(state).toMatchObject({ status: 'mismatch', mismatch: { check: 'certificates' } });
});

test("another election's record is a mismatch", async () => {
	const state = await verifyTestRecord(record, { electionId: crypto.randomUUID() });

	expect(state).toMatchObject({ status: 'mismatch', mismatch: { check: 'election_id' } });
});

test.each([
	{
		name: 'a results hash that is cut short',
		target: { resultsHash: 'c099' },
		expected: 'incomplete_link',
	},
	{ name: 'a malformed election id', target: { electionId: '../x' }, expected: 'unknown_election' },
	{ name: 'a malformed code', target: { verifyCode: '../x' }, expected: 'unknown_code' },
])('$name fails as $expected without a request', async ({ target, expected }) => {
	const fetchMock = serveRecord(record);

	const { finalState } = await collectStates({ electionId, ...target });

	expect(finalState).toEqual({ status: 'failed', reason: expected });
	expect(fetchMock).not.toHaveBeenCalled();
});

test.each([
	[
		'an unknown code',
		'/verify/ZZZZZZZZZZ',
		() => createErrorResponse(404, 'unknown_verify_code'),
		'unknown_code',
	],
	['a code lookup without a connection', '/verify/ZZZZZZZZZZ', failConnection, 'unavailable'],
	[
		'a code lookup without an election',
		'/verify/ZZZZZZZZZZ',
		() => Response.json(null),
		'malformed',
	],
	[
		'an unknown election',
		'/record',
		() => createErrorResponse(404, 'not_found'),
		'unknown_election',
	],
	[
		'an open election',
		'/record',
		() => createErrorResponse(409, 'record_not_published'),
		'not_closed',
	],
	['a proxy error', '/record', () => new Response('Bad gateway', { status: 502 }), 'unavailable'],
	[
		'an unknown format version',
		'/record',
		() => Response.json({ ...record.header, formatVersion: 2 }),
		'unsupported_version',
	],
	['a truncated page', '/ballots/1', () => new Response('{"type":"ballots","pageIn'), 'malformed'],
	['a missing page', '/ballots/1', () => createErrorResponse(404, 'not_found'), 'malformed'],
	[
		'an oversized page',
		'/roll/0',
		() => new Response(' '.repeat(MAX_DOCUMENT_BYTE_LENGTH + 1)),
		'too_large',
	],
	[
		'an oversized Content-Length',
		'/roll/0',
		() => new Response('{}', { headers: { 'Content-Length': '99999999' } }),
		'too_large',
	],
	['a connection lost in step 2', '/proofs/1', failConnection, 'unavailable'],
])('%s is neither a match nor a mismatch', async (_name, path, respond, expected) => {
	serveRecord(record, { [path]: respond });
	const target = path.startsWith('/verify') ? { verifyCode: 'ZZZZZZZZZZ' } : { electionId };

	const { finalState } = await collectStates(target);

	expect(finalState).toEqual({ status: 'failed', reason: expected });
	expect(describeVerdict(finalState, 'browser', localizer).tone).toBe('neutral');
});

test('an aborted run stops requesting and has no final state', async () => {
	const fetchMock = serveRecord(record);
	const controller = new AbortController();

	const finalState = await runVerification(
		{ electionId },
		{ serverUrl: SERVER_URL },
		controller.signal,
		() => controller.abort(),
	);

	expect(finalState).toBeNull();
	expect(fetchMock).not.toHaveBeenCalledWith(
		expect.stringContaining('/ballots/'),
		expect.anything(),
	);
});

describe('findReceipt', () => {
	test('finds the receipts of every page, as the app displays them', async () => {
		const recounted = getRecord(await verifyTestRecord(record))!;

		const statuses = record.receiptHashes.map((hash) =>
			findReceipt(recounted, hash.toUpperCase().replace(/.{4}/g, '$& \n')),
		);

		expect(statuses).toEqual(['counted', 'counted', 'counted']);
	});

	test.each([
		['0'.repeat(64), 'missing'],
		['0'.repeat(63), 'invalid'],
	])('reports %s as %s', async (text, expected) => {
		expect(findReceipt(getRecord(await verifyTestRecord(record))!, text)).toBe(expected);
	});

	test('does not say "counted" before the totals are opened', async () => {
		const closedRecord = await buildTestRecord({ votes: VOTES.slice(2), state: 'closed' });

		const recounted = getRecord(await verifyTestRecord(closedRecord))!;

		expect(findReceipt(recounted, closedRecord.receiptHashes[0]!)).toBe('recorded');
	});
});
