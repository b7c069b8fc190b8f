import * as v from 'valibot';

import { hasDuplicates, isSorted } from '../arrays';
import { createIntegerSchema, HashSchema, HexSchema, IdSchema, TimeSchema } from '../schemas';
import { type Configuration, FORMAT_VERSION } from '../types/configuration';

const MAX_OFFICE_COUNT = 50;
const MAX_CANDIDATE_COUNT = 100;
const MAX_BOARD_SIZE = 9;
const MAX_DENOMINATOR = 1000;
const MAX_UINT32 = 0xffffffff;

const CandidateSchema = v.strictObject({
	id: IdSchema,
	name: v.string(),
	statement: v.string(),
	photoHash: v.nullable(HashSchema),
	writeInId: HashSchema,
});

const MotionSchema = v.pipe(
	v.strictObject({
		text: v.string(),
		numerator: createIntegerSchema(1, MAX_DENOMINATOR),
		denominator: createIntegerSchema(1, MAX_DENOMINATOR),
		comparison: v.picklist(['more_than', 'at_least']),
		base: v.picklist(['yes_and_no', 'ballots_cast', 'roll']),
	}),
	v.check(({ numerator, denominator }) => numerator <= denominator),
);

const OfficeSchema = v.pipe(
	v.strictObject({
		id: IdSchema,
		title: v.string(),
		seats: createIntegerSchema(1, MAX_CANDIDATE_COUNT),
		candidates: v.pipe(v.array(CandidateSchema), v.maxLength(MAX_CANDIDATE_COUNT)),
		motion: v.nullable(MotionSchema),
	}),
	v.check(({ seats, candidates, motion }) =>
		motion ? seats === 1 && candidates.length === 0 : seats <= candidates.length,
	),
	v.check(({ candidates }) => !hasDuplicates(candidates.map(({ id }) => id))),
);

const KeySchema = v.pipe(
	v.strictObject({
		holder: v.picklist(['server', 'board']),
		publicKey: HexSchema,
		attempt: createIntegerSchema(1, MAX_UINT32),
		threshold: createIntegerSchema(1, MAX_BOARD_SIZE),
		members: v.pipe(
			v.array(
				v.strictObject({
					accountId: IdSchema,
					commitments: v.array(HexSchema),
					proofOfKnowledge: v.nullable(HexSchema),
					transportPublicKey: v.nullable(HexSchema),
				}),
			),
			v.maxLength(MAX_BOARD_SIZE),
		),
	}),
	v.check(({ holder, threshold, members }) =>
		holder === 'server'
			? threshold === 1 && members.length === 1
			: threshold >= 2 && threshold <= members.length,
	),
	v.check(({ members }) => isSorted(members.map(({ accountId }) => accountId))),
);

export const ConfigurationSchema: v.GenericSchema<Configuration> = v.strictObject({
	formatVersion: v.literal(FORMAT_VERSION),
	electionId: IdSchema,
	organisationName: v.string(),
	title: v.string(),
	timeZone: v.string(),
	opensAt: TimeSchema,
	closesAt: TimeSchema,
	allowWriteIns: v.boolean(),
	randomCandidateOrder: v.boolean(),
	quorum: v.nullable(
		v.strictObject({
			kind: v.picklist(['count', 'percentage']),
			value: createIntegerSchema(0, MAX_UINT32),
		}),
	),
	registrationFields: v.array(
		v.strictObject({
			id: IdSchema,
			label: v.string(),
			type: v.picklist(['text', 'number', 'choice']),
			required: v.boolean(),
			pattern: v.nullable(v.string()),
			choices: v.array(v.string()),
		}),
	),
	offices: v.pipe(
		v.array(OfficeSchema),
		v.minLength(1),
		v.maxLength(MAX_OFFICE_COUNT),
		v.check((offices) => !hasDuplicates(offices.map(({ id }) => id))),
	),
	key: KeySchema,
});
