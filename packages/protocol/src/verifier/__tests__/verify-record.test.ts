import fc from 'fast-check';

import {
	type ProofBatch,
	type RecordSource,
	type VerificationProgress,
	verifyProofBatch,
	verifyRecord,
} from '../..';
import {
	buildTestRecord,
	createMemorySource,
	createTestElection,
	createTestOffice,
	createTestWithdrawal,
	flipHexDigit,
	type TestRecord,
} from '../../testing';

const office = createTestOffice('Chair', 1, ['Ann', 'Ben']);
const [ann, ben] = office.candidates;
let record: TestRecord;

beforeAll(async () => {
	const election = await createTestElection({ offices: [office] });
	record = await buildTestRecord({
		election,
		votes: [[['Ann']], [['Ann']], [['Ben']]],
		ballotsPerPage: 2,
	});
});

function copyRecord(): TestRecord {
	return JSON.parse(JSON.stringify(record));
}

describe('an honest record', () => {
	test('gives the recounted tally and the scanned certificate', async () => {
		const { resultsHash, certificates, tallyJson } = record.header.result!;
		const { configSeal, configuration } = record.election;
		const expectations = {
			resultsHash,
			configSeal,
			electionId: configuration.electionId,
			verifyCode: certificates[0]!.verifyCode,
		};

		expect(await verifyRecord(createMemorySource(record), { expectations })).toMatchObject({
			status: 'match',
			record: {
				tally: JSON.parse(tallyJson),
				certificate: { holderName: 'Ann' },
				boardFingerprint: null,
			},
		});
	});

	test('finds the receipts that it holds and no other', async () => {
		const expectations = { receiptHashes: [record.receiptHashes[1]!, 'ab'.repeat(32)] };

		expect(await verifyRecord(createMemorySource(record), { expectations })).toMatchObject({
			record: { foundReceiptHashes: [record.receiptHashes[1]] },
		});
	});

	test('reports every receipt, page by page', async () => {
		const onBallotsChecked = jest.fn();

		await verifyRecord(createMemorySource(record), { onBallotsChecked });

		const sortedHashes = [...record.receiptHashes].sort();
		expect(onBallotsChecked.mock.calls).toEqual([
			[sortedHashes.slice(0, 2)],
			[sortedHashes.slice(2)],
		]);
	});

	test('passes step 1 before any proofs are downloaded', async () => {
		const source = createMemorySource(record);
		const readPage = jest.spyOn(source, 'readPage');
		let pageTypes: string[] = [];

		await verifyRecord(source, {
			onRecordChecked: () => (pageTypes = readPage.mock.calls.map(([type]) => type)),
		});

		expect(pageTypes).toEqual(['roll', 'ballots', 'ballots']);
	});

	test('reports the progress of both steps', async () => {
		const reports: VerificationProgress[] = [];

		await verifyRecord(createMemorySource(record), {
			onProgress: (progress) => reports.push(progress),
		});

		expect(reports).toEqual(
			['ballots', 'proofs'].flatMap((phase) =>
				[0, 2, 3].map((checkedBallotCount) => ({ phase, checkedBallotCount, ballotCount: 3 })),
			),
		);
	});

	test('stays valid when a candidate withdraws after ten ballots, and says so', async () => {
		const votes = Array.from({ length: 10 }, (_, index) => [[index === 0 ? 'Ben' : 'Ann']]);
		const amendments = [createTestWithdrawal(office, 'Ann')];
		const source = createMemorySource(
			await buildTestRecord({ election: record.election, votes, amendments }),
		);

		expect(await verifyRecord(source)).toMatchObject({
			status: 'match',
			record: {
				tally: {
					amendments,
					offices: [{ electedOptionIds: [ben!.id], withdrawnOptionIds: [ann!.id] }],
				},
			},
		});
	});
});

describe('a mismatch', () => {
	test('of an altered tally gives the published and the recounted votes', async () => {
		const altered = copyRecord();
		altered.header.result!.tallyJson = altered.header.result!.tallyJson.replace(
			'"votes":1',
			'"votes":31',
		);

		expect(await verifyRecord(createMemorySource(altered))).toMatchObject({
			mismatch: {
				check: 'results_hash',
				totalDifferences: [
					{ officeId: office.id, optionId: ben!.id, publishedVotes: 31, recountedVotes: 1 },
				],
			},
		});
	});

	test('names the ballot whose proof is invalid', async () => {
		const altered = copyRecord();
		altered.proofs[1]!.proofs = altered.proofs[1]!.proofs.map((proofs) => flipHexDigit(proofs, -1));

		expect(await verifyRecord(createMemorySource(altered), { concurrency: 4 })).toMatchObject({
			mismatch: { check: 'ballot_proofs', receiptHash: record.ballots[1]!.ballots[0]!.receiptHash },
		});
	});

	test('is found when step 2 is served other, valid ballots', async () => {
		const served = copyRecord();
		const { ballots, proofs } = await buildTestRecord({
			election: record.election,
			votes: [[], [], []],
			ballotsPerPage: 2,
		});

		const verdict = await verifyRecord(createMemorySource(served), {
			onRecordChecked: () => Object.assign(served, { ballots, proofs }),
		});

		expect(verdict).toMatchObject({ mismatch: { check: 'ballots_hash' } });
	});

	test('is found when step 2 is served other ciphertexts under the same receipt', async () => {
		const served = copyRecord();
		const replaceBallot = () => {
			served.ballots[0]!.ballots[0]!.offices = record.ballots[0]!.ballots[1]!.offices;
			served.proofs[0]!.proofs[0] = record.proofs[0]!.proofs[1]!;
		};

		const verdict = await verifyRecord(createMemorySource(served), {
			onRecordChecked: replaceBallot,
		});

		expect(verdict).toMatchObject({ mismatch: { check: 'ballot_proofs' } });
	});
});

describe('an unreadable record', () => {
	test.each(['roll', 'ballots', 'proofs'])(
		'results from a network failure on a %s page',
		async (failingType) => {
			const cause = new TypeError('Network request failed');
			const source: RecordSource = {
				...createMemorySource(record),
				readPage: (type, pageIndex) =>
					type === failingType ? Promise.reject(cause) : Promise.resolve(record[type][pageIndex]),
			};

			expect(await verifyRecord(source)).toMatchObject({
				status: 'unreadable',
				reason: 'unavailable',
				cause,
			});
		},
	);

	test.each<[string, string, (altered: TestRecord) => unknown]>([
		[
			'an unknown format version',
			'unsupported_version',
			({ header }) => Object.assign(header, { formatVersion: 2 }),
		],
		['a missing page', 'malformed', ({ proofs }) => proofs.pop()],
		['pages out of order', 'malformed', ({ ballots }) => ballots.reverse()],
		['a tallied state without a result', 'malformed', ({ header }) => (header.result = null)],
		[
			'a ballot count past the limit',
			'malformed',
			({ header }) => (header.closing!.ballotCount = 250_001),
		],
	])('results from %s', async (_title, reason, alter) => {
		const altered = copyRecord();
		alter(altered);

		expect(await verifyRecord(createMemorySource(altered))).toMatchObject({
			status: 'unreadable',
			reason,
		});
	});
});

test('replacing any one value of a record never gives a match and never throws', async () => {
	const listPaths = (value: unknown, path: string[]): string[][] => [
		path,
		...Object.entries(typeof value === 'object' && value ? value : {}).flatMap(([key, child]) =>
			listPaths(child, [...path, key]),
		),
	];
	const paths = (['header', 'roll', 'ballots', 'proofs'] as const)
		.flatMap((name) => listPaths(record[name], [name]))
		// Certificates are outside the seals: a record may have fewer, or other codes.
		.filter((path) => path.length > 1 && !['certificates', 'verifyCode'].includes(path.at(-1)!));
	const replacements = fc.oneof(
		fc.jsonValue({ maxDepth: 1 }),
		fc.constantFrom(null, [], '', 0, 1, 7, 'ab'.repeat(32)),
	);

	await fc.assert(
		fc.asyncProperty(fc.constantFrom(...paths), replacements, async (path, replacement) => {
			const altered = copyRecord();
			const parent = path.slice(0, -1).reduce((value, key) => Reflect.get(value, key), altered);
			fc.pre(JSON.stringify(Reflect.get(parent, path.at(-1)!)) !== JSON.stringify(replacement));
			Reflect.set(parent, path.at(-1)!, replacement);

			expect(['mismatch', 'unreadable']).toContain(
				(await verifyRecord(createMemorySource(altered))).status,
			);
		}),
		{ seed: 1, numRuns: 300 },
	);
});

test('aborting between the steps gives no verdict on the record', async () => {
	const controller = new AbortController();

	const verdict = await verifyRecord(createMemorySource(record), {
		signal: controller.signal,
		onRecordChecked: () => controller.abort(),
	});

	expect(verdict).toEqual({ status: 'aborted' });
});

describe('workers', () => {
	test('get every ballot, with no more batches in flight than the concurrency', async () => {
		let activeCount = 0;
		const activeCounts: number[] = [];
		async function verifyInWorker(batch: ProofBatch) {
			activeCounts.push(++activeCount);
			const invalidReceiptHash = await verifyProofBatch(batch);
			await new Promise(setImmediate);
			activeCount--;
			return invalidReceiptHash;
		}

		await verifyRecord(createMemorySource(record), {
			verifyProofBatch: verifyInWorker,
			concurrency: 2,
			batchSize: 1,
		});

		expect([activeCounts.length, Math.max(...activeCounts)]).toEqual([3, 2]);
	});

	test('that fail give an error and no verdict', async () => {
		const options = {
			verifyProofBatch: () => Promise.reject(new Error('worker crashed')),
			concurrency: 2,
		};

		await expect(verifyRecord(createMemorySource(record), options)).rejects.toThrow(
			'worker crashed',
		);
	});
});
