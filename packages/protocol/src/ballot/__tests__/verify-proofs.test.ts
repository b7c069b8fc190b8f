import fc from 'fast-check';

import { type BallotWithProofs, createProofBatch, verifyProofBatch } from '../..';
import {
	buildTestBallots,
	createTestElection,
	createTestOffice,
	flipHexDigit,
	type TestElection,
} from '../../testing';

let election: TestElection;
let ballots: BallotWithProofs[];

beforeAll(async () => {
	election = await createTestElection({ offices: [createTestOffice('Chair', 1, ['Ann'])] });
	const encryptedBallots = await buildTestBallots(election, [[['Ann']], [], [['Ann']], [], []]);
	ballots = encryptedBallots.map(({ ballot, receiptHash }) => ({ ...ballot, receiptHash }));
});

function verifyBallots(batchBallots: BallotWithProofs[]) {
	return verifyProofBatch(createProofBatch(election, batchBallots));
}

test('a batch of honest ballots is valid after a round trip through a worker message', async () => {
	expect(await verifyProofBatch(structuredClone(createProofBatch(election, ballots)))).toBeNull();
});

test.each([0, 2, 4])(
	'a failed batch names its invalid ballot at index %i',
	async (invalidIndex) => {
		const batchBallots = ballots.map((ballot, index) =>
			index === invalidIndex ? { ...ballot, proofs: flipHexDigit(ballot.proofs, -1) } : ballot,
		);

		expect(await verifyBallots(batchBallots)).toBe(ballots[invalidIndex]!.receiptHash);
	},
);

test('changing any one digit of the proofs invalidates the ballot', async () => {
	const ballot = ballots[0]!;

	await fc.assert(
		fc.asyncProperty(fc.nat(ballot.proofs.length - 1), async (index) => {
			expect(await verifyBallots([{ ...ballot, proofs: flipHexDigit(ballot.proofs, index) }])).toBe(
				ballot.receiptHash,
			);
		}),
		{ seed: 1, numRuns: 60 },
	);
});

test('arbitrary text in place of the proofs is invalid and throws nothing', async () => {
	const ballot = ballots[0]!;

	await fc.assert(
		fc.asyncProperty(
			fc.nat(ballot.proofs.length - 1),
			fc.string({ unit: 'binary', maxLength: 4 }),
			async (length, text) => {
				const proofs = `${ballot.proofs.slice(0, length)}_${text}`.padEnd(
					ballot.proofs.length,
					'0',
				);
				expect(await verifyBallots([{ ...ballot, proofs }])).toBe(ballot.receiptHash);
			},
		),
		{ seed: 1 },
	);
});
