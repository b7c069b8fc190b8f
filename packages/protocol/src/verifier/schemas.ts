import * as v from 'valibot';

import {
	createIntegerSchema,
	HashSchema,
	HexSchema,
	IdSchema,
	MAX_ROLL_SIZE,
	TimeSchema,
} from '../schemas';
import { FORMAT_VERSION } from '../types/configuration';
import type { BallotsPage, ProofsPage, RecordHeader, RollPage } from '../types/record';

const CountSchema = createIntegerSchema(0, MAX_ROLL_SIZE);

const AmendmentSchema = v.object({
	kind: v.picklist(['extension', 'withdrawal', 'cancellation']),
	reason: v.string(),
	amendedAt: TimeSchema,
	closesAt: v.nullable(TimeSchema),
	officeId: v.nullable(IdSchema),
	optionId: v.nullable(v.string()),
});

const ClosingSchema = v.object({
	rollSeal: HashSchema,
	rollSize: CountSchema,
	rollPageCount: CountSchema,
	ballotsHash: HashSchema,
	ballotCount: CountSchema,
	ballotPageCount: CountSchema,
	encryptedTotalsHash: HashSchema,
	addressChangeCount: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
	writeIns: v.array(
		v.object({
			officeId: IdSchema,
			optionId: HashSchema,
			name: v.string(),
			normalizedName: v.string(),
		}),
	),
});

const ResultSchema = v.object({
	tallyJson: v.string(),
	resultsHash: HashSchema,
	partialDecryptions: v.array(
		v.object({ accountId: IdSchema, factors: v.array(v.nullable(HexSchema)) }),
	),
	tieSettlements: v.array(
		v.object({
			officeId: IdSchema,
			electedOptionIds: v.array(v.string()),
			statement: v.string(),
			settledAt: TimeSchema,
		}),
	),
	certificates: v.array(
		v.object({
			verifyCode: v.string(),
			officeId: IdSchema,
			optionId: v.string(),
			holderName: v.string(),
		}),
	),
});

export const HeaderSchema: v.GenericSchema<RecordHeader> = v.pipe(
	v.object({
		type: v.literal('header'),
		formatVersion: v.literal(FORMAT_VERSION),
		state: v.picklist(['closed', 'tallied', 'cancelled']),
		configurationJson: v.string(),
		configSeal: HashSchema,
		amendments: v.array(AmendmentSchema),
		closing: v.nullable(ClosingSchema),
		result: v.nullable(ResultSchema),
	}),
	v.check(
		({ state, closing, result }) =>
			(closing === null) === (state === 'cancelled') && (result !== null) === (state === 'tallied'),
	),
);

export const RollPageSchema: v.GenericSchema<RollPage> = v.object({
	type: v.literal('roll'),
	pageIndex: CountSchema,
	// `RecordReader` validates each hash in slices; a whole page at once would block the thread.
	credentialHashes: v.custom<string[]>(
		(value) => Array.isArray(value) && value.every((item) => typeof item === 'string'),
	),
});

export const BallotSchema = v.object({
	receiptHash: HashSchema,
	offices: v.array(
		v.object({
			officeId: v.string(),
			approvedOptionIds: v.array(v.string()),
			unapprovedOptionIds: v.array(v.string()),
			ciphertexts: HexSchema,
		}),
	),
});

export const BallotsPageSchema: v.GenericSchema<
	Omit<BallotsPage, 'ballots'> & { ballots: unknown[] }
> = v.object({ type: v.literal('ballots'), pageIndex: CountSchema, ballots: v.array(v.unknown()) });

export const ProofsPageSchema: v.GenericSchema<ProofsPage> = v.object({
	type: v.literal('proofs'),
	pageIndex: CountSchema,
	proofs: v.array(v.string()),
});

/** The parts of a published tally that are compared on their own, to name what differs. */
export const PublishedTallySchema = v.object({
	amendments: v.array(v.unknown()),
	offices: v.array(
		v.object({
			officeId: v.string(),
			totals: v.array(v.object({ optionId: v.string(), votes: v.number() })),
		}),
	),
});

export type PublishedTally = v.InferOutput<typeof PublishedTallySchema>;
