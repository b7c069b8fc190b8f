/** Closes and tallies an election in memory, as an honest server does. */
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js';

import { sortBy, splitIntoChunks } from '../arrays';
import type { EncryptedBallot } from '../ballot/encrypt';
import { createRandomCode, VERIFY_CODE_LENGTH } from '../codes';
import { findCandidateName } from '../configuration/options';
import { decodeScalar } from '../crypto/group';
import { computeResultsHash, toCanonicalJson } from '../seals';
import { runSliced } from '../slices';
import { isCancelled } from '../tally/amendments';
import { computePartialDecryption, type DecryptionContext } from '../tally/decryption';
import {
	addBallotToTotals,
	computeEncryptedTotalsHash,
	createTotalsAccumulator,
	listEncryptedTotals,
} from '../tally/encrypted-totals';
import { buildTally } from '../tally/outcome';
import type { PartialDecryption } from '../types/board';
import { FORMAT_VERSION } from '../types/configuration';
import type { RecordClosing, RecordHeader, RecordResult, TieSettlement } from '../types/record';
import type { Amendment, ApprovedWriteIn } from '../types/tally';
import { computeBallotsHash } from '../verifier/check-ballots';
import { checkElectionKey } from '../verifier/check-key';
import { recountTotals } from '../verifier/check-result';
import { buildTestBallots, type TestVote } from './ballots';
import type { RecordDocuments } from './documents';
import { createTestElection, type TestElection } from './election';

const ROLL_PAGE_SIZE = 5000;

export interface TestRecordOptions {
	/** Default: `createTestElection()`. A closed record needs none of its shares. */
	election?: TestElection;
	/** Encrypted here, and counted together with `ballots`. */
	votes?: TestVote[];
	ballots?: EncryptedBallot[];
	/** Default `tallied`. A cancellation in `amendments` gives a cancelled record. */
	state?: 'closed' | 'tallied';
	/** Default: the ballot count plus 2. */
	rollSize?: number;
	writeIns?: ApprovedWriteIn[];
	amendments?: Amendment[];
	tieSettlements?: TieSettlement[];
	/** Default: those of the first k key holders. */
	partialDecryptions?: PartialDecryption[];
	ballotsPerPage?: number;
}

export interface TestRecord extends RecordDocuments {
	election: TestElection;
	/** In the order of `ballots`, then `votes`. */
	receiptHashes: string[];
}

async function buildResult(
	{ configuration, configSeal, shares }: TestElection,
	closing: RecordClosing,
	context: DecryptionContext,
	{ amendments = [], tieSettlements = [], ...options }: TestRecordOptions,
): Promise<RecordResult> {
	const partialDecryptions = sortBy(
		options.partialDecryptions ??
			(await Promise.all(
				shares
					.slice(0, configuration.key.threshold)
					.map(({ accountId, share }) =>
						runSliced(computePartialDecryption(context, accountId, decodeScalar(share))),
					),
			)),
		({ accountId }) => accountId,
	);
	const key = await runSliced(checkElectionKey(configuration));
	const totals = await runSliced(
		recountTotals(configuration, key, context, partialDecryptions, closing.ballotCount),
	);
	const tally = buildTally(configuration, closing, amendments, totals);
	const tallyJson = toCanonicalJson(tally);
	const certificates = [...tally.offices, ...tieSettlements].flatMap(
		({ officeId, electedOptionIds }) =>
			electedOptionIds.map((optionId) => ({
				verifyCode: createRandomCode(VERIFY_CODE_LENGTH),
				officeId,
				optionId,
				holderName: findCandidateName(configuration, closing.writeIns, officeId, optionId) ?? '',
			})),
	);
	const resultsHash = computeResultsHash(tallyJson, configSeal, closing.rollSeal);
	return { tallyJson, resultsHash, partialDecryptions, tieSettlements, certificates };
}

export async function buildTestRecord(options: TestRecordOptions = {}): Promise<TestRecord> {
	const { state = 'tallied', amendments = [], ballotsPerPage = 100 } = options;
	const election = options.election ?? (await createTestElection());
	const { configuration, configurationJson, configSeal } = election;
	const header: RecordHeader = {
		type: 'header',
		formatVersion: FORMAT_VERSION,
		state: 'cancelled',
		configurationJson,
		configSeal,
		amendments,
		closing: null,
		result: null,
	};
	if (isCancelled(amendments)) {
		return { election, receiptHashes: [], header, roll: [], ballots: [], proofs: [] };
	}

	const castBallots = [
		...(options.ballots ?? []),
		...(await buildTestBallots(election, options.votes ?? [])),
	];
	const ballots = sortBy(
		castBallots.map(({ receiptHash, ballot }) => ({ receiptHash, ...ballot })),
		({ receiptHash }) => receiptHash,
	);
	const writeIns = sortBy(options.writeIns ?? [], ({ optionId }) => optionId);
	const accumulator = createTotalsAccumulator(configuration, writeIns);
	for (const { offices } of ballots) await runSliced(addBallotToTotals(accumulator, offices));
	const totals = listEncryptedTotals(accumulator);
	const ballotsHash = computeBallotsHash(ballots);
	const encryptedTotalsHash = await runSliced(
		computeEncryptedTotalsHash(configSeal, ballotsHash, ballots.length, totals),
	);

	const rollSize = options.rollSize ?? ballots.length + 2;
	const roll = Array.from({ length: rollSize }, () => bytesToHex(randomBytes(32))).sort();
	const rollChunks = splitIntoChunks(roll, ROLL_PAGE_SIZE);
	const ballotChunks = splitIntoChunks(ballots, ballotsPerPage);
	const closing: RecordClosing = {
		rollSeal: bytesToHex(sha256(hexToBytes(roll.join('')))),
		rollSize,
		rollPageCount: rollChunks.length,
		ballotsHash,
		ballotCount: ballots.length,
		ballotPageCount: ballotChunks.length,
		encryptedTotalsHash,
		addressChangeCount: 0,
		writeIns,
	};
	const context = { configSeal, encryptedTotalsHash, totals };
	const result =
		state === 'tallied' ? await buildResult(election, closing, context, options) : null;
	return {
		election,
		receiptHashes: castBallots.map(({ receiptHash }) => receiptHash),
		header: { ...header, state, closing, result },
		roll: rollChunks.map((credentialHashes, pageIndex) => ({
			type: 'roll',
			pageIndex,
			credentialHashes,
		})),
		ballots: ballotChunks.map((chunk, pageIndex) => ({
			type: 'ballots',
			pageIndex,
			ballots: chunk.map(({ receiptHash, offices }) => ({ receiptHash, offices })),
		})),
		proofs: ballotChunks.map((chunk, pageIndex) => ({
			type: 'proofs',
			pageIndex,
			proofs: chunk.map(({ proofs }) => proofs),
		})),
	};
}
