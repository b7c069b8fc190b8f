/** Encrypts a ballot and proves it well formed (Cramer, Damgård and Schoenmakers, 1994). */
import { encodePoint, encodeScalar, GENERATOR, type Point, scalarField } from '../crypto/group';
import type { Sliced } from '../slices';
import type { Ballot, BallotOffice } from '../types/ballot';
import type { OfficeLayout } from './layout';
import { type Nonce, type PrecomputedValues, takeValue } from './precomputation';
import {
	computeProofChallenge,
	computeReceiptHash,
	listStatements,
	type ProofContext,
	type RangeStatement,
} from './statements';

export interface EncryptedBallot {
	ballot: Ballot;
	receiptHash: string;
}

/** The plaintext m and randomness r of one ciphertext. */
interface Witness {
	value: number;
	nonce: Nonce;
}

/** (A, B) = (rG, mG + rH). Both values of B are encoded, so that timing does not depend on m. */
function encodeCiphertext({ value, nonce }: Witness): string {
	const encodedForZero = encodePoint(nonce.timesPublicKey);
	const encodedForOne = encodePoint(nonce.timesPublicKey.add(GENERATOR));
	return nonce.encodedTimesGenerator + (value === 1 ? encodedForOne : encodedForZero);
}

function multiplyBySmallInteger(point: Point, factor: number): Point {
	const product = point.multiplyUnsafe(BigInt(Math.abs(factor)));
	return factor < 0 ? product.negate() : product;
}

function* proveRange(
	{ options, max }: RangeStatement<Witness>,
	context: ProofContext,
	values: PrecomputedValues,
): Sliced<string> {
	const value = options.reduce((sum, option) => sum + option.value, 0);
	const randomness = options.reduce((sum, option) => sum + option.nonce.scalar, 0n);

	// 1. a_j = u_j G and b_j = u_j H + (j - m) c_j G. The true branch has no challenge yet.
	const branches: { nonce: bigint; challenge: bigint | undefined }[] = [];
	let commitments = '';
	for (let branchValue = 0; branchValue <= max; branchValue++) {
		const nonce = takeValue(values.nonces);
		const simulated = branchValue === value ? undefined : takeValue(values.simulatedChallenges);
		const keyCommitment = simulated
			? multiplyBySmallInteger(simulated.timesGenerator, branchValue - value).add(
					nonce.timesPublicKey,
				)
			: nonce.timesPublicKey;
		commitments += nonce.encodedTimesGenerator + encodePoint(keyCommitment);
		branches.push({ nonce: nonce.scalar, challenge: simulated?.scalar });
		yield;
	}

	// 2. c_m = c - Σ c_j over the simulated branches.
	const trueChallenge = branches.reduce(
		(remainder, { challenge = 0n }) => scalarField.sub(remainder, challenge),
		computeProofChallenge(context, max, commitments),
	);

	// 3. z_j = u_j + c_j r.
	const responses = branches.map(
		({ nonce, challenge = trueChallenge }) =>
			encodeScalar(challenge) + encodeScalar(scalarField.create(nonce + challenge * randomness)),
	);
	return commitments + responses.join('');
}

/** Consumes `values`. Needs only point additions and hashes. */
export function* encryptBallot(
	configSeal: string,
	layouts: readonly OfficeLayout[],
	values: PrecomputedValues,
): Sliced<EncryptedBallot> {
	const offices: BallotOffice[] = [];
	const statements: RangeStatement<Witness>[] = [];
	for (const layout of layouts) {
		const { officeId, approvedOptionIds, unapprovedOptionIds, selectedOptionIds } = layout;
		const witnesses = [...approvedOptionIds, ...unapprovedOptionIds].map((optionId) => ({
			value: Number(selectedOptionIds.has(optionId)),
			nonce: takeValue(values.nonces),
		}));
		let ciphertexts = '';
		for (const witness of witnesses) {
			ciphertexts += encodeCiphertext(witness);
			yield;
		}
		offices.push({ officeId, approvedOptionIds, unapprovedOptionIds, ciphertexts });
		statements.push(...listStatements(witnesses, approvedOptionIds.length, layout.seats));
	}

	const receiptHash = yield* computeReceiptHash(configSeal, offices);
	let proofs = '';
	for (const [proofIndex, statement] of statements.entries()) {
		proofs += yield* proveRange(statement, { configSeal, receiptHash, proofIndex }, values);
	}
	const writeIns = layouts.flatMap(({ officeId, proposedName }) =>
		proposedName === null ? [] : [{ officeId, name: proposedName }],
	);
	return { ballot: { offices, proofs, writeIns }, receiptHash };
}
