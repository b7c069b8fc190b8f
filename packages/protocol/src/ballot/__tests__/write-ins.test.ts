import {
	matchWriteIn,
	type OfficeWriteIns,
	prepareBallot,
	SelectionError,
	verifyRecord,
} from '../..';
import {
	buildTestBallots,
	buildTestRecord,
	createMemorySource,
	createTestElection,
	createTestOffice,
	createTestWriteIn,
	type TestElection,
	type TestRecordOptions,
} from '../../testing';

const office = createTestOffice('Committee', 2, ['Ann Lee', 'Zo\u00eb Martin']);
const [ann, zoe] = office.candidates;
const approved = createTestWriteIn(office, 'Dana Roe');
const pending = createTestWriteIn(office, 'Eli Park');
const rejected = createTestWriteIn(office, 'Mickey Mouse');
const moderation: OfficeWriteIns = {
	officeId: office.id,
	approved: [approved],
	pendingOptionIds: [pending.optionId],
	rejectedOptionIds: [rejected.optionId],
};
let election: TestElection;

beforeAll(async () => {
	election = await createTestElection({ allowWriteIns: true, offices: [office] });
});

async function recountVotes(options: TestRecordOptions) {
	const verdict = await verifyRecord(
		createMemorySource(await buildTestRecord({ election, ...options })),
	);
	if (verdict.status !== 'match')
		throw new Error(`expected a match, got ${JSON.stringify(verdict)}`);
	const { totals } = verdict.record.tally!.offices[0]!;
	return Object.fromEntries(
		totals.filter(({ votes }) => votes > 0).map(({ optionId, votes }) => [optionId, votes]),
	);
}

test.each([
	{ typed: ' \u00a0', expected: { kind: 'blank' } },
	{
		typed: 'ZOE\u0308 martin',
		expected: { kind: 'candidate', optionId: zoe!.id, name: zoe!.name },
	},
	{
		typed: 'dana  roe',
		expected: { kind: 'candidate', optionId: approved.optionId, name: 'Dana Roe' },
	},
	{ typed: 'eli park', expected: { kind: 'pending', optionId: pending.optionId } },
	{ typed: 'mickey mouse', expected: { kind: 'rejected', optionId: 'other' } },
	{ typed: ' Fay Wu ', expected: { kind: 'new', name: 'Fay Wu' } },
	{ typed: '𠮷'.repeat(80), expected: { kind: 'new' } },
	{ typed: 'x'.repeat(81), expected: { kind: 'invalid', problem: 'too_long' } },
	{ typed: 'Fay\u0000Wu', expected: { kind: 'invalid', problem: 'control_character' } },
	{ typed: 'Fay\ud800', expected: { kind: 'invalid', problem: 'control_character' } },
])('typed name %# is matched as $expected.kind', ({ typed, expected }) => {
	expect(matchWriteIn(office, moderation, typed)).toMatchObject(expected);
});

test('only a name that the ballot does not include is sent', async () => {
	const names = ['Dana Roe', 'Eli Park', 'Mickey Mouse', 'Fay Wu'];

	const ballots = await buildTestBallots(
		election,
		names.map((name) => [[name]]),
		[moderation],
	);

	expect(ballots.map(({ ballot }) => ballot.writeIns)).toEqual([
		[],
		[],
		[],
		[{ officeId: office.id, name: 'Fay Wu' }],
	]);
});

test('selecting a candidate and writing in the same name gives one vote', async () => {
	const ballots = await buildTestBallots(election, [[['Ann Lee', ' ANN  LEE ']]]);

	expect(await recountVotes({ ballots })).toEqual({ [ann!.id]: 1 });
});

test('four ballots before an approval and three after all count for the name', async () => {
	const vote = [['Dana Roe']];
	const whilePending = { ...moderation, approved: [], pendingOptionIds: [approved.optionId] };
	const ballots = [
		...(await buildTestBallots(election, [vote])),
		...(await buildTestBallots(election, [vote, vote, vote], [whilePending])),
		...(await buildTestBallots(election, [vote, vote, vote], [moderation])),
	];

	expect(await recountVotes({ ballots, writeIns: [approved] })).toEqual({ [approved.optionId]: 7 });
});

test('pending, rejected and unmoderated names are counted as other', async () => {
	const ballots = await buildTestBallots(
		election,
		[[['Eli Park']], [['Mickey Mouse']], [['Fay Wu']]],
		[moderation],
	);

	expect(await recountVotes({ ballots, writeIns: [approved] })).toEqual({ other: 3 });
});

test('a new name fits beside ten pending ones', async () => {
	const pendingOptionIds = [...'0123456789'].map((digit) => digit.repeat(64));

	const ballots = await buildTestBallots(
		election,
		[[['Fay Wu']]],
		[{ ...moderation, approved: [], pendingOptionIds }],
	);

	expect(await recountVotes({ ballots })).toEqual({ other: 1 });
});

test('a write-in takes one of the seats', async () => {
	const selection = { officeId: office.id, optionIds: [ann!.id, zoe!.id], writeInName: 'Fay Wu' };

	await expect(prepareBallot(election).build([selection])).rejects.toThrow(SelectionError);
});
