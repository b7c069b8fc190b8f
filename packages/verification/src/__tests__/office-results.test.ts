import {
	buildTally,
	type Configuration,
	type Office,
	type TieSettlement,
} from '@tallyseal/protocol';
import {
	createTestElection,
	createTestMotion,
	createTestOffice,
} from '@tallyseal/protocol/testing';
import { describeElectionDetails } from '../election-details';
import { describeOffices } from '../office-results';
import { localizer } from './record-server';

const CLOSING = {
	rollSize: 120,
	ballotCount: 100,
	ballotsHash: '',
	encryptedTotalsHash: '',
	addressChangeCount: 2,
	writeIns: [],
};

/** `votes` is keyed by candidate name, motion answer or `other`. */
async function buildResult(
	office: Office,
	votes: Record<string, number>,
	options: Partial<Configuration> = {},
) {
	const { configuration } = await createTestElection({ offices: [office], ...options });
	const totals = Object.entries(votes).map(([name, count]) => ({
		officeId: office.id,
		optionId: office.candidates.find((candidate) => candidate.name === name)?.id ?? name,
		votes: count,
	}));
	return {
		configuration,
		tally: buildTally(configuration, CLOSING, [], totals),
		tieSettlements: [] as TieSettlement[],
	};
}

function buildSeatResult(
	seats: number,
	votes: Record<string, number>,
	options: Partial<Configuration> = {},
) {
	const names = Object.keys(votes).filter((name) => name !== 'other');
	return buildResult(createTestOffice('Board', seats, names), votes, options);
}

test('three seats with totals 10, 8, 5, 5 and 3 show two elected and two tied', async () => {
	const result = await buildSeatResult(3, { Eve: 3, Dan: 5, Bob: 8, Cat: 5, Ann: 10 });

	const office = describeOffices(result, localizer)[0]!;

	expect(office.electedRows.map(({ name }) => name)).toEqual(['Ann', 'Bob']);
	expect(office.remainingRows.map(({ name, status }) => [name, status])).toEqual([
		['Cat', 'tied'],
		['Dan', 'tied'],
		['Eve', null],
	]);
	expect(office).toMatchObject({ dividerText: '2 seats filled', unsettledSeatCount: 1 });
});

test("a settled tie elects its winner as the organiser's statement", async () => {
	const result = await buildSeatResult(1, { Ann: 5, Bob: 5 });
	const { id: officeId, candidates } = result.configuration.offices[0]!;
	result.tieSettlements.push({
		officeId,
		electedOptionIds: [candidates[1]!.id],
		statement: 'By lot.',
		settledAt: '2026-03-09T23:30:00Z',
	});

	const office = describeOffices(result, localizer)[0]!;

	expect(office.electedRows).toMatchObject([{ name: 'Bob', status: 'electedAfterTie' }]);
	expect(office.notes).toMatchObject([{ text: expect.stringMatching(/10 March 2026.*“By lot.”/) }]);
	expect(office.unsettledSeatCount).toBe(0);
});

test('a seat that nobody received a vote for is unfilled', async () => {
	const office = describeOffices(await buildSeatResult(2, { Ann: 4, Bob: 0 }), localizer)[0]!;

	expect(office.notes).toMatchObject([{ text: expect.stringContaining('1 seat is unfilled') }]);
});

test('"Other write-in" is listed last, with a note when it could have changed a seat', async () => {
	const result = await buildSeatResult(1, { other: 50, Ann: 30, Bob: 20 }, { allowWriteIns: true });

	const office = describeOffices(result, localizer)[0]!;

	expect(office.remainingRows.map(({ name }) => name)).toEqual(['Bob', 'Other write-in']);
	expect(office.notes).toMatchObject([{ text: expect.stringContaining('changed who won') }]);
});

test('a missed quorum does not blame the candidates for the unfilled seats', async () => {
	const result = await buildSeatResult(1, { Ann: 60 }, { quorum: { kind: 'count', value: 101 } });

	expect(describeOffices(result, localizer)[0]).toMatchObject({ electedRows: [], notes: [] });
});

test.each([
	{
		comparison: 'at_least',
		base: 'yes_and_no',
		expected: ['Carried', 'At least 2/3 of the yes and no votes', '60 of 90', '60 of 90'],
	},
	{
		comparison: 'more_than',
		base: 'yes_and_no',
		expected: ['Not carried', 'More than 2/3 of the yes and no votes', '61 of 90', '60 of 90'],
	},
	{
		comparison: 'at_least',
		base: 'ballots_cast',
		expected: ['Not carried', 'At least 2/3 of the ballots cast', '67 of 100', '60 of 100'],
	},
] as const)(
	'a motion under $comparison 2/3 of $base shows its arithmetic',
	async ({ expected, ...rule }) => {
		const office = createTestMotion('Rule change', { numerator: 2, denominator: 3, ...rule });
		const result = await buildResult(office, { abstain: 10, no: 30, yes: 60 });

		const { motion } = describeOffices(result, localizer)[0]!;

		expect([motion!.outcome.text, ...motion!.facts.map(({ value }) => value)]).toEqual(expected);
	},
);

test("a motion's answers keep the ballot's order", async () => {
	const result = await buildResult(createTestMotion('Rule change'), {
		abstain: 50,
		no: 30,
		yes: 20,
	});

	const { remainingRows } = describeOffices(result, localizer)[0]!;

	expect(remainingRows.map(({ name }) => name)).toEqual(['Yes', 'No', 'Abstain']);
});

test('the details give the extended close time, the address changes and the quorum', async () => {
	const result = await buildSeatResult(
		1,
		{ Ann: 60 },
		{ quorum: { kind: 'percentage', value: 25 } },
	);
	const extension = {
		kind: 'extension',
		reason: 'Late post',
		amendedAt: '2026-03-04T10:00:00Z',
		closesAt: '2026-03-10T18:00:00Z',
		officeId: null,
		optionId: null,
	} as const;

	const { facts } = describeElectionDetails(
		{ ...result, closing: CLOSING, amendments: [extension], boardFingerprint: null },
		localizer,
	);

	expect(Object.fromEntries(facts.map(({ label, value }) => [label, value]))).toMatchObject({
		'Voting closed': 'Tuesday 10 March 2026, 19:00 Paris time',
		'Voter addresses changed': '2',
		Quorum: 'Reached: 100 voted, 30 needed',
	});
});
