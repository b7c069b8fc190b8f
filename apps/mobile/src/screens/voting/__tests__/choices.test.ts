import type { Amendment } from '@tallyseal/protocol';
import { createTestOffice } from '@tallyseal/protocol/testing';

import { buildContests } from '../ballot/ballot-form';
import { BLANK_CHOICE, changeWriteInName, resolveChoice, toggleOption } from '../ballot/choices';

const NAMES = [
	'Ann Lee',
	'Bob Ray',
	'Cy Dunn',
	'Di Fox',
	'Ed Gill',
	'Flo Hart',
	'Gus Ives',
	'Hal Jay',
];
const BASE_OFFICE = createTestOffice('Committee', 2, NAMES);
const OFFICE = {
	...BASE_OFFICE,
	candidates: BASE_OFFICE.candidates.map((candidate) => ({ ...candidate, id: candidate.name })),
};

function buildContest({
	seats = 2,
	randomCandidateOrder = false,
	orderSeed = '',
	amendments = [] as Amendment[],
} = {}) {
	const configuration = {
		offices: [{ ...OFFICE, seats }],
		allowWriteIns: true,
		randomCandidateOrder,
	};
	return buildContests({ configuration, writeIns: [], amendments, orderSeed })[0]!;
}

function listNames(options: Parameters<typeof buildContest>[0]) {
	return buildContest(options).candidates.map(({ name }) => name);
}

describe('candidate order', () => {
	test('follows the configuration by default', () => {
		expect(listNames({ orderSeed: 'voter 1' })).toEqual(NAMES);
	});

	test('a random order is the same on every visit of one voter', () => {
		const options = { randomCandidateOrder: true, orderSeed: 'voter 1' };
		expect(listNames(options)).toEqual(listNames(options));
		expect(listNames(options).sort()).toEqual(NAMES);
	});

	test('a random order puts each candidate first about equally often', () => {
		const firstNames = Array.from(
			{ length: 800 },
			(_, index) => listNames({ randomCandidateOrder: true, orderSeed: `voter ${index}` })[0],
		);
		for (const name of NAMES) {
			expect(Math.abs(firstNames.filter((first) => first === name).length - 100)).toBeLessThan(30);
		}
	});
});

test('a second tap on the same candidate leaves the office blank', () => {
	const contest = buildContest({ seats: 1 });
	expect(toggleOption(contest, toggleOption(contest, BLANK_CHOICE, 'Ann Lee'), 'Ann Lee')).toEqual(
		BLANK_CHOICE,
	);
});

test('in a one-seat office a typed name replaces the tapped candidate', () => {
	expect(
		changeWriteInName(buildContest({ seats: 1 }), { optionIds: ['Ann Lee'], writeInName: '' }, 'O'),
	).toEqual({ optionIds: [], writeInName: 'O' });
});

test('in a one-seat office a tap replaces the typed name', () => {
	expect(
		toggleOption(buildContest({ seats: 1 }), { optionIds: [], writeInName: 'Owen' }, 'Ann Lee'),
	).toEqual({ optionIds: ['Ann Lee'], writeInName: '' });
});

test('unticking a candidate also clears a typed name that selects her', () => {
	expect(
		toggleOption(buildContest(), { optionIds: ['Ann Lee'], writeInName: 'ann lee' }, 'Ann Lee'),
	).toEqual(BLANK_CHOICE);
});

test('the name of a withdrawn candidate cannot be written in', () => {
	const withdrawal: Amendment = {
		kind: 'withdrawal',
		reason: '',
		amendedAt: '',
		closesAt: null,
		officeId: OFFICE.id,
		optionId: 'Ann Lee',
	};
	expect(
		resolveChoice(buildContest({ amendments: [withdrawal] }), {
			optionIds: [],
			writeInName: 'Ann Lee',
		}),
	).toMatchObject({ optionIds: [], problem: 'withdrawn' });
});

test('a name with a control character is a problem', () => {
	expect(resolveChoice(buildContest(), { optionIds: [], writeInName: 'Ow\u0007en' }).problem).toBe(
		'invalidName',
	);
});
