import fc from 'fast-check';

import { approveTotals, type PartialDecryption } from '../..';
import { decodePoint, decodeScalar } from '../../crypto/group';
import { decodeCiphertexts } from '../../ballot/rules';
import { runSliced } from '../../slices';
import { decryptTotals } from '../../tally/decryption';
import {
	buildTestBallots,
	buildTestRecord,
	createMemorySource,
	createTestElection,
	createTestOffice,
} from '../../testing';
import { deriveIdentifier } from '../transcript';

function listSubsets<Item>(items: Item[], size: number): Item[][] {
	if (size === 0) return [[]];
	return items.flatMap((item, index) =>
		listSubsets(items.slice(index + 1), size - 1).map((subset) => [item, ...subset]),
	);
}

/** One candidate, for whom each true value in `votes` is a vote; every member decrypts. */
async function runElection(threshold: number, memberCount: number, votes: boolean[]) {
	const offices = [createTestOffice('Chair', 1, ['Ann'])];
	const election = await createTestElection({ board: { threshold, memberCount }, offices });
	const ballots = await buildTestBallots(
		election,
		votes.map((isSelected) => [isSelected ? ['Ann'] : []]),
	);
	const source = createMemorySource(await buildTestRecord({ election, ballots, state: 'closed' }));
	const now = new Date(election.configuration.closesAt);
	const totals = await approveTotals({ source, now, state: election.keyShares[0]!.state });
	const decryptions: PartialDecryption[] = [];
	for (const keyShare of election.keyShares)
		decryptions.push((await totals.decrypt(keyShare)).partialDecryption);
	return { election, ballots, decryptions };
}

async function expectEverySubsetToOpen(threshold: number, memberCount: number, votes: boolean[]) {
	const { election, ballots, decryptions } = await runElection(threshold, memberCount, votes);
	for (const partialDecryptions of listSubsets(decryptions, threshold)) {
		const { header } = await buildTestRecord({ election, ballots, partialDecryptions });
		expect(JSON.parse(header.result!.tallyJson).offices[0].totals[0].votes).toBe(
			votes.filter(Boolean).length,
		);
	}
}

test('a 2-of-3 board that loses any one phone opens the result', async () => {
	await expectEverySubsetToOpen(2, 3, [true, false, true]);
});

test.each([
	[2, 2],
	[2, 4],
	[3, 5],
	[4, 4],
])('every subset of %i of %i members opens any result', async (threshold, memberCount) => {
	await fc.assert(
		fc.asyncProperty(fc.array(fc.boolean(), { maxLength: 4 }), (votes) =>
			expectEverySubsetToOpen(threshold, memberCount, votes),
		),
		{ seed: memberCount, numRuns: 2 },
	);
});

test('the largest board, 9 of 9, opens the result', async () => {
	await expectEverySubsetToOpen(9, 9, [true]);
});

test('three members of a 3-of-4 board decrypt a total, and two do not', async () => {
	const { election, ballots, decryptions } = await runElection(3, 4, [true]);
	const totals = decodeCiphertexts(ballots[0]!.ballot.offices[0]!).map((total) => ({
		...total,
		officeId: '',
	}));
	const holderFactors = decryptions.map(({ accountId, factors }) => ({
		identifier: decodeScalar(
			deriveIdentifier({ electionId: election.configuration.electionId, attempt: 1 }, accountId),
		),
		factors: [decodePoint(factors[0]!.slice(0, 130))],
	}));

	expect(await runSliced(decryptTotals(totals, holderFactors.slice(0, 3), 1))).toEqual([1]);
	expect(await runSliced(decryptTotals(totals, holderFactors.slice(0, 2), 1))).toEqual([null]);
});
