import { AbortedError, prepareBallot, SelectionError, verifyRecord } from '../..';
import {
	buildTestBallots,
	buildTestRecord,
	createMemorySource,
	createTestElection,
	createTestMotion,
	createTestOffice,
	type TestElection,
} from '../../testing';

const office = createTestOffice('Committee', 2, ['Ann', 'Ben', 'Cem']);
const [annId, benId, cemId] = office.candidates.map(({ id }) => id) as [string, string, string];
let election: TestElection;

beforeAll(async () => {
	election = await createTestElection({ offices: [office, createTestMotion('Dues')] });
});

test('every allowed number of selections verifies and is counted', async () => {
	const record = await buildTestRecord({
		election,
		votes: [[], [['Ann'], ['no']], [['Ann', 'Cem'], ['no']]],
	});

	const verdict = await verifyRecord(createMemorySource(record));

	expect(verdict.status).toBe('match');
	const [committee, motion] = JSON.parse(record.header.result!.tallyJson).offices;
	expect(committee.totals).toEqual(
		expect.arrayContaining([
			{ optionId: annId, votes: 2 },
			{ optionId: benId, votes: 0 },
			{ optionId: cemId, votes: 1 },
		]),
	);
	expect(motion.totals).toContainEqual({ optionId: 'no', votes: 2 });
});

test('no point repeats within or between two ballots with the same selections', async () => {
	const ballots = await buildTestBallots(election, [[['Ann']], [['Ann']]]);

	const points = ballots.flatMap(({ ballot }) => [
		...ballot.offices.flatMap(({ ciphertexts }) => ciphertexts.match(/.{130}/g)!),
		// The three option proofs of the first office: four commitments, then four scalars.
		...ballot.proofs
			.match(/.{776}/g)!
			.slice(0, 3)
			.flatMap((proof) => proof.slice(0, 520).match(/.{130}/g)!),
	]);

	expect(new Set(points).size).toBe(2 * (12 + 12));
});

test('the size of a ballot does not depend on its selections', async () => {
	const [blank, full] = await buildTestBallots(election, [[], [['Ann', 'Ben'], ['yes']]]);

	expect(JSON.stringify(blank)).toHaveLength(JSON.stringify(full).length);
});

test('precomputed values build only one ballot, even for two simultaneous calls', async () => {
	const prepared = prepareBallot(election);

	const results = await Promise.allSettled([prepared.build([]), prepared.build([])]);

	expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

test.each([
	['more candidates than seats', { officeId: office.id, optionIds: [annId, benId, cemId] }],
	['an unknown option', { officeId: office.id, optionIds: ['yes'] }],
	['an unknown office', { officeId: annId, optionIds: [] }],
	['a write-in where none is allowed', { officeId: office.id, optionIds: [], writeInName: 'Dana' }],
])('a selection of %s is refused, and the ballot can still be built', async (_title, selection) => {
	const prepared = prepareBallot(election);

	await expect(prepared.build([selection])).rejects.toThrow(SelectionError);
	await expect(prepared.build([])).resolves.toHaveProperty('receiptHash');
});

test('a discarded ballot cannot be built', async () => {
	const prepared = prepareBallot(election);

	prepared.discard();
	await prepared.ready;

	await expect(prepared.build([])).rejects.toThrow(AbortedError);
});

test("a ballot made after one for another election is encrypted to its own election's key", async () => {
	await buildTestBallots(await createTestElection(), [[]]);

	const record = await buildTestRecord({ election, votes: [[['Ben']]] });

	expect(record.header.result!.certificates).toMatchObject([{ holderName: 'Ben' }]);
});
