import fc from 'fast-check';

import type { Motion } from '../..';
import { createTestMotion, createTestOffice, createTestWithdrawal } from '../../testing';
import { type CountedOffice, countTestOffice } from '../../testing/tally';

const office = createTestOffice('Committee', 3, ['A', 'B', 'C', 'D', 'E']);

function getNames(optionIds: string[]) {
	return office.candidates
		.filter(({ id }) => optionIds.includes(id))
		.map(({ name }) => name)
		.join('');
}

async function countCommittee(counted: Omit<CountedOffice, 'office'>) {
	const { tally } = await countTestOffice({ office, ...counted });
	const outcome = tally.offices[0]!;
	return {
		...outcome,
		quorum: tally.quorum,
		elected: getNames(outcome.electedOptionIds),
		tied: getNames(outcome.tiedOptionIds),
	};
}

describe('three seats', () => {
	test.each([
		{ votes: [10, 8, 6, 4, 3], elected: 'ABC', tied: '', tiedSeatCount: 0, unfilledSeatCount: 0 },
		{ votes: [8, 8, 8, 4, 4], elected: 'ABC', tied: '', tiedSeatCount: 0, unfilledSeatCount: 0 },
		{ votes: [9, 5, 5, 5, 1], elected: 'A', tied: 'BCD', tiedSeatCount: 2, unfilledSeatCount: 0 },
		{ votes: [2, 2, 2, 2, 2], elected: '', tied: 'ABCDE', tiedSeatCount: 3, unfilledSeatCount: 0 },
		{ votes: [0, 4, 0, 1, 0], elected: 'BD', tied: '', tiedSeatCount: 0, unfilledSeatCount: 1 },
		{ votes: [0, 0, 0, 0, 0], elected: '', tied: '', tiedSeatCount: 0, unfilledSeatCount: 3 },
	])('totals $votes elect "$elected" and tie "$tied"', async ({ votes, ...expected }) => {
		expect(await countCommittee({ votes })).toMatchObject(expected);
	});

	test('totals 10, 8, 5, 5 and 3 in any candidate order elect two and tie two', async () => {
		await fc.assert(
			fc.asyncProperty(fc.shuffledSubarray([10, 8, 5, 5, 3], { minLength: 5 }), async (votes) => {
				const { elected, tied, tiedSeatCount } = await countCommittee({ votes });
				const getVotes = (names: string) =>
					[...names].map((name) => votes['ABCDE'.indexOf(name)]).sort();
				expect([getVotes(elected), getVotes(tied), tiedSeatCount]).toEqual([[10, 8], [5, 5], 1]);
			}),
			{ seed: 1, numRuns: 20 },
		);
	});

	test('a withdrawn candidate keeps their total and cannot be elected', async () => {
		const outcome = await countCommittee({
			votes: [10, 8, 6, 4, 3],
			amendments: [createTestWithdrawal(office, 'A')],
		});

		expect([outcome.elected, getNames(outcome.withdrawnOptionIds)]).toEqual(['BCD', 'A']);
		expect(outcome.totals).toContainEqual({ optionId: office.candidates[0]!.id, votes: 10 });
	});

	test('other write-ins are never elected', async () => {
		const outcome = await countCommittee({ votes: [1], otherVotes: 50 });

		expect(outcome.electedOptionIds).toEqual([office.candidates[0]!.id]);
	});

	test.each([
		{ votes: [10, 8, 6, 4, 3], otherVotes: 1, expected: false },
		{ votes: [10, 8, 6, 4, 3], otherVotes: 2, expected: true },
		{ votes: [10], otherVotes: 1, expected: true },
		{ votes: [10], otherVotes: 0, expected: false },
	])(
		'$otherVotes other votes beside $votes could change a seat: $expected',
		async ({ expected, ...counted }) => {
			expect((await countCommittee(counted)).otherCouldChangeOutcome).toBe(expected);
		},
	);
});

describe('quorum', () => {
	test.each([
		{ kind: 'count', value: 34, rollSize: 101, requiredBallotCount: 34, met: true },
		{ kind: 'count', value: 35, rollSize: 101, requiredBallotCount: 35, met: false },
		{ kind: 'percentage', value: 34, rollSize: 100, requiredBallotCount: 34, met: true },
		{ kind: 'percentage', value: 34, rollSize: 101, requiredBallotCount: 35, met: false },
	] as const)(
		'34 ballots of $rollSize meet a $kind of $value: $met',
		async ({ kind, value, rollSize, ...expected }) => {
			const outcome = await countCommittee({
				votes: [],
				ballotCount: 34,
				rollSize,
				quorum: { kind, value },
			});

			expect(outcome.quorum).toEqual(expected);
		},
	);

	test('a missed quorum elects and ties nobody', async () => {
		const outcome = await countCommittee({
			votes: [10, 8, 5, 5, 3],
			quorum: { kind: 'count', value: 101 },
		});

		expect(outcome).toMatchObject({ elected: '', tied: '', unfilledSeatCount: 3 });
	});

	test('a missed quorum carries no motion', async () => {
		const { tally } = await countTestOffice({
			office: createTestMotion('M'),
			votes: [100],
			quorum: { kind: 'count', value: 101 },
		});

		expect(tally.offices[0]!.motion?.carried).toBe(false);
	});
});

describe('motions', () => {
	async function countMotion(rule: Partial<Motion>, votes: number[]) {
		return (await countTestOffice({ office: createTestMotion('M', rule), votes })).tally.offices[0]!
			.motion;
	}

	test.each([
		{
			comparison: 'at_least',
			base: 'yes_and_no',
			baseCount: 90,
			requiredYesCount: 60,
			carried: true,
		},
		{
			comparison: 'more_than',
			base: 'yes_and_no',
			baseCount: 90,
			requiredYesCount: 61,
			carried: false,
		},
		{
			comparison: 'at_least',
			base: 'ballots_cast',
			baseCount: 100,
			requiredYesCount: 67,
			carried: false,
		},
		{ comparison: 'at_least', base: 'roll', baseCount: 200, requiredYesCount: 134, carried: false },
	] as const)(
		'60 yes, 30 no and 10 abstentions carry $comparison 2/3 of $base: $carried',
		async ({ comparison, base, ...expected }) => {
			expect(
				await countMotion({ numerator: 2, denominator: 3, comparison, base }, [60, 30, 10]),
			).toEqual(expected);
		},
	);

	test('an even split does not carry a simple majority', async () => {
		expect(await countMotion({}, [50, 50])).toMatchObject({ carried: false });
	});

	test('a motion with only abstentions is not carried', async () => {
		expect(await countMotion({ comparison: 'at_least' }, [0, 0, 100])).toMatchObject({
			carried: false,
		});
	});
});
