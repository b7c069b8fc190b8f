import { getItem } from '../../arrays';
import { computeWriteInId } from '../../ballot/write-ins';
import { toCanonicalJson } from '../../seals';
import { createTestCancellation, createTestExtension, createTestWithdrawal } from '../amendments';
import { buildTestBallots, createTestWriteIn } from '../ballots';
import { serializeRecord } from '../documents';
import {
	createRandomId,
	createTestElection,
	createTestMotion,
	createTestOffice,
} from '../election';
import { buildTestRecord } from '../record';
import { type CountedOffice, countTestOffice } from '../tally';
import type { ConfigurationVector, TallyVector, WriteInVector } from './types';

const NAMES: [title: string, name: string, normalizedName: string][] = [
	['case and spaces', ' ANN  LEE ', 'ann lee'],
	['Polish letters', 'Łukasz Żółć', 'łukasz żółć'],
	['a composed diaeresis', 'Zo\u00eb', 'zo\u00eb'],
	['a decomposed diaeresis', 'Zoe\u0308', 'zo\u00eb'],
	['Unicode spaces', 'Ann\u00a0\u2003\u3000Lee\u2028', 'ann lee'],
	['compatibility forms', 'Ｓｏ\ufb01a', 'sofia'],
	['a sharp s, which lower-casing keeps', 'Strauß', 'strauß'],
	['a dotted capital I', '\u0130pek', 'i\u0307pek'],
	['a final sigma', 'ΝΙΚΟΣ', 'νικο\u03c2'],
	['a character outside the basic plane', '𠮷田', '𠮷田'],
];

export function generateWriteInVectors(): WriteInVector[] {
	const officeId = createRandomId();
	return NAMES.map(([title, name, normalizedName]) => {
		const optionId = computeWriteInId(officeId, normalizedName);
		return { title, officeId, name, normalizedName, optionId };
	});
}

export async function generateConfigurationVectors(): Promise<ConfigurationVector[]> {
	const elections = {
		'Polish letters and a composed diaeresis': await createTestElection({
			offices: [createTestOffice('Przewodniczący', 1, ['Łukasz Żółć', 'Zo\u00eb'])],
		}),
		'a decomposed diaeresis': await createTestElection({
			offices: [createTestOffice('Chair', 1, ['Łukasz Żółć', 'Zoe\u0308'])],
		}),
		'characters that JSON escapes, a board and every optional rule': await createTestElection({
			organisationName: "O'Brien & Sons <Ltd>",
			title: '"Quoted" \\ / \u2028 \u007f 🗳',
			board: { threshold: 2, memberCount: 2 },
			allowWriteIns: true,
			randomCandidateOrder: true,
			quorum: { kind: 'percentage', value: 25 },
			registrationFields: [
				{
					id: createRandomId(),
					label: 'Number',
					type: 'text',
					required: true,
					pattern: '\\d{4}',
					choices: [],
				},
			],
			offices: [
				createTestMotion('Rule 4', { text: 'Line one\n\tLine two', numerator: 2, denominator: 3 }),
			],
		}),
	};
	return Object.entries(elections).map(
		([title, { configuration, configurationJson, configSeal }]) => ({
			title,
			configuration,
			configurationJson,
			configSeal,
		}),
	);
}

export async function generateTallyVectors(): Promise<TallyVector[]> {
	const office = createTestOffice('Committee', 3, ['A', 'B', 'C', 'D', 'E']);
	const twoThirds = { numerator: 2, denominator: 3, comparison: 'at_least' } as const;
	const motion = createTestMotion('Rule 4', twoThirds);
	const votes = [10, 8, 6, 4, 3];
	const counts: Record<string, CountedOffice> = {
		'a clear result': { office, votes },
		'a tie across the last seat': { office, votes: [10, 8, 5, 5, 3] },
		'a tie within the seats': { office, votes: [8, 8, 8, 5, 3] },
		'a tie of all candidates': { office, votes: [2, 2, 2, 2, 2] },
		'unfilled seats': { office, votes: [4, 0, 0, 0, 0] },
		'no ballots': { office, votes: [], ballotCount: 0 },
		'a withdrawn winner and an extension': {
			office,
			votes,
			amendments: [createTestWithdrawal(office, 'A'), createTestExtension()],
		},
		'other write-ins that could change a seat': { office, votes, otherVotes: 2 },
		'other write-ins that could not change a seat': { office, votes, otherVotes: 1 },
		'a percentage quorum that is just met': {
			office,
			votes,
			quorum: { kind: 'percentage', value: 33 },
			rollSize: 101,
			ballotCount: 34,
		},
		'a missed quorum': { office, votes, otherVotes: 9, quorum: { kind: 'count', value: 101 } },
		'at least two thirds of yes and no': { office: motion, votes: [60, 30, 10] },
		'more than two thirds of yes and no': {
			office: createTestMotion('Rule 4', { ...twoThirds, comparison: 'more_than' }),
			votes: [60, 30, 10],
		},
		'two thirds of ballots cast': {
			office: createTestMotion('Rule 4', { ...twoThirds, base: 'ballots_cast' }),
			votes: [60, 30, 10],
		},
		'a majority of the roll': {
			office: createTestMotion('Rule 4', { base: 'roll' }),
			votes: [100, 0, 0],
		},
		'a motion with only abstentions': { office: motion, votes: [0, 0, 100] },
		'a motion without its quorum': {
			office: motion,
			votes: [100, 0, 0],
			quorum: { kind: 'percentage', value: 51 },
		},
	};
	const vectors: TallyVector[] = [];
	for (const [title, counted] of Object.entries(counts)) {
		const { tally, ...inputs } = await countTestOffice(counted);
		vectors.push({ title, ...inputs, tallyJson: toCanonicalJson(tally) });
	}
	return vectors;
}

/** A meeting under a 2-of-3 board, with write-ins, a motion, a quorum and amendments. */
async function generateBoardRecord(): Promise<string> {
	const office = createTestOffice('Committee', 2, ['Ann Lee', 'Łukasz Żółć', 'Zoe\u0308 Martin']);
	const motion = createTestMotion('Rule 4', {
		numerator: 2,
		denominator: 3,
		comparison: 'at_least',
	});
	const election = await createTestElection({
		board: { threshold: 2, memberCount: 3 },
		allowWriteIns: true,
		quorum: { kind: 'percentage', value: 50 },
		offices: [office, motion],
	});
	const writeIn = createTestWriteIn(office, 'Dana Roe');
	const moderation = {
		officeId: office.id,
		approved: [writeIn],
		pendingOptionIds: [],
		rejectedOptionIds: [],
	};
	const record = await buildTestRecord({
		election,
		votes: [
			[['Ann Lee', 'dana roe'], ['yes']],
			[['Ann Lee', 'Eli Park'], ['no']],
			[['Ann Lee', 'Łukasz Żółć'], ['abstain']],
		],
		ballots: await buildTestBallots(election, [[['Dana Roe'], ['yes']]], [moderation]),
		writeIns: [writeIn],
		amendments: [createTestExtension(), createTestWithdrawal(office, 'Ann Lee')],
		ballotsPerPage: 3,
	});
	return serializeRecord(record);
}

export async function generateRecords(): Promise<Record<string, string>> {
	const election = await createTestElection();
	const office = getItem(election.configuration.offices, 0);
	const votes = [[['Ann Lee']], [['Łukasz Żółć']], [[]]];
	const tieSettlement = {
		officeId: office.id,
		electedOptionIds: [getItem(office.candidates, 1).id],
		statement: 'Settled by lot under rule 12',
		settledAt: '2026-03-09T10:00:00Z',
	};
	return {
		'server-key.ndjson': serializeRecord(
			await buildTestRecord({ election, votes, tieSettlements: [tieSettlement] }),
		),
		'board.ndjson': await generateBoardRecord(),
		'no-ballots.ndjson': serializeRecord(await buildTestRecord({ election })),
		'closed.ndjson': serializeRecord(await buildTestRecord({ election, votes, state: 'closed' })),
		'cancelled.ndjson': serializeRecord(
			await buildTestRecord({ election, amendments: [createTestCancellation()] }),
		),
	};
}
