/** Threshold ElGamal decryption of the totals, with Chaum-Pedersen proofs. */
import { getItem } from '../arrays';
import { findDiscreteLogs } from '../crypto/discrete-log';
import { EquationBatch } from '../crypto/equation-batch';
import {
	createRandomScalar,
	encodePoint,
	encodeScalar,
	GENERATOR,
	IDENTITY,
	type Point,
	POINT_HEX_LENGTH,
	scalarField,
} from '../crypto/group';
import { TaggedHash } from '../crypto/hash';
import { HexReader } from '../crypto/hex-reader';
import { getGeneratorTable, multiplyFixedBase } from '../crypto/fixed-base';
import { EncodingError } from '../errors';
import type { Sliced } from '../slices';
import type { PartialDecryption } from '../types/board';
import type { EncryptedTotal } from './encrypted-totals';

export interface DecryptionContext {
	configSeal: string;
	encryptedTotalsHash: string;
	totals: readonly EncryptedTotal[];
}

export interface KeyHolder {
	accountId: string;
	/** x_i, at which the holder's share evaluates the key polynomial. */
	identifier: bigint;
	/** Y_i = s_i G. */
	verificationKey: Point;
}

/** The verified D = s_i A of one holder, for each total. */
export interface DecryptionFactors {
	identifier: bigint;
	factors: Point[];
}

/** `factorAndCommitments` is the hex of D ‖ a ‖ b. */
function computeDecryptionChallenge(
	{ configSeal, encryptedTotalsHash, totals }: DecryptionContext,
	{ accountId, verificationKey }: Omit<KeyHolder, 'identifier'>,
	totalIndex: number,
	factorAndCommitments: string,
): bigint {
	return new TaggedHash('decryption')
		.addHex(configSeal + encryptedTotalsHash)
		.addString(accountId)
		.addUint32(totalIndex)
		.addHex(encodePoint(verificationKey) + encodePoint(getItem(totals, totalIndex).A))
		.addHex(factorAndCommitments)
		.toChallenge();
}

export function* computePartialDecryption(
	context: DecryptionContext,
	accountId: string,
	share: bigint,
): Sliced<PartialDecryption> {
	const generatorTable = yield* getGeneratorTable();
	const holder = { accountId, verificationKey: multiplyFixedBase(generatorTable, share) };
	const factors: (string | null)[] = [];
	for (const [totalIndex, { A }] of context.totals.entries()) {
		if (A.is0()) {
			factors.push(null);
			continue;
		}
		// D = sA, a = uG, b = uA, z = u + cs.
		const nonce = createRandomScalar();
		let encoded = encodePoint(A.multiply(share));
		yield;
		encoded += encodePoint(multiplyFixedBase(generatorTable, nonce));
		encoded += encodePoint(A.multiply(nonce));
		yield;
		const challenge = computeDecryptionChallenge(context, holder, totalIndex, encoded);
		factors.push(encoded + encodeScalar(scalarField.create(nonce + challenge * share)));
	}
	return { accountId, factors };
}

/** Adds the equations of one proof and returns its D. */
function addDecryptionProof(
	equations: EquationBatch,
	context: DecryptionContext,
	holder: KeyHolder,
	totalIndex: number,
	encoded: string | null,
): Point {
	const { A } = getItem(context.totals, totalIndex);
	if (A.is0() !== (encoded === null)) {
		throw new EncodingError(`factor ${totalIndex} must be null exactly if A is the identity`);
	}
	if (encoded === null) return IDENTITY;

	const reader = new HexReader(encoded);
	const factor = reader.readPoint();
	const generatorCommitment = reader.readPoint();
	const totalCommitment = reader.readPoint();
	const response = reader.readScalar();
	reader.assertEnd();
	const points = encoded.slice(0, 3 * POINT_HEX_LENGTH);
	const challenge = computeDecryptionChallenge(context, holder, totalIndex, points);
	// a + cY - zG = 0 and b + cD - zA = 0.
	equations.addEquation(generatorCommitment, [
		[challenge, holder.verificationKey],
		[-response, GENERATOR],
	]);
	equations.addEquation(totalCommitment, [
		[challenge, factor],
		[-response, A],
	]);
	return factor;
}

/** Returns null unless `holder` gave a valid factor for every total. */
export function* verifyPartialDecryption(
	context: DecryptionContext,
	holder: KeyHolder,
	partialDecryption: PartialDecryption,
): Sliced<DecryptionFactors | null> {
	if (partialDecryption.factors.length !== context.totals.length) return null;
	const equations = new EquationBatch();
	const factors: Point[] = [];
	try {
		for (const [totalIndex, encoded] of partialDecryption.factors.entries()) {
			factors.push(addDecryptionProof(equations, context, holder, totalIndex, encoded));
			yield;
		}
	} catch (error) {
		if (error instanceof EncodingError) return null;
		throw error;
	}
	return (yield* equations.verifyEquations()) ? { identifier: holder.identifier, factors } : null;
}

/** λ_i = Π x_j / (x_j - x_i) over the other identifiers. */
function computeLagrangeCoefficient(identifier: bigint, identifiers: bigint[]): bigint {
	return identifiers
		.filter((other) => other !== identifier)
		.map((other) => scalarField.div(other, scalarField.sub(other, identifier)))
		.reduce((product, ratio) => scalarField.mul(product, ratio), 1n);
}

/** Solves votes × G = B - Σ λ_i D_i for each total; null where votes is outside 0..`ballotCount`. */
export function* decryptTotals(
	totals: readonly EncryptedTotal[],
	holderFactors: readonly DecryptionFactors[],
	ballotCount: number,
): Sliced<(number | null)[]> {
	const identifiers = holderFactors.map(({ identifier }) => identifier);
	const plaintexts = totals.map(({ B }) => B);
	for (const { identifier, factors } of holderFactors) {
		const coefficient = computeLagrangeCoefficient(identifier, identifiers);
		for (const [totalIndex, factor] of factors.entries()) {
			const term = factor.multiplyUnsafe(coefficient);
			plaintexts[totalIndex] = getItem(plaintexts, totalIndex).subtract(term);
			yield;
		}
	}
	return yield* findDiscreteLogs(plaintexts, ballotCount);
}
