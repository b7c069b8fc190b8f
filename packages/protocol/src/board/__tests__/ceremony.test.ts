import {
	AbortedError,
	approveTotals,
	type CeremonyCheckpoint,
	type CeremonyOptions,
	type EncryptedBallot,
	type KeyShare,
	observeElection,
	TOTALS_SCAN_THRESHOLD,
} from '../..';
import { encodePoint, GENERATOR } from '../../crypto/group';
import {
	alterBallot,
	buildTestBallots,
	buildTestRecord,
	createMemorySource,
	createTestCancellation,
	createTestElection,
	createTestExtension,
	createTestOffice,
	DOUBLE_VOTE,
	forgeBallot,
	type RecordDocuments,
	sealConfiguration,
	type TestElection,
	type TestRecordOptions,
} from '../../testing';

const CLOSE_TIME = new Date('2026-03-08T18:00:00Z');
const EXTENDED_CLOSE_TIME = new Date('2026-03-10T18:00:00Z');
const board = { threshold: 2, memberCount: 2 };
let election: TestElection;
let keyShare: KeyShare;
let ballots: EncryptedBallot[];

beforeAll(async () => {
	election = await createTestElection({ board, offices: [createTestOffice('Chair', 1, ['Ann'])] });
	keyShare = election.keyShares[0]!;
	ballots = await buildTestBallots(election, [[['Ann']], [['Ann']], []]);
});

function closeElection(options: TestRecordOptions = {}) {
	return buildTestRecord({ election, ballots, state: 'closed', ballotsPerPage: 2, ...options });
}

function approveRecord(record: RecordDocuments, options: Partial<CeremonyOptions> = {}) {
	return approveTotals({
		source: createMemorySource(record),
		state: keyShare.state,
		now: CLOSE_TIME,
		...options,
	});
}

describe('with an honest server', () => {
	test('the device reports the ballot count before it decrypts', async () => {
		expect(await approveRecord(await closeElection())).toMatchObject({
			ballotCount: 3,
			rollSize: 5,
		});
	});

	test('the device decrypts the same totals again, after a lost reply', async () => {
		const record = await closeElection();
		const { state } = await (await approveRecord(record)).decrypt(keyShare);

		const { partialDecryption } = await (
			await approveRecord(record, { state })
		).decrypt({ ...keyShare, state });

		expect(partialDecryption.accountId).toBe(state.accountId);
	});

	test('the device waits for the end of an extension', async () => {
		const record = await closeElection({ amendments: [createTestExtension()] });

		await expect(approveRecord(record)).rejects.toMatchObject({ code: 'early_close' });
		await expect(approveRecord(record, { now: EXTENDED_CLOSE_TIME })).resolves.toHaveProperty(
			'ballotCount',
			3,
		);
	});

	test('the device refuses a cancelled election', async () => {
		const record = await closeElection({ amendments: [createTestCancellation()] });

		await expect(approveRecord(record)).rejects.toMatchObject({ code: 'election_cancelled' });
	});
});

describe('with a malicious server, the device refuses', () => {
	test("totals substituted by one voter's ballot", async () => {
		const record = await closeElection();
		const { header } = await closeElection({ ballots: ballots.slice(0, 1) });
		record.header.closing!.encryptedTotalsHash = header.closing!.encryptedTotalsHash;

		await expect(approveRecord(record)).rejects.toMatchObject({
			mismatch: { check: 'encrypted_totals' },
		});
	});

	test('a ballot without a valid proof', async () => {
		const forged = await forgeBallot(election, DOUBLE_VOTE);

		await expect(
			approveRecord(await closeElection({ ballots: [...ballots, forged] })),
		).rejects.toMatchObject({
			mismatch: { check: 'ballot_proofs', receiptHash: forged.receiptHash },
		});
	});

	test("one voter's ballot counted twice", async () => {
		const record = await closeElection({ ballots: [...ballots, ballots[0]!] });

		await expect(approveRecord(record)).rejects.toMatchObject({
			mismatch: { check: 'receipt_order' },
		});
	});

	test('a second, different tally', async () => {
		const { state } = await (await approveRecord(await closeElection())).decrypt(keyShare);

		await expect(
			approveRecord(await closeElection({ ballots: ballots.slice(1) }), { state }),
		).rejects.toMatchObject({ code: 'different_tally' });
	});

	test('a second tally that was checked before the first was decrypted', async () => {
		const secondTotals = await approveRecord(await closeElection({ ballots: ballots.slice(1) }));
		const { state } = await (await approveRecord(await closeElection())).decrypt(keyShare);

		await expect(secondTotals.decrypt({ ...keyShare, state })).rejects.toMatchObject({
			code: 'different_tally',
		});
	});

	test('an early close', async () => {
		const now = new Date(CLOSE_TIME.getTime() - 1000);

		await expect(approveRecord(await closeElection(), { now })).rejects.toMatchObject({
			code: 'early_close',
		});
	});

	test('a record that omits an extension that the device has seen', async () => {
		const state = observeElection(keyShare.state, election, [createTestExtension()]);

		await expect(
			approveRecord(await closeElection(), { state, now: EXTENDED_CLOSE_TIME }),
		).rejects.toMatchObject({ code: 'extension_missing' });
	});

	test('a record that omits a cancellation that the device has seen', async () => {
		const state = observeElection(keyShare.state, election, [createTestCancellation()]);

		await expect(approveRecord(await closeElection(), { state })).rejects.toMatchObject({
			code: 'election_cancelled',
		});
	});

	test('a configuration resealed with an earlier close time', async () => {
		const state = observeElection(keyShare.state, election, []);
		const resealed = sealConfiguration({
			...election.configuration,
			closesAt: '2026-03-02T00:00:00Z',
		});
		const record = await closeElection({ election: { ...election, ...resealed }, ballots: [] });

		await expect(approveRecord(record, { state })).rejects.toMatchObject({
			code: 'configuration_changed',
		});
	});

	test.each([
		['another board', board],
		['a server key', undefined],
	])('a configuration with %s', async (_title, otherBoard) => {
		const other = await createTestElection({
			board: otherBoard,
			electionId: election.configuration.electionId,
		});

		await expect(
			approveRecord(await closeElection({ election: other, ballots: [] })),
		).rejects.toMatchObject({ code: 'key_changed' });
	});
});

describe('after a pause', () => {
	async function pauseAfterFirstPage(record: RecordDocuments) {
		const controller = new AbortController();
		let checkpoint: CeremonyCheckpoint | undefined;
		function onCheckpoint(latest: CeremonyCheckpoint) {
			checkpoint = latest;
			if (latest.verifiedBallotCount > 0) controller.abort();
		}
		await expect(
			approveRecord(record, { signal: controller.signal, onCheckpoint }),
		).rejects.toThrow(AbortedError);
		return checkpoint;
	}

	async function listProofPagesRead(
		record: RecordDocuments,
		checkpoint: CeremonyCheckpoint | undefined,
	) {
		const source = createMemorySource(record);
		const readPage = jest.spyOn(source, 'readPage');
		await approveRecord(record, { source, checkpoint });
		return readPage.mock.calls
			.filter(([type]) => type === 'proofs')
			.map(([, pageIndex]) => pageIndex);
	}

	test('the device verifies only the remaining proofs', async () => {
		const record = await closeElection();

		expect(await listProofPagesRead(record, await pauseAfterFirstPage(record))).toEqual([1]);
	});

	test('the device starts again if the ballots changed', async () => {
		const checkpoint = await pauseAfterFirstPage(await closeElection());

		expect(await listProofPagesRead(await closeElection({ votes: [[]] }), checkpoint)).toEqual([
			0, 1,
		]);
	});

	test('a server cannot hide an invalid proof by changing the page size', async () => {
		const checkpoint = await pauseAfterFirstPage(await closeElection());
		const repaged = await closeElection({ ballotsPerPage: 3 });
		repaged.proofs[0]!.proofs[2] = '';

		await expect(approveRecord(repaged, { checkpoint })).rejects.toMatchObject({
			mismatch: { check: 'ballot_proofs' },
		});
	});
});

describe('a scanned totals hash', () => {
	let largeRecord: RecordDocuments;
	let scannedTotalsHash: string;

	// Distinct ciphertexts without proofs, since this path must not read any.
	beforeAll(async () => {
		const largeBallots: EncryptedBallot[] = [];
		for (
			let point = GENERATOR;
			largeBallots.length <= TOTALS_SCAN_THRESHOLD;
			point = point.add(GENERATOR)
		) {
			const ciphertexts = encodePoint(point).repeat(2);
			largeBallots.push(
				await alterBallot(
					election,
					ballots[0]!,
					({ offices }) => (offices[0]!.ciphertexts = ciphertexts),
				),
			);
		}
		largeRecord = {
			...(await closeElection({ ballots: largeBallots, ballotsPerPage: 1000 })),
			proofs: [],
		};
		scannedTotalsHash = largeRecord.header.closing!.encryptedTotalsHash;
	});

	test('replaces the proof check above 2,000 ballots', async () => {
		expect(await approveRecord(largeRecord, { scannedTotalsHash })).toHaveProperty(
			'ballotCount',
			2001,
		);
	});

	test('does not replace adding up the ballots', async () => {
		const header = JSON.parse(JSON.stringify(largeRecord.header));
		header.closing.encryptedTotalsHash = 'ab'.repeat(32);

		await expect(
			approveRecord({ ...largeRecord, header }, { scannedTotalsHash: 'ab'.repeat(32) }),
		).rejects.toMatchObject({
			mismatch: { check: 'encrypted_totals' },
		});
	});

	test("is refused if it differs from the record's", async () => {
		await expect(
			approveRecord(largeRecord, { scannedTotalsHash: 'ab'.repeat(32) }),
		).rejects.toMatchObject({ code: 'scanned_totals_differ' });
	});

	test('is refused for a small election', async () => {
		const record = await closeElection();

		await expect(
			approveRecord(record, { scannedTotalsHash: record.header.closing!.encryptedTotalsHash }),
		).rejects.toMatchObject({
			code: 'totals_scan_not_allowed',
		});
	});
});
