import { getItem } from '../arrays';
import { EquationBatch, type Term } from '../crypto/equation-batch';
import {
	type Ciphertext,
	decodePoint,
	GENERATOR,
	type Point,
	POINT_HEX_LENGTH,
	scalarField,
} from '../crypto/group';
import { HexReader } from '../crypto/hex-reader';
import { EncodingError } from '../errors';
import { type AbortFlag, runSliced, type Sliced } from '../slices';
import type { PublishedBallot } from '../types/ballot';
import type { SealedConfiguration } from '../types/configuration';
import { decodeCiphertexts } from './rules';
import {
	computeProofChallenge,
	computeReceiptHash,
	listStatements,
	type ProofContext,
	type RangeStatement,
} from './statements';

export interface BallotWithProofs extends PublishedBallot {
	proofs: string;
}

/** Plain data, so that it can be posted to a worker. */
export interface ProofBatch {
	configSeal: string;
	publicKey: string;
	/** The seats of each office, in configuration order. */
	seatCounts: number[];
	ballots: BallotWithProofs[];
}

export function createProofBatch(
	{ configuration, configSeal }: SealedConfiguration,
	ballots: BallotWithProofs[],
): ProofBatch {
	const seatCounts = configuration.offices.map(({ seats }) => seats);
	return { configSeal, publicKey: configuration.key.publicKey, seatCounts, ballots };
}

/** Adds the equations of the next proof in `reader`, and returns whether its challenges add up. */
function* addRangeProof(
	equations: EquationBatch,
	publicKey: Point,
	{ options, max }: RangeStatement<Ciphertext>,
	context: ProofContext,
	reader: HexReader,
): Sliced<boolean> {
	const commitments = reader.readHex(2 * (max + 1) * POINT_HEX_LENGTH);
	const commitmentReader = new HexReader(commitments);
	let challengeSum = 0n;
	for (let branchValue = 0; branchValue <= max; branchValue++) {
		const challenge = reader.readScalar();
		const response = reader.readScalar();
		challengeSum += challenge;
		// 2. a_j + c_j A - z_j G = 0. A sum is left as its terms, whose points are in the batch already.
		equations.addEquation(commitmentReader.readPoint(), [
			...options.map(({ A }): Term => [challenge, A]),
			[-response, GENERATOR],
		]);
		// 3. b_j + c_j (B - jG) - z_j H = 0.
		equations.addEquation(commitmentReader.readPoint(), [
			...options.map(({ B }): Term => [challenge, B]),
			[-challenge * BigInt(branchValue), GENERATOR],
			[-response, publicKey],
		]);
		yield;
	}
	// 1. Σ c_j = c.
	return scalarField.create(challengeSum) === computeProofChallenge(context, max, commitments);
}

function* addBallot(
	equations: EquationBatch,
	publicKey: Point,
	{ configSeal, seatCounts }: ProofBatch,
	{ receiptHash, offices, proofs }: BallotWithProofs,
): Sliced<boolean> {
	if (offices.length !== seatCounts.length) return false;
	if ((yield* computeReceiptHash(configSeal, offices)) !== receiptHash) return false;
	const reader = new HexReader(proofs);
	let proofIndex = 0;
	for (const [officeIndex, office] of offices.entries()) {
		const statements = listStatements(
			decodeCiphertexts(office),
			office.approvedOptionIds.length,
			getItem(seatCounts, officeIndex),
		);
		for (const statement of statements) {
			const context = { configSeal, receiptHash, proofIndex: proofIndex++ };
			if (!(yield* addRangeProof(equations, publicKey, statement, context, reader))) return false;
		}
	}
	reader.assertEnd();
	return true;
}

function* verifyBallots(batch: ProofBatch, ballots: BallotWithProofs[]): Sliced<boolean> {
	const equations = new EquationBatch();
	const publicKey = decodePoint(batch.publicKey);
	try {
		for (const ballot of ballots) {
			if (!(yield* addBallot(equations, publicKey, batch, ballot))) return false;
		}
	} catch (error) {
		if (error instanceof EncodingError) return false;
		throw error;
	}
	return yield* equations.verifyEquations();
}

/** Bisects a failed batch down to its first invalid ballot. */
function* findInvalidBallot(batch: ProofBatch, ballots: BallotWithProofs[]): Sliced<string | null> {
	if (yield* verifyBallots(batch, ballots)) return null;
	if (ballots.length === 1) return getItem(ballots, 0).receiptHash;
	const middleIndex = ballots.length >> 1;
	return (
		(yield* findInvalidBallot(batch, ballots.slice(0, middleIndex))) ??
		(yield* findInvalidBallot(batch, ballots.slice(middleIndex)))
	);
}

/** Resolves to null if every proof is valid, otherwise to the first invalid ballot's receipt hash. */
export function verifyProofBatch(batch: ProofBatch, signal?: AbortFlag): Promise<string | null> {
	return runSliced(findInvalidBallot(batch, batch.ballots), signal);
}
