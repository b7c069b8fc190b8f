import { buildTestRecord, type TestRecord } from '@tallyseal/protocol/testing';
import { describeMismatch } from '../mismatch';
import { describeSeals } from '../seals';
import type { MismatchState } from '../state';
import { localizer, verifyTestRecord } from './record-server';

let record: TestRecord;

beforeEach(async () => {
	record = await buildTestRecord({ votes: [[['Ann Lee']], [['Ann Lee']]] });
});

function alterTotal({ header: { result } }: TestRecord) {
	result!.tallyJson = result!.tallyJson.replace('"votes":2', '"votes":1');
}

test.each<[string, (record: TestRecord) => unknown, string[]]>([
	['nothing', () => undefined, ['match', 'match', 'match']],
	[
		'a candidate',
		({ header }) => (header.configurationJson = header.configurationJson.replace('Ann', 'Amy')),
		['mismatch', 'unchecked', 'unchecked'],
	],
	['the roll', ({ roll }) => roll[0]!.credentialHashes.pop(), ['match', 'mismatch', 'unchecked']],
	['a total', alterTotal, ['match', 'match', 'mismatch']],
	['the ballots', ({ ballots }) => ballots[0]!.ballots.pop(), ['match', 'match', 'mismatch']],
	[
		'the results hash',
		({ header }) => (header.result!.resultsHash = '0'.repeat(64)),
		['match', 'unchecked', 'mismatch'],
	],
])('with %s altered, each seal shows only what was checked', async (_name, alter, expected) => {
	alter(record);

	const seals = describeSeals(await verifyTestRecord(record), localizer);

	expect(seals.map(({ status }) => status)).toEqual(expected);
});

test('a closed election has no results hash to show', async () => {
	const state = await verifyTestRecord(await buildTestRecord({ state: 'closed' }));

	expect(describeSeals(state, localizer).map(({ name }) => name)).toEqual([
		'configSeal',
		'rollSeal',
	]);
});

test('the report names the failed check, the totals that differ and the link', async () => {
	alterTotal(record);
	const state = (await verifyTestRecord(record)) as MismatchState;

	const { reportText } = describeMismatch(state, 'https://vote.example.org/e/1', localizer);

	expect(reportText).toContain('Ann Lee (Chair): Published 1, Recounted 2');
	expect(reportText).toContain('Failed check: results_hash');
	expect(reportText).toContain('https://vote.example.org/e/1');
});

test("a link's hash is labelled as expected, not as recounted", async () => {
	const state = (await verifyTestRecord(record, { resultsHash: 'a'.repeat(64) })) as MismatchState;

	const { values } = describeMismatch(state, '', localizer);

	expect(values).toContainEqual({ label: 'Expected', value: 'a'.repeat(64), isWrong: false });
});
